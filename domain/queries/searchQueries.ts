import { inGroups } from '../lists';
import type { SearchFilters } from '../search/filters';
import { keysOfFilters } from '../search/searchKeys';
import { SORTS, type SearchCursor, type SortOrder } from '../search/sortOrders';
import { DOCUMENT_ID, PAGE_LIMIT, type Condition, type QuerySpec } from './querySpec';

const MAX_DISJUNCTIONS = 30;
/** Filters plus sort orders, with the filters counted once for each disjunction. */
const MAX_QUERY_TERMS = 100;

export interface Search {
  filters: SearchFilters;
  sort: SortOrder;
}

/** The fewest queries that hold a search's next page between them. */
export function searchQueries({ filters, sort }: Search, after: SearchCursor | null): QuerySpec[] {
  const { fields, direction } = SORTS[sort];
  const orderBy = [...fields, DOCUMENT_ID].map(field => [field, direction] as const);
  const startAfter = after
    ? [
        ...fields.map(field =>
          field === 'publishedAt' ? new Date(Number(after[field])) : after[field],
        ),
        after.id,
      ]
    : undefined;

  const shared: Condition[] = [['status', '==', 'live']];
  if (filters.minPrice !== null) shared.push(['price', '>=', filters.minPrice]);
  if (filters.maxPrice !== null) shared.push(['price', '<=', filters.maxPrice]);

  const { name, keys } = keysOfFilters(filters);
  const withinTerms = Math.floor((MAX_QUERY_TERMS - orderBy.length) / (shared.length + 1));
  const perQuery = Math.min(MAX_DISJUNCTIONS, withinTerms);
  return inGroups(keys, perQuery).map(group => ({
    from: 'listings',
    where: [[`searchKeys.${name}`, 'in', group], ...shared],
    orderBy,
    startAfter,
    limit: PAGE_LIMIT,
  }));
}

/** By the `id` field: asking by document id is denied outright if one of them is not live. */
export const liveListingsAmong = (ids: readonly string[]): QuerySpec[] =>
  inGroups(ids, MAX_DISJUNCTIONS).map(group => ({
    from: 'listings',
    where: [
      ['id', 'in', group],
      ['status', '==', 'live'],
    ],
  }));

export const shortlistOf = (userId: string): QuerySpec => ({
  from: `users/${userId}/shortlist`,
  orderBy: [['addedAt', 'desc']],
});
