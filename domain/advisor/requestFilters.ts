import { PROPERTY_TYPES, type Mode } from '../listing/details';
import type { Listing } from '../listing/listing';
import type { SearchFilters } from '../search/filters';
import { getQuantile } from '../statistics';
import type { AdvisorRequest } from './request';

/** No home in the city sells for less, so a smaller budget is a monthly rent. */
const MIN_SALE_BUDGET = 5_00_000;

function inferMode({ minPrice, maxPrice }: AdvisorRequest): Mode | null {
  const budget = maxPrice ?? minPrice;
  if (budget === null) return null;
  return budget < MIN_SALE_BUDGET ? 'rent' : 'sale';
}

export function toSearchFilters(
  request: AdvisorRequest,
  defaultMode: Mode = 'sale',
): SearchFilters {
  const { localities, bhk, minPrice, maxPrice, excludedTypes } = request;
  const mode = request.mode ?? inferMode(request) ?? defaultMode;
  const hasOnlyExclusions = request.types.length === 0 && excludedTypes.length > 0;
  const types = hasOnlyExclusions
    ? PROPERTY_TYPES.filter(type => !excludedTypes.includes(type))
    : request.types;
  const isPlotsOnly = types.length === 1 && types[0] === 'plot';
  return {
    mode,
    types,
    localities,
    bhk: isPlotsOnly ? [] : bhk,
    minPrice,
    maxPrice,
    launchesOnly: request.launchesOnly && mode === 'sale',
  };
}

/** Rounds `rupees` to two significant digits with `round`. */
export function roundBudget(rupees: number, round: (value: number) => number): number {
  const step = 10 ** Math.max(0, Math.floor(Math.log10(rupees)) - 1);
  return round(rupees / step) * step;
}

/** Turns "cheaper" or "larger" into a figure, relative to the listings `shown` last. */
export function resolveComparative(request: AdvisorRequest, shown: Listing[]): AdvisorRequest {
  if (!request.comparative || shown.length === 0) return request;
  if (request.comparative === 'larger') {
    const medianArea = getQuantile(
      shown.map(listing => listing.areaSqft),
      0.5,
    );
    const minAreaSqft = roundBudget(medianArea + 1, Math.ceil);
    return { ...request, wishes: { ...request.wishes, minAreaSqft, maxAreaSqft: null } };
  }
  const medianPrice = getQuantile(
    shown.map(listing => listing.price),
    0.5,
  );
  const maxPrice = Math.min(roundBudget(medianPrice - 1, Math.floor), request.maxPrice ?? Infinity);
  return { ...request, mode: toSearchFilters(request).mode, minPrice: null, maxPrice };
}
