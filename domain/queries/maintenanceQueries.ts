import type { Millis } from '../time';
import type { Condition, QuerySpec } from './querySpec';

const IS_DELETED: Condition = ['deletedAt', '>', new Date(0)];

export const buildDeletedListingsQuery = (): QuerySpec => ({
  from: 'listings',
  where: [IS_DELETED],
});

export const buildDeletedUsersQuery = (): QuerySpec => ({ from: 'users', where: [IS_DELETED] });

export const buildBlocksOfUserQuery = (blockedId: string): QuerySpec => ({
  from: 'blocks',
  acrossParents: true,
  where: [['blockedId', '==', blockedId]],
});

export const buildUnconfirmedListingsQuery = (confirmedBy: Millis): QuerySpec => ({
  from: 'listings',
  where: [
    ['status', '==', 'live'],
    ['confirmedAt', '<=', new Date(confirmedBy)],
  ],
});

export const buildDueVisitRemindersQuery = (now: Millis): QuerySpec => ({
  from: 'threads',
  where: [['visitReminderAt', '<=', new Date(now)]],
});
