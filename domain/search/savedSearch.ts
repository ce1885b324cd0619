import { MAX_PRICE } from '../listing/details';
import type { SearchFilters } from './filters';
import { keysOfFilters, type SearchKeys } from './searchKeys';

/** The rules allow the ids 0 to 19, which is what enforces this limit. */
export const MAX_SAVED_SEARCHES = 20;

/** `users/{userId}/savedSearches/{id}` */
export interface SavedSearch {
  id: string;
  userId: string;
  filters: SearchFilters;
  isMuted: boolean;
  /** The filters again, in the form that a new listing's query matches. */
  matchKeys: string[];
  minPrice: number;
  maxPrice: number;
}

const joinMatchKey = (name: string, key: string): string => `${name}=${key}`;

export const listMatchKeys = (searchKeys: SearchKeys): string[] =>
  Object.entries(searchKeys).map(([name, key]) => joinMatchKey(name, key));

export function createSavedSearch(userId: string, id: string, filters: SearchFilters): SavedSearch {
  const { name, keys } = keysOfFilters(filters);
  return {
    id,
    userId,
    filters,
    isMuted: false,
    matchKeys: keys.map(key => joinMatchKey(name, key)),
    minPrice: filters.minPrice ?? 0,
    maxPrice: filters.maxPrice ?? MAX_PRICE,
  };
}

export function findFreeSearchId(searches: SavedSearch[]): string | undefined {
  const ids = Array.from({ length: MAX_SAVED_SEARCHES }, (_, index) => String(index));
  return ids.find(id => !searches.some(search => search.id === id));
}
