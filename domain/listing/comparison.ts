import type { ListingDetails } from './details';

export const MIN_COMPARED = 2;
export const MAX_COMPARED = 4;

type Compared = ListingDetails & { pricePerSqft: number };

/** More is better. */
const MERITS = {
  price: listing => -listing.price,
  pricePerSqft: listing => -listing.pricePerSqft,
  areaSqft: listing => listing.areaSqft,
  possessionDate: ({ possessionDate }) =>
    // By month, which is all that is shown.
    possessionDate ? -Date.parse(`${possessionDate.slice(0, 7)}-01`) : -Infinity,
  configurations: listing => listing.configurations?.length ?? 0,
} satisfies Record<string, (listing: Compared) => number>;

/** Whether each value is the highest. Where all are the same, none stands out. */
export function highestOf(values: number[]): boolean[] {
  const best = Math.max(...values);
  const isContest = values.some(value => value !== best);
  return values.map(value => isContest && value === best);
}

/** Whether each listing has the best value of a field. Some fields, like the builder, have none. */
export function bestIn(field: string, listings: Compared[]): boolean[] {
  const merits: Partial<Record<string, (listing: Compared) => number>> = MERITS;
  return highestOf(listings.map(listing => merits[field]?.(listing) ?? 0));
}
