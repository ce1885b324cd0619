import type { Ports } from './ports';

/** An operator's SMS and media vendors go here. */
export const releasePorts: Ports = { now: Date.now };
