import type { Millis } from './time';

export const MAX_SHORTLISTED = 100;

/** `users/{userId}/shortlist/{listingId}` */
export interface ShortlistEntry<Time = Millis> {
  userId: string;
  listingId: string;
  addedAt: Time;
}
