import type { QuerySpec } from './querySpec';

export const buildDeletedListingsQuery = (): QuerySpec => ({
  from: 'listings',
  where: [['deletedAt', '>', new Date(0)]],
});
