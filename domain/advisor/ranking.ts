import type { Listing } from '../listing/listing';
import { isOneOf } from '../lists';
import { getExactRate } from '../pricing/marketRates';
import type { Wishes } from './request';

/** A fact that the listing does not state counts as unmet. */
export function countUnmetWishes(listing: Listing, wishes: Wishes): number {
  const { minAreaSqft, maxAreaSqft, facings, furnishing, readyToMove } = wishes;
  return [
    listing.areaSqft < (minAreaSqft ?? 0) || listing.areaSqft > (maxAreaSqft ?? Infinity),
    facings.length > 0 && !isOneOf(facings, listing.facing),
    furnishing !== null && listing.furnishing !== furnishing,
    readyToMove && listing.isNewLaunch,
  ].filter(Boolean).length;
}

/** Best first: by wishes met, then by price per sq ft. */
export const rankListings = (listings: Listing[], wishes: Wishes): Listing[] =>
  [...listings].sort(
    (a, b) =>
      countUnmetWishes(a, wishes) - countUnmetWishes(b, wishes) ||
      getExactRate(a) - getExactRate(b),
  );
