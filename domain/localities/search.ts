import { LOCALITIES, type Locality } from './localities';
import { matchLocality, nearMatches } from './match';
import { phoneticKey, wordsOf } from './phonetic';
import { spellingIndex, type Spelling } from './spellings';

const MAX_TEXT_LENGTH = 200;
const MIN_LOOSE_LETTERS = 3;

/** The locality that a name or an address confidently means. It never guesses. */
export function resolveLocality(text: string): Locality | null {
  return text.length > MAX_TEXT_LENGTH ? null : matchLocality(text.split(',')[0] ?? '');
}

interface Suggestion {
  locality: Locality;
  /** Lower is better. */
  rank: number;
}

function completionRank(spelling: Spelling, letters: string, key: string): number | null {
  if (spelling.letters === letters) return 0;
  if (spelling.letters.startsWith(letters)) return spelling.isAlias ? 2 : 1;
  if (letters.length < MIN_LOOSE_LETTERS) return null;
  if (spelling.key === key) return 3;
  if (spelling.tails.some(tail => tail.startsWith(letters))) return 4;
  return spelling.key.startsWith(key) ? 5 : null;
}

function completions(letters: string, key: string): Suggestion[] {
  const found: Suggestion[] = [];
  for (const spelling of spellingIndex().all) {
    const rank = completionRank(spelling, letters, key);
    if (rank !== null) found.push({ locality: spelling.locality, rank });
  }
  return found;
}

function typoBudget({ length }: string): number {
  if (length < 6) return Math.max(0, length - 3);
  return length < 9 ? 4 : 5;
}

function corrections(text: string, key: string): Suggestion[] {
  const resolved = resolveLocality(text);
  if (resolved) return [{ locality: resolved, rank: 0 }];
  const budget = typoBudget(key);
  return nearMatches(key, budget)
    .map(({ locality, whole, start }) => ({ locality, rank: Math.min(whole, start + 1) }))
    .filter(({ rank }) => rank <= budget);
}

/** Suggestions for what has been typed so far, best first, in any of the three scripts. */
export function searchLocalities(text: string, limit = 8): Locality[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  const letters = wordsOf(text).join('');
  if (!letters) return [];
  const key = phoneticKey(text);
  const completed = completions(letters, key);
  const ranked = (completed.length > 0 ? completed : corrections(text, key)).sort(
    (a, b) => a.rank - b.rank || LOCALITIES.indexOf(a.locality) - LOCALITIES.indexOf(b.locality),
  );
  return [...new Set(ranked.map(({ locality }) => locality))].slice(0, Math.max(0, limit));
}
