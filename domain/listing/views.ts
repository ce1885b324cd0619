import { DAY, indianDay, type Millis } from '../time';

/** One user's views of a listing count once in this long. */
export const VIEW_WINDOW = DAY;
const DAYS_KEPT = 7;

/** Views by Indian date. A day without any is absent. */
export type DailyViews = Record<string, number>;

/** Today and the six days before it, oldest first. */
export const lastWeek = (now: Millis): string[] =>
  Array.from({ length: DAYS_KEPT }, (_, back) => indianDay(now - back * DAY)).reverse();
