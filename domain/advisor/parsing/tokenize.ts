import { findAreaUnit } from '../../area';
import { createDigitToken, findNumberVariant, findNumberWord } from '../../numbers/lookup';
import { isLatin } from '../../numbers/spelling';
import { resolveHomographs } from './homographs';
import type { Concept } from './lexicon/concepts';
import { HINDI_SUFFIXES } from './lexicon/hindi';
import { findEntry, findStemEntry, findVariantEntry, measurePhrase } from './lexicon/lookup';
import { TELUGU_INFLECTIONS, TELUGU_SUFFIXES } from './lexicon/telugu';
import { splitWords } from './splitWords';
import { tagLocalities } from './tagLocalities';
import { createToken, type Token } from './token';

const MAX_TURN_LENGTH = 500;
const MIN_STEM_LENGTH = 3;
// Suffixes overlap ("lo", "ki", "loki"), so unlimited splitting takes exponential time.
const MAX_SUFFIX_COUNT = 2;

const PUNCTUATION = new Map<string, Concept[]>([
  [',', ['comma', 'boundary']],
  ['?', ['question', 'boundary']],
  ...[...'.;!।\n'].map((mark): [string, Concept[]] => [mark, ['boundary']]),
  ['-', ['rangeLink']],
  ['/', ['conjunction', 'per']],
  ['&', ['conjunction']],
  ['+', ['plus']],
  ['<', ['maxPrefix']],
  ['>', ['minPrefix']],
  ['₹', ['currency']],
  ['%', ['measure']],
]);

const sortLongestFirst = (list: string): string[] =>
  list.split(/\s+/).sort((a, b) => b.length - a.length);

const SUFFIXES = sortLongestFirst(`${TELUGU_SUFFIXES} ${HINDI_SUFFIXES}`);
const INFLECTIONS = sortLongestFirst(TELUGU_INFLECTIONS);

function listSplits(word: string, endings: readonly string[]): { stem: string; ending: string }[] {
  return endings
    .filter(ending => word.endsWith(ending) && word.length - ending.length >= MIN_STEM_LENGTH)
    .map(ending => ({ stem: word.slice(0, -ending.length), ending }));
}

function lookUpExact(word: string): Token[] | null {
  const entry = findEntry(word);
  const number = findNumberWord(word);
  if (number) return [createToken(word, { languages: [number.language], ...entry, number })];
  return entry || findAreaUnit(word) ? [createToken(word, entry)] : null;
}

function lookUpVariant(word: string): Token[] | null {
  const entry = findVariantEntry(word);
  if (entry) return [createToken(word, { ...entry, match: 'variant' })];
  // The first part of a compound holds all of its text, so the parts still concatenate to `word`.
  const parts = findNumberVariant(word)?.map((number, index) =>
    createToken(index === 0 ? word : '', {
      number,
      languages: [number.language],
      match: 'variant',
    }),
  );
  return parts ?? null;
}

function lookUpInflected(word: string): Token[] | null {
  const entry =
    listSplits(word, INFLECTIONS)
      // A short Latin stem matches by chance: "note" is not a form of "not".
      .filter(({ stem }) => stem.length > MIN_STEM_LENGTH || !isLatin(stem))
      .map(({ stem }) => findEntry(stem) ?? findVariantEntry(stem))
      .find(Boolean) ?? findStemEntry(word);
  return entry ? [createToken(word, { ...entry, match: 'variant' })] : null;
}

function createSuffixToken(suffix: string): Token {
  return createToken(suffix, { ...findEntry(suffix), match: 'suffix' });
}

function lookUpSuffixed(word: string, maxSuffixCount: number): Token[] | null {
  if (maxSuffixCount === 0) return null;
  for (const { stem, ending } of listSplits(word, SUFFIXES)) {
    const stemTokens = lookUpWord(stem, maxSuffixCount - 1);
    if (stemTokens) return [...stemTokens, createSuffixToken(ending)];
  }
  return null;
}

function lookUpWord(word: string, maxSuffixCount = MAX_SUFFIX_COUNT): Token[] | null {
  return (
    lookUpExact(word) ??
    lookUpVariant(word) ??
    lookUpSuffixed(word, maxSuffixCount) ??
    lookUpInflected(word)
  );
}

/** Splits off a suffix even from an unknown word, because the stem may be a locality. */
function tokenizeUnknown(word: string, maxSuffixCount = MAX_SUFFIX_COUNT): Token[] {
  // The dative of a Telugu noun in -am is -aniki: Mehdipatnam, Mehdipatnaniki.
  const regularForm = word.replace(/\u0c3eనికి$/, '\u0c02కి').replace(/aniki$/, 'amki');
  const [split] = listSplits(regularForm, SUFFIXES);
  return split && maxSuffixCount > 0
    ? [...tokenizeUnknown(split.stem, maxSuffixCount - 1), createSuffixToken(split.ending)]
    : [createToken(word, { match: 'none' })];
}

function tokenizePhrase(phrase: string): Token[] {
  const concepts = PUNCTUATION.get(phrase);
  if (concepts) return [createToken(phrase, { concepts })];
  if (/^[\d,.]+$/.test(phrase)) return [createToken(phrase, { number: createDigitToken(phrase) })];
  return lookUpWord(phrase) ?? tokenizeUnknown(phrase);
}

/** Tokenizes the first MAX_TURN_LENGTH characters of `text`. */
export function tokenize(text: string): Token[] {
  const words = splitWords(text.slice(0, MAX_TURN_LENGTH).trim());
  const tokens: Token[] = [];
  for (let start = 0; start < words.length;) {
    const end = start + measurePhrase(words, start);
    tokens.push(...tokenizePhrase(words.slice(start, end).join(' ')));
    start = end;
  }
  return resolveHomographs(tagLocalities(tokens));
}
