import type { Language } from '../language';
import type { Facing, Furnishing, Mode, PropertyType } from '../listing/details';
import { NO_FILTERS, type SearchFilters } from '../search/filters';

/** Preferences that rank listings. Unlike filters, they exclude none. */
export interface Wishes {
  minAreaSqft: number | null;
  maxAreaSqft: number | null;
  facings: Facing[];
  furnishing: Furnishing | null;
  readyToMove: boolean;
}

/** What a conversation has asked for so far. An empty list or null means "not stated". */
export interface AdvisorRequest extends Omit<SearchFilters, 'mode'> {
  /** The language of the last turn's grammar, whatever its script. */
  lang: Language;
  /** The last turn's intent. */
  intent: 'search' | 'legal' | 'other';
  /** A change relative to the last answer, which the last turn asked for without a figure. */
  comparative: 'cheaper' | 'larger' | null;
  mode: Mode | null;
  excludedTypes: PropertyType[];
  excludedLocalities: string[];
  wishes: Wishes;
}

export const EMPTY_REQUEST: AdvisorRequest = {
  ...NO_FILTERS,
  lang: 'en',
  intent: 'other',
  comparative: null,
  mode: null,
  excludedTypes: [],
  excludedLocalities: [],
  wishes: {
    minAreaSqft: null,
    maxAreaSqft: null,
    facings: [],
    furnishing: null,
    readyToMove: false,
  },
};
