import { MAX_BHK } from '../../../domain/listing/details';

const USUAL_LARGEST = 5;

/** The usual sizes, and always one more than the largest that is chosen. */
export function bhkChoices(chosen: readonly number[]): number[] {
  const largest = Math.max(USUAL_LARGEST, ...chosen.map(size => size + 1));
  return Array.from({ length: Math.min(largest, MAX_BHK) }, (_, index) => index + 1);
}
