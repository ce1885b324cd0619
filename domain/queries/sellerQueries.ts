import type { QuerySpec } from './querySpec';

export const listingsOfSeller = (sellerId: string): QuerySpec => ({
  from: 'listings',
  where: [['sellerId', '==', sellerId]],
});

/** The rules let a seller list a listing's parts only with a query that names that seller. */
export interface ListingKey {
  listingId: string;
  sellerId: string;
}

export const partsOfListing = (part: 'media' | 'papers', key: ListingKey): QuerySpec => ({
  from: `listings/${key.listingId}/${part}`,
  where: [['sellerId', '==', key.sellerId]],
});
