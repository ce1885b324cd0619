import { PAGE_LIMIT, type Condition, type QuerySpec } from './querySpec';

export const INBOX_PAGE_SIZE = 50;
const MAX_DEVICES = 10;

export interface InboxKey {
  userId: string;
  limit: number;
  listingId?: string;
}

export function buildInboxQuery({ userId, listingId, limit }: InboxKey): QuerySpec {
  const where: Condition[] = [['visibleTo', 'array-contains', userId]];
  if (listingId) where.push(['listingId', '==', listingId]);
  return { from: 'threads', where, orderBy: [['lastMessageAt', 'desc']], limit };
}

/** Newest first. */
export const buildMessagesQuery = (threadId: string): QuerySpec => ({
  from: `threads/${threadId}/messages`,
  orderBy: [['sentAt', 'desc']],
  limit: PAGE_LIMIT,
});

export const buildPushTokensQuery = (userId: string): QuerySpec => ({
  from: `users/${userId}/pushTokens`,
  orderBy: [['updatedAt', 'desc']],
  limit: MAX_DEVICES,
});
