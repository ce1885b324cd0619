import type { Mode, PropertyType } from '../listing/details';

/** The last band stands for "5 or more". */
export const TOP_BHK_BAND = 5;
export const BHK_BANDS = [1, 2, 3, 4, TOP_BHK_BAND];

export const MAX_LOCALITIES = 10;

/** An empty list or a null bound means "any". */
export interface SearchFilters {
  mode: Mode;
  types: PropertyType[];
  localities: string[];
  bhk: number[];
  minPrice: number | null;
  maxPrice: number | null;
  launchesOnly: boolean;
}

export const NO_FILTERS: SearchFilters = {
  mode: 'sale',
  types: [],
  localities: [],
  bhk: [],
  minPrice: null,
  maxPrice: null,
  launchesOnly: false,
};

/** The same for two sets of filters that differ only in the order in which they were chosen. */
export const filtersKey = (filters: SearchFilters): string =>
  (Object.keys(NO_FILTERS) as (keyof SearchFilters)[])
    .map(name => [filters[name]].flat().sort().join())
    .join('|');

export const hasFilters = (filters: SearchFilters): boolean =>
  filtersKey(filters) !== filtersKey({ ...NO_FILTERS, mode: filters.mode });
