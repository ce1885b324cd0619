import type { Locality } from './localities';
import { getSoleLocality } from './match';
import { phoneticKey } from './phonetic';
import { COST, soundDistance } from './soundDistance';
import { spellingIndex } from './spellings';

const MIN_KEY_LENGTH = 5;
const MIN_CONSONANT_TYPO_LENGTH = 7;
const MAX_LENGTH_DIFFERENCE = 2;
/** Words that people omit from a name: "Banjara" for Banjara Hills. */
const OPTIONAL_ENDINGS = ['hills'];

/**
 * The one locality within a single typo of `phrase`. Unlike `matchLocality` it accepts a wrong
 * consonant, so call it only where the context already implies a locality.
 */
export function correctLocality(phrase: string): Locality | null {
  const key = phoneticKey(phrase);
  if (key.length < MIN_KEY_LENGTH) return null;
  const { byKey, byFirstSound } = spellingIndex();
  const completed = OPTIONAL_ENDINGS.flatMap(
    ending => byKey.get(phoneticKey(phrase + ending)) ?? [],
  );
  if (completed.length > 0) return getSoleLocality(completed);

  const maxCost = key.length < MIN_CONSONANT_TYPO_LENGTH ? COST.similar : COST.different;
  const candidates = (byFirstSound.get(key.charAt(0)) ?? [])
    .filter(spelling => Math.abs(spelling.key.length - key.length) <= MAX_LENGTH_DIFFERENCE)
    .filter(spelling => spelling.key.length >= MIN_KEY_LENGTH)
    .map(spelling => ({ spelling, cost: soundDistance(key, spelling.key, maxCost).whole }));
  const minCost = Math.min(maxCost, ...candidates.map(({ cost }) => cost));
  return getSoleLocality(
    candidates.filter(({ cost }) => cost === minCost).map(({ spelling }) => spelling),
  );
}
