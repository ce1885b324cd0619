import { isElsewhere } from './elsewhere';
import type { Locality } from './localities';
import { consonantsOf, phoneticKey } from './phonetic';
import { soundDistance } from './soundDistance';
import { spellingIndex, type Spelling } from './spellings';

export function soleLocality(spellings: readonly Spelling[] = []): Locality | null {
  const first = spellings[0]?.locality;
  return first && spellings.every(({ locality }) => locality === first) ? first : null;
}

/** The locality whose name or alias sounds just like the whole phrase. */
export function sameSoundingLocality(phrase: string): Locality | null {
  return soleLocality(spellingIndex().byKey.get(phoneticKey(phrase)));
}

// One vowel is all that parts many short names: Koti and Kota, Kollur and Kallur.
function vowelBudget({ length }: string): number {
  if (length < 7) return 0;
  if (length < 9) return 1;
  return length < 11 ? 2 : 3;
}

/**
 * The one locality that the whole phrase names, or null if there is any doubt. It forgives vowels
 * only, since another consonant often makes another place: Nacharam, Yacharam, Bacharam.
 */
export function matchLocality(phrase: string): Locality | null {
  if (isElsewhere(phrase)) return null;
  const key = phoneticKey(phrase);
  const { byKey, byConsonants } = spellingIndex();
  const budget = vowelBudget(key);
  const isClose = (known: Spelling): boolean =>
    soundDistance(key, known.key, budget).whole <= budget;
  return soleLocality(byKey.get(key) ?? byConsonants.get(consonantsOf(key))?.filter(isClose));
}
