import type { QuerySpec } from './querySpec';

export const buildPurchasesQuery = (userId: string): QuerySpec => ({
  from: 'purchases',
  where: [['userId', '==', userId]],
  orderBy: [['paidAt', 'desc']],
});
