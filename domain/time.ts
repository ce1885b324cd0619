/**
 * Milliseconds since 1970. Stored entities take their time type as a parameter: Firestore holds
 * timestamps, and the app turns them into numbers, which Redux can persist.
 */
export type Millis = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** India is five and a half hours ahead of UTC all year. */
export const INDIAN_OFFSET = 5.5 * HOUR;

/** The date in India, as YYYY-MM-DD. */
export const indianDay = (at: Millis): string =>
  new Date(at + INDIAN_OFFSET).toISOString().slice(0, 10);

/** Replaces each Firestore timestamp in `value`, from either SDK, with its `Millis`. */
export function convertTimestamps(value: unknown): unknown {
  if (value === null || typeof value !== 'object') return value;
  if ('toMillis' in value && typeof value.toMillis === 'function') return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]),
  );
}
