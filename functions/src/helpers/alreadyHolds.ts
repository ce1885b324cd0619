import { isDeepStrictEqual } from 'node:util';

/** Whether writing `fields` over `stored` would change nothing. */
export const alreadyHolds = (stored: object, fields: object): boolean =>
  isDeepStrictEqual({ ...stored }, { ...stored, ...fields });
