import { PAGE_LIMIT, type QuerySpec } from './querySpec';

/** Newest first. */
export const buildAdvisorTurnsQuery = (userId: string): QuerySpec => ({
  from: `users/${userId}/advisorTurns`,
  orderBy: [['createdAt', 'desc']],
  limit: PAGE_LIMIT,
});

export const buildMarketRatesQuery = (marketKey: string): QuerySpec => ({
  from: 'marketRates',
  where: [['key', '==', marketKey]],
});
