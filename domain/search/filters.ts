import type { Mode, PropertyType } from '../listing/details';

/** The last band stands for "5 or more". */
export const TOP_BHK_BAND = 5;
export const BHK_BANDS = [1, 2, 3, 4, TOP_BHK_BAND];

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
