import type { AuditAction } from '../audit';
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

export const buildFlagsQuery = (after: TimeCursor | null): QuerySpec => ({
  from: 'flags',
  ...inTimeOrder(['submittedAt', 'asc'], after),
  limit: PAGE_LIMIT,
});

export const buildAuditLogQuery = (
  action: AuditAction | null,
  after: TimeCursor | null,
): QuerySpec => ({
  from: 'auditLog',
  where: action ? [['action', '==', action]] : [],
  ...inTimeOrder(['createdAt', 'desc'], after),
  limit: PAGE_LIMIT,
});

/** `hashes` holds 1 to 30 values. */
export const buildFingerprintQuery = (
  field: 'propertyHashes' | 'photoHashes',
  hashes: string[],
): QuerySpec => ({
  from: 'fingerprints',
  where: [[field, 'array-contains-any', hashes]],
  limit: PAGE_LIMIT,
});
