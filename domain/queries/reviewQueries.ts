import { inTimeOrder, PAGE_LIMIT, type QuerySpec, type TimeCursor } from './querySpec';

const oldestPending = (from: string, after: TimeCursor | null): QuerySpec => ({
  from,
  where: [['status', '==', 'pending']],
  ...inTimeOrder(['submittedAt', 'asc'], after),
  limit: PAGE_LIMIT,
});

export const pendingListings = (after: TimeCursor | null): QuerySpec =>
  oldestPending('listings', after);

export const pendingSellers = (after: TimeCursor | null): QuerySpec =>
  oldestPending('sellerApplications', after);

export const buildReportOrdersQuery = (after: TimeCursor | null): QuerySpec => ({
  from: 'reportOrders',
  ...inTimeOrder(['dueAt', 'asc'], after),
  limit: PAGE_LIMIT,
});
