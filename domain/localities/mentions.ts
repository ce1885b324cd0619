import { isElsewhere } from './elsewhere';
import type { Locality } from './localities';
import { matchLocality, sameSoundingLocality } from './match';

export interface Mention {
  place: Locality | 'elsewhere';
  /** The words from `start` up to, but without, `end`. */
  start: number;
  end: number;
}

const MAX_NAME_WORDS = 5;

/**
 * The places named among some words, in order. The longest name wins, so "Pedda Amberpet" is not
 * Amberpet, and true spellings go first, so a misspelt name cannot swallow a neighbouring word.
 */
export function findMentions(words: readonly string[]): Mention[] {
  const mentions: Mention[] = [];
  for (const match of [sameSoundingLocality, matchLocality]) {
    for (let size = Math.min(MAX_NAME_WORDS, words.length); size > 0; size--) {
      for (let start = 0; start + size <= words.length; start++) {
        const end = start + size;
        if (mentions.some(taken => taken.start < end && start < taken.end)) continue;
        const phrase = words.slice(start, end).join(' ');
        const place = isElsewhere(phrase) ? 'elsewhere' : match(phrase);
        if (place) mentions.push({ place, start, end });
      }
    }
  }
  return mentions.sort((a, b) => a.start - b.start);
}
