import type { Ports } from './ports';

/** An operator's vendors go here. */
export const releasePorts: Ports = { now: Date.now };
