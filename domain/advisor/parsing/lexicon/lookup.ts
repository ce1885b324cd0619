import { LANGUAGES, type Language } from '../../../language';
import { allowsVariants, foldSpelling, normalizeSpelling } from '../../../numbers/spelling';
import type { Concept } from './concepts';
import { ENGLISH_LEXICON } from './english';
import { HINDI_LEXICON } from './hindi';
import { TELUGU_LEXICON } from './telugu';

export interface LexiconEntry {
  concepts: Concept[];
  languages: Language[];
}

interface LexiconIndex {
  byPhrase: Map<string, LexiconEntry>;
  byFoldedKey: Map<string, LexiconEntry>;
  /** Every proper prefix of a phrase, in whole words. */
  phrasePrefixes: Set<string>;
  /** By the folded key of a stem that takes any ending. */
  byStem: Map<string, LexiconEntry>;
}

const LEXICONS = { en: ENGLISH_LEXICON, hi: HINDI_LEXICON, te: TELUGU_LEXICON };

let cachedIndex: LexiconIndex | undefined;

function expandAlternatives(pattern: string): string[][] {
  return pattern
    .trim()
    .split(/\s+/)
    .reduce<string[][]>(
      (phrases, slot) => phrases.flatMap(words => slot.split('|').map(word => [...words, word])),
      [[]],
    );
}

function addPhrase(
  index: LexiconIndex,
  words: string[],
  concept: Concept,
  language: Language,
): void {
  const phrase = words.join(' ');
  const entry = index.byPhrase.get(phrase) ?? { concepts: [], languages: [] };
  if (!entry.concepts.includes(concept)) entry.concepts.push(concept);
  if (!entry.languages.includes(language)) entry.languages.push(language);
  index.byPhrase.set(phrase, entry);
  for (let count = 1; count < words.length; count++) {
    index.phrasePrefixes.add(words.slice(0, count).join(' '));
  }
  if (phrase.endsWith('*')) {
    index.byStem.set(foldSpelling(phrase.slice(0, -1)), entry);
  } else if (words.length === 1 && allowsVariants(phrase)) {
    const key = foldSpelling(phrase);
    if (!index.byFoldedKey.has(key)) index.byFoldedKey.set(key, entry);
  }
}

function buildIndex(): LexiconIndex {
  const index: LexiconIndex = {
    byPhrase: new Map(),
    byFoldedKey: new Map(),
    phrasePrefixes: new Set(),
    byStem: new Map(),
  };
  for (const language of LANGUAGES) {
    for (const [concept, patterns] of Object.entries(LEXICONS[language])) {
      for (const words of normalizeSpelling(patterns).split(',').flatMap(expandAlternatives)) {
        addPhrase(index, words, concept as Concept, language);
      }
    }
  }
  return index;
}

/** Built on first use, to keep it out of app startup. */
const getIndex = (): LexiconIndex => (cachedIndex ??= buildIndex());

export const findEntry = (word: string): LexiconEntry | undefined => getIndex().byPhrase.get(word);

export const findVariantEntry = (word: string): LexiconEntry | undefined =>
  allowsVariants(word) ? getIndex().byFoldedKey.get(foldSpelling(word)) : undefined;

/** The entry of the longest stem that starts `word`. */
export function findStemEntry(word: string): LexiconEntry | undefined {
  const key = foldSpelling(word);
  for (let length = key.length; length > 0; length--) {
    const entry = getIndex().byStem.get(key.slice(0, length));
    if (entry) return entry;
  }
  return undefined;
}

/** The word count of the longest lexicon phrase at `start`, or 1 if there is none. */
export function measurePhrase(words: readonly string[], start: number): number {
  const { byPhrase, phrasePrefixes } = getIndex();
  let wordCount = 1;
  let phrase = words[start] ?? '';
  for (let index = start + 1; index < words.length && phrasePrefixes.has(phrase); index++) {
    phrase += ` ${words[index]}`;
    if (byPhrase.has(phrase)) wordCount = index - start + 1;
  }
  return wordCount;
}
