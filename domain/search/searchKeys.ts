import { PROPERTY_TYPES, type ListingDetails } from '../listing/details';
import { TOP_BHK_BAND, type SearchFilters } from './filters';

/*
 * Firestore counts every filter of every disjunction against a limit of 100, so a filter for each
 * field would run out at 12 disjunctions. Instead a listing holds its values joined up, once for
 * each set of filters that a search can use: `{mode_bhk: 'sale|2', mode_type: 'sale|villa', …}`.
 * One array of keys would need fewer indexes, but the emulator searches it five times as slowly.
 */

export type SearchKeys = Record<string, string>;

type Keyed = Pick<ListingDetails, 'mode' | 'type' | 'locality' | 'bhk' | 'isNewLaunch'>;

export function keysOfListing({ mode, type, locality, bhk, isNewLaunch }: Keyed): SearchKeys {
  const facets = { type, locality, bhk: bhk && Math.min(bhk, TOP_BHK_BAND), launch: isNewLaunch };
  const keys: SearchKeys = { mode };
  for (const [facet, value] of Object.entries(facets).filter(([, stated]) => stated)) {
    for (const [name, key] of Object.entries(keys)) keys[`${name}_${facet}`] = `${key}|${value}`;
  }
  return keys;
}

/** Which of a listing's keys a search looks at, and the values that it accepts there. */
export function keysOfFilters(filters: SearchFilters): { name: string; keys: string[] } {
  const facets = {
    type: PROPERTY_TYPES.every(type => filters.types.includes(type)) ? [] : filters.types,
    locality: filters.localities,
    bhk: filters.bhk,
    launch: filters.launchesOnly ? [true] : [],
  };
  const used = Object.entries<unknown[]>(facets).filter(([, chosen]) => chosen.length > 0);
  return {
    name: ['mode', ...used.map(([facet]) => facet)].join('_'),
    keys: used.reduce<string[]>(
      (keys, [, chosen]) =>
        keys.flatMap(key => [...new Set(chosen)].map(value => `${key}|${value}`)),
      [filters.mode],
    ),
  };
}
