import { localityOfAddress, withoutUnfinishedFiller } from './address';
import { isElsewhere } from './elsewhere';
import type { Locality } from './localities';
import { matchLocality } from './match';
import { phoneticKey, wordsOf } from './phonetic';
import { COST, replaceCost, soundDistance } from './soundDistance';
import { spellingIndex, type Spelling } from './spellings';

const MAX_TEXT_LENGTH = 200;
const MIN_LOOSE_LETTERS = 3;
const UNFINISHED_COST = 2;

/** The locality that a name or an address confidently means. It never guesses. */
export function resolveLocality(text: string): Locality | null {
  return text.length > MAX_TEXT_LENGTH ? null : (matchLocality(text) ?? localityOfAddress(text));
}

interface Suggestion {
  locality: Locality;
  /** Lower is better. */
  rank: number;
}

const RANK = { exact: 0, nameStart: 1, aliasStart: 2, sameSound: 3, laterWord: 4, soundStart: 5 };

function completionRank(spelling: Spelling, letters: string, key: string): number | null {
  if (spelling.letters === letters) return RANK.exact;
  if (spelling.letters.startsWith(letters))
    return spelling.isAlias ? RANK.aliasStart : RANK.nameStart;
  if (letters.length < MIN_LOOSE_LETTERS) return null;
  if (spelling.key === key) return RANK.sameSound;
  if (spelling.tails.some(tail => tail.startsWith(letters))) return RANK.laterWord;
  return spelling.key.startsWith(key) ? RANK.soundStart : null;
}

function completions(letters: string, key: string): Suggestion[] {
  const found: Suggestion[] = [];
  for (const spelling of spellingIndex().all) {
    const rank = completionRank(spelling, letters, key);
    if (rank !== null) found.push({ locality: spelling.locality, rank });
  }
  return found;
}

// Endings that all of India shares earn no slack, or Tilak Nagar would pass for Telecom Nagar.
function typoBudget(key: string): number {
  const { length } = key.replace(/(nagar|koloni|abad)$/, '');
  if (length < 6) return Math.max(0, length - 3);
  return length < 9 ? 4 : 5;
}

// One slip can change several sounds, as "ou" does in Kondaour, so the letters are compared too.
function slipCost(typed: string, known: string, budget: number): number {
  const isComparable = typed[0] === known[0] && Math.abs(typed.length - known.length) <= 1;
  return isComparable
    ? soundDistance(typed, known, Math.min(budget, COST.different)).whole
    : Infinity;
}

function corrections(letters: string, key: string): Suggestion[] {
  const budget = typoBudget(key);
  const found: Suggestion[] = [];
  spellingIndex().byFirstSound.forEach((spellings, sound) => {
    if (replaceCost(key.charAt(0), sound) === COST.different) return;
    for (const known of spellings) {
      const { whole, start } = soundDistance(key, known.key, budget);
      const rank = Math.min(
        whole,
        start + UNFINISHED_COST,
        slipCost(letters, known.letters, budget),
      );
      if (rank <= budget) found.push({ locality: known.locality, rank });
    }
  });
  return found;
}

function resolveUnfinished(text: string): Locality | null {
  const finished = withoutUnfinishedFiller(text);
  return finished === text ? null : resolveLocality(finished);
}

function suggestions(text: string): Suggestion[] {
  const key = phoneticKey(text);
  if (!key) return [];
  const letters = wordsOf(text).join('');
  const completed = completions(letters, key);
  if (isElsewhere(text)) return completed.filter(({ rank }) => rank === RANK.nameStart);
  if (completed.length > 0) return completed;
  const resolved = resolveLocality(text) ?? resolveUnfinished(text);
  return resolved ? [{ locality: resolved, rank: 0 }] : corrections(letters, key);
}

/** Suggestions for what has been typed so far, best first, in any of the three scripts. */
export function searchLocalities(text: string, limit = 8): Locality[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  const ranked = suggestions(text).sort((a, b) => a.rank - b.rank);
  return [...new Set(ranked.map(({ locality }) => locality))].slice(0, Math.max(0, limit));
}
