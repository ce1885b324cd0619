import type { ListingDetails } from '../listing/details';
import { coverOf, type Listing } from '../listing/listing';
import type { Millis } from '../time';
import type { Message } from './message';
import type { Visit } from './visit';

/** The listing as it was when the thread was opened, so that the thread outlives it. */
export type ListingSnapshot = Pick<ListingDetails, 'type' | 'bhk' | 'locality'> & {
  thumbPath: string | null;
};

export function createListingSnapshot(
  listing: Pick<Listing, 'type' | 'bhk' | 'locality' | 'media'>,
): ListingSnapshot {
  const { type, bhk, locality } = listing;
  return { type, bhk, locality, thumbPath: coverOf(listing)?.thumbPath ?? null };
}

export type Party = 'buyer' | 'seller';

/** `threads/{id}`: one for each buyer and listing. Only the server writes it. */
export interface Thread<Time = Millis> {
  id: string;
  listingId: string;
  listing: ListingSnapshot;
  buyerId: string;
  sellerId: string;
  /** Null for a party whose account is deleted. */
  names: Record<Party, string | null>;
  /** The users whose inbox lists the thread. Empty until its first message. */
  visibleTo: string[];
  lastMessage: Pick<Message, 'senderId' | 'text'> | null;
  lastMessageAt: Time | null;
  unreadCounts: Record<Party, number>;
  visit: Visit | null;
  /** Null unless an accepted visit's reminder is still to be sent. */
  visitReminderAt: Time | null;
}

export const OTHER_PARTY = { buyer: 'seller', seller: 'buyer' } as const;

export const getParty = ({ buyerId }: Pick<Thread, 'buyerId'>, userId: string): Party =>
  userId === buyerId ? 'buyer' : 'seller';

export function getCounterpart(
  thread: Pick<Thread, 'buyerId' | 'sellerId' | 'names'>,
  userId: string,
): { id: string; name: string | null } {
  const party = OTHER_PARTY[getParty(thread, userId)];
  return { id: thread[`${party}Id`], name: thread.names[party] };
}

export const getUnreadCount = (thread: Thread, userId: string): number =>
  thread.unreadCounts[getParty(thread, userId)];

export interface ThreadGroup extends Pick<Thread, 'listingId' | 'listing'> {
  threads: Thread[];
}

/** Keeps the order of `threads`, both between groups and inside each. */
export function groupThreadsByListing(threads: Thread[]): ThreadGroup[] {
  const groups = new Map<string, ThreadGroup>();
  for (const thread of threads) {
    const { listingId, listing } = thread;
    const group = groups.get(listingId) ?? { listingId, listing, threads: [] };
    group.threads.push(thread);
    groups.set(listingId, group);
  }
  return [...groups.values()];
}
