import { parseDigits } from '../figures';
import { LANGUAGES, type Language } from '../language';
import { ENGLISH_NUMBERS } from './english';
import { HINDI_NUMBERS } from './hindi';
import { allowsVariants, foldSpelling, isLatin, normalizeSpelling } from './spelling';
import { TELUGU_NUMBERS } from './telugu';
import type { NumberToken, NumberWords } from './types';

export interface NumberWord extends NumberToken {
  language: Language;
}

interface NumberIndex {
  bySpelling: Map<string, NumberWord>;
  byFoldedKey: Map<string, NumberWord>;
}

const NUMBER_WORDS = { en: ENGLISH_NUMBERS, hi: HINDI_NUMBERS, te: TELUGU_NUMBERS };
const MAX_COMPOUND_PARTS = 3;

let cachedIndex: NumberIndex | undefined;

function listEntries(language: Language): [string, NumberWord][] {
  const words = NUMBER_WORDS[language];
  return (Object.keys(words) as (keyof NumberWords)[]).flatMap(kind => {
    const section = words[kind] ?? {};
    const spellingsByValue = typeof section === 'string' ? { 0: section } : section;
    return Object.entries(spellingsByValue).flatMap(([value, spellings]) =>
      normalizeSpelling(spellings)
        .split(' ')
        .map((spelling): [string, NumberWord] => [
          spelling,
          { kind, value: Number(value), language },
        ]),
    );
  });
}

function getIndex(): NumberIndex {
  if (!cachedIndex) {
    const entries = LANGUAGES.flatMap(listEntries);
    cachedIndex = {
      bySpelling: new Map(entries),
      byFoldedKey: new Map(entries.map(([spelling, word]) => [foldSpelling(spelling), word])),
    };
  }
  return cachedIndex;
}

function splitCompound(key: string, maxParts: number): NumberWord[] | null {
  const { byFoldedKey } = getIndex();
  const whole = byFoldedKey.get(key);
  if (whole) return whole.value === 0 ? null : [whole];
  if (maxParts === 1) return null;
  const minLength = isLatin(key) ? 3 : 2;
  for (let length = key.length - minLength; length >= minLength; length--) {
    // Folding drops a final Telugu -u, which a compound keeps between its parts.
    const head = byFoldedKey.get(key.slice(0, key[length - 1] === '\u0c41' ? length - 1 : length));
    if (!head || head.value === 0) continue;
    const tail = splitCompound(key.slice(length), maxParts - 1);
    if (tail) return [head, ...tail];
  }
  return null;
}

/** The number word spelled exactly as the normalized `word`. */
export const findNumberWord = (word: string): NumberWord | undefined =>
  getIndex().bySpelling.get(word);

/** The number words in a spelling variant ("pachchees") or a compound (యాభైవేలు). */
export function findNumberVariant(word: string): NumberWord[] | null {
  return allowsVariants(word) ? splitCompound(foldSpelling(word), MAX_COMPOUND_PARTS) : null;
}

/** Null if `digits` is malformed. */
export function createDigitToken(digits: string): NumberToken | null {
  const value = parseDigits(digits);
  return value === null ? null : { kind: digits.includes('.') ? 'decimal' : 'integer', value };
}
