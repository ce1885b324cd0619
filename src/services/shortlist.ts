import { serverTimestamp } from 'firebase/firestore';
import { writeDocuments } from './documents';
import type { Firebase } from './firebase';

export interface ShortlistChange {
  userId: string;
  listingId: string;
  isListed: boolean;
}

export function changeShortlist(
  firebase: Firebase,
  { userId, listingId, isListed }: ShortlistChange,
): Promise<void> {
  const entry = isListed ? { userId, listingId, addedAt: serverTimestamp() } : null;
  return writeDocuments(firebase, { [`users/${userId}/shortlist/${listingId}`]: entry });
}
