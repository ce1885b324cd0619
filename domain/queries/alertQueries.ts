import type { Listing } from '../listing/listing';
import { listMatchKeys } from '../search/savedSearch';
import type { QuerySpec } from './querySpec';

export const buildMatchingSearchesQuery = ({
  searchKeys,
  price,
}: Pick<Listing, 'searchKeys' | 'price'>): QuerySpec => ({
  from: 'savedSearches',
  acrossParents: true,
  where: [
    ['matchKeys', 'array-contains-any', listMatchKeys(searchKeys)],
    ['isMuted', '==', false],
    ['maxPrice', '>=', price],
    ['minPrice', '<=', price],
  ],
});

export const buildShortlistersQuery = (listingId: string): QuerySpec => ({
  from: 'shortlist',
  acrossParents: true,
  where: [['listingId', '==', listingId]],
});
