import { PROPERTY_TYPES, type ListingDetails } from '../listing/details';
import { TOP_BHK_BAND, type SearchFilters } from './filters';

/*
 * A key names one choice of every filter but the budget: "sale|apartment|Kondapur|2|*". A listing
 * holds each key that should find it, and matches a search when the two share one. Firestore counts
 * every filter of every disjunction against a limit of 100, so a filter for each field would run out
 * at 13 disjunctions, and need 64 indexes where this needs 4.
 */

const ANY = '*';
type Choice = string | number;

const combinations = (choices: Choice[][]): string[] =>
  choices
    .reduce<Choice[][]>((keys, next) => keys.flatMap(key => next.map(one => [...key, one])), [[]])
    .map(key => key.join('|'));

const orAny = (chosen: Choice[]): Choice[] => (chosen.length > 0 ? [...new Set(chosen)] : [ANY]);

type Keyed = Pick<ListingDetails, 'mode' | 'type' | 'locality' | 'bhk' | 'isNewLaunch'>;

export function keysOfListing({ mode, type, locality, bhk, isNewLaunch }: Keyed): string[] {
  return combinations([
    [mode],
    [ANY, type],
    [ANY, locality],
    bhk ? [ANY, Math.min(bhk, TOP_BHK_BAND)] : [ANY],
    isNewLaunch ? [ANY, 'launch'] : [ANY],
  ]);
}

export function keysOfFilters(filters: SearchFilters): string[] {
  const everyType = PROPERTY_TYPES.every(type => filters.types.includes(type));
  return combinations([
    [filters.mode],
    orAny(everyType ? [] : filters.types),
    orAny(filters.localities),
    orAny(filters.bhk),
    [filters.launchesOnly ? 'launch' : ANY],
  ]);
}
