import { createHash } from 'node:crypto';

const ID_LENGTH = 32;

/** A fixed document id for `parts`, which may hold any character. */
export const deriveId = (...parts: string[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, ID_LENGTH);
