import { isElsewhere } from './elsewhere';
import type { Locality } from './localities';
import { matchExactKey, matchSimilarKey } from './match';
import { phoneticKey } from './phonetic';

export interface Mention {
  place: Locality | 'elsewhere';
  /** The words from `start` up to, but without, `end`. */
  start: number;
  end: number;
}

const MAX_NAME_WORDS = 5;

interface NGram extends Pick<Mention, 'start' | 'end'> {
  phrase: string;
  key: string;
}

/** Longest first. */
function listNGrams(words: readonly string[]): NGram[] {
  const nGrams: NGram[] = [];
  for (let size = Math.min(MAX_NAME_WORDS, words.length); size > 0; size--) {
    for (let start = 0; start + size <= words.length; start++) {
      const phrase = words.slice(start, start + size).join(' ');
      nGrams.push({ start, end: start + size, phrase, key: phoneticKey(phrase) });
    }
  }
  return nGrams;
}

/**
 * The places named among some words, in order. The longest name wins, so "Pedda Amberpet" is not
 * Amberpet, and true spellings go first, so a misspelt name cannot swallow a neighbouring word.
 */
export function findMentions(words: readonly string[]): Mention[] {
  const mentions: Mention[] = [];
  const nGrams = listNGrams(words);
  for (const matchKey of [matchExactKey, matchSimilarKey]) {
    for (const { start, end, phrase, key } of nGrams) {
      if (mentions.some(taken => taken.start < end && start < taken.end)) continue;
      const place = isElsewhere(phrase, key) ? 'elsewhere' : matchKey(key);
      if (place) mentions.push({ place, start, end });
    }
  }
  return mentions.sort((a, b) => a.start - b.start);
}
