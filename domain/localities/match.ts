import { isElsewhere } from './elsewhere';
import type { Locality } from './localities';
import { consonantsOf, phoneticKey } from './phonetic';
import { soundDistance } from './soundDistance';
import { spellingIndex, type Spelling } from './spellings';

export function getSoleLocality(spellings: readonly Spelling[] = []): Locality | null {
  const first = spellings[0]?.locality;
  return first && spellings.every(({ locality }) => locality === first) ? first : null;
}

/** The locality whose name or alias has exactly the phonetic `key`. */
export function matchExactKey(key: string): Locality | null {
  return getSoleLocality(spellingIndex().byKey.get(key));
}

// One vowel is all that parts many short names: Koti and Kota, Kollur and Kallur.
function vowelBudget({ length }: string): number {
  if (length < 7) return 0;
  if (length < 9) return 1;
  return length < 11 ? 2 : 3;
}

/**
 * The one locality close to the phonetic `key`, or null if ambiguous. Only vowels may differ,
 * since another consonant often makes another locality: Nacharam, Yacharam, Bacharam.
 */
export function matchSimilarKey(key: string): Locality | null {
  const { byKey, byConsonants } = spellingIndex();
  const budget = vowelBudget(key);
  const isClose = (known: Spelling): boolean =>
    soundDistance(key, known.key, budget).whole <= budget;
  return getSoleLocality(byKey.get(key) ?? byConsonants.get(consonantsOf(key))?.filter(isClose));
}

/** The one locality that the whole of `phrase` names, or null if ambiguous or in another city. */
export function matchLocality(phrase: string): Locality | null {
  const key = phoneticKey(phrase);
  return isElsewhere(phrase, key) ? null : matchSimilarKey(key);
}
