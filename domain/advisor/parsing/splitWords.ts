import { toAsciiDigits } from '../../digits';
import { normalizeSpelling } from '../../numbers/spelling';

const WORD = /\d{1,3}(?:,\d{2,3})*,\d{3}(?!\d)|\d+(?:\.\d+)?|[\p{L}\p{M}]+|[-,.;!?।\n/+&<>₹%]/gu;

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[\u2010-\u2015\u2212~]/g, '-'],
  // The "/-" of "12,500/-".
  [/\/ ?[-=]/g, '₹'],
  [/(^|\s)\.(?=\d)/g, '$10.'],
  // The period of an abbreviation does not end a sentence.
  [/(^|[^\p{L}\p{M}])(rs|no|sq|ft|rd|max|min|approx|रु|रू|नं|రూ|నం|నెం|కి)\./gu, '$1$2 '],
  [/\b([a-z])\.|(\d[a-z]|చ)\./g, '$1$2 '],
  // A hyphen before a word joins a compound ("3-bhk", "semi-furnished"); it is not a range.
  [/(\S)-(?=\p{L})(?!rs)/gu, '$1 '],
];

/** Splits `text` into normalized lower-case words, numbers and punctuation marks. */
export function splitWords(text: string): string[] {
  const normalized = normalizeSpelling(toAsciiDigits(text.replace(/ ?½/g, '.5')).toLowerCase());
  return (
    REPLACEMENTS.reduce(
      (result, [pattern, value]) => result.replace(pattern, value),
      normalized,
    ).match(WORD) ?? []
  );
}
