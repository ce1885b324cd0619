import { DIGIT_RUN } from '../figures';
import { matchAmount, type AmountTerm } from './grammar';
import { createDigitToken, findNumberVariant, findNumberWord } from './lookup';
import { normalizeSpelling } from './spelling';
import type { NumberToken } from './types';

// A period or comma that ends a word, or the hyphen after tens: "1 Cr., 20 lakhs", "fifty-six".
const WORD_PUNCTUATION = /([\p{L}\p{M}])(?:\.? ?,|\.)|(ty)-(?=[a-z])/gu;

function tokenizeWords(text: string): (NumberToken | null)[] {
  const words = normalizeSpelling(text).replace(WORD_PUNCTUATION, '$1$2 ').match(/\S+/g) ?? [];
  return words.flatMap(word => findNumberWord(word) ?? findNumberVariant(word));
}

/** The terms of `text`, the output of `tidyQuantity`; null unless all of it is one amount. */
export function parseAmount(text: string): AmountTerm[] | null {
  const tokens = text
    .replace(/(\d)\.$/, '$1')
    .split(DIGIT_RUN)
    .flatMap(part => (/^\d/.test(part) ? createDigitToken(part) : tokenizeWords(part)));
  const terms = matchAmount(tokens, 0);
  return terms.at(-1)?.end === tokens.length ? terms : null;
}
