import type { QuerySpec } from './querySpec';

export const listingsOfSeller = (sellerId: string): QuerySpec => ({
  from: 'listings',
  where: [['sellerId', '==', sellerId]],
});

export const papersOfListing = (listingId: string): QuerySpec => ({
  from: `listings/${listingId}/papers`,
});
