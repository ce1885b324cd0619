import type { ListingDetails } from '../listing/details';
import type { Millis } from '../time';

const MAX_ENTRIES = 10;

export interface ApprovedPrice<Time = Millis> extends Pick<ListingDetails, 'price' | 'mode'> {
  approvedAt: Time;
}

/** Oldest first. A change between sale and rent starts a new history. */
export function appendApprovedPrice<Time>(
  history: ApprovedPrice<Time>[],
  entry: ApprovedPrice<Time>,
): ApprovedPrice<Time>[] {
  const last = history.at(-1);
  if (last?.mode !== entry.mode) return [entry];
  return last.price === entry.price ? history : [...history, entry].slice(-MAX_ENTRIES);
}

/** By how much the last change lowered the price, or zero. */
export function getPriceDrop(history: Pick<ApprovedPrice, 'price'>[]): number {
  const [previous, current] = history.slice(-2);
  return previous && current ? Math.max(0, previous.price - current.price) : 0;
}
