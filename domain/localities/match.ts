import type { Locality } from './localities';
import { phoneticKey } from './phonetic';
import { COST, replaceCost, soundDistance, type SoundDistance } from './soundDistance';
import { spellingIndex } from './spellings';

export interface NearMatch extends SoundDistance {
  locality: Locality;
}

/** The spellings within `budget` of a phonetic key that begin with much the same sound. */
export function nearMatches(key: string, budget: number): NearMatch[] {
  const matches: NearMatch[] = [];
  spellingIndex().byFirstSound.forEach((spellings, sound) => {
    if (replaceCost(key.charAt(0), sound) === COST.different) return;
    for (const { locality, key: known } of spellings) {
      const distance = soundDistance(key, known, budget);
      if (distance.start <= budget) matches.push({ locality, ...distance });
    }
  });
  return matches;
}

// Never enough for a different consonant, which is all that parts Mallapur from Mallampur.
function confidentBudget({ length }: string): number {
  if (length < 7) return 0;
  if (length < 9) return 1;
  return length < 11 ? 2 : 3;
}

function soleLocality(matches: readonly { locality: Locality }[]): Locality | null {
  const first = matches[0]?.locality;
  return first && matches.every(({ locality }) => locality === first) ? first : null;
}

/** The one locality that the whole phrase names, or null if there is any doubt. */
export function matchLocality(phrase: string): Locality | null {
  const key = phoneticKey(phrase);
  const sameSound = spellingIndex().byKey.get(key);
  if (sameSound) return soleLocality(sameSound);
  const budget = confidentBudget(key);
  if (budget === 0) return null;
  return soleLocality(nearMatches(key, budget).filter(({ whole }) => whole <= budget));
}
