import { PROPERTY_TYPES } from '../../listing/details';
import { correctLocality } from '../../localities/correct';
import { LOCALITIES } from '../../localities/localities';
import { findMentions } from '../../localities/mentions';
import { isScale } from '../../numbers/grammar';
import { normalizeSpelling } from '../../numbers/spelling';
import { createToken, hasConcept, seekConcept, type Span, type Token, type Tokens } from './token';

const MAX_MISSPELLED_WORDS = 2;

let cachedNameWords: ReadonlySet<string> | undefined;

/** The words of multi-word locality names. Some are also in the lexicon: "west", "old", "house". */
function getNameWords(): ReadonlySet<string> {
  cachedNameWords ??= new Set(
    LOCALITIES.flatMap(({ name, hi, te, aliases }) => [name, hi, te, ...aliases])
      .filter(name => name.includes(' '))
      .flatMap(name => normalizeSpelling(name).toLowerCase().split(' ')),
  );
  return cachedNameWords;
}

function canBeInName(token: Token, previous: Token | undefined): boolean {
  // Phonetic keys collapse doubled letters, so "Kondapur" would absorb the k of "25k Kondapur".
  if (isScale(token.number) && previous?.number) return false;
  const isInitial = /^[a-z]$/.test(token.text) || token.text === 'hi';
  return token.match !== 'exact' || isInitial || getNameWords().has(token.text);
}

/** Maximal runs of tokens that may hold a name. Phonetic matching is too slow for every n-gram. */
function findCandidateSpans(tokens: Tokens): Span[] {
  const spans: Span[] = [];
  tokens.forEach((token, index) => {
    if (!canBeInName(token, tokens[index - 1])) return;
    const last = spans.at(-1);
    if (last?.end === index) last.end++;
    else spans.push({ start: index, end: index + 1 });
  });
  return spans;
}

const joinText = (tokens: Tokens): string => tokens.map(token => token.text).join(' ');

function replaceWithLocality(tokens: Token[], { start, end }: Span, locality: string | null): void {
  tokens.splice(start, end - start, createToken(joinText(tokens.slice(start, end)), { locality }));
}

function tagMentions(tokens: Tokens): Token[] {
  const result = [...tokens];
  // Right to left, so that a replacement leaves the remaining indexes valid.
  for (const span of findCandidateSpans(tokens).reverse()) {
    const words = tokens.slice(span.start, span.end).map(token => token.text);
    for (const { place, start, end } of findMentions(words).reverse()) {
      const isLexiconWord = end - start === 1 && tokens[span.start + start]?.match === 'exact';
      if (isLexiconWord) continue;
      const name = place === 'elsewhere' ? null : place.name;
      replaceWithLocality(result, { start: span.start + start, end: span.start + end }, name);
    }
  }
  return result;
}

/** Whether the grammar expects a locality at `span`: "in X", "X lo", "Uppal or X", "2 BHK X". */
function isLocalityPosition(tokens: Tokens, { start, end }: Span): boolean {
  return (
    start === 0 ||
    hasConcept(
      tokens[start - 1],
      'locativePrefix',
      'conjunction',
      'comma',
      'bedroom',
      'rent',
      'sale',
      ...PROPERTY_TYPES,
    ) ||
    seekConcept(tokens, end, 1, ['locativePostfix', 'conjunction'], ['particle']) !== null
  );
}

function tagMisspellings(tokens: Tokens): Token[] {
  const result = [...tokens];
  for (let start = 0; start < result.length; start++) {
    for (
      let end = start + MAX_MISSPELLED_WORDS;
      end > start && result[start]?.match === 'none';
      end--
    ) {
      const words = result.slice(start, end);
      const isCandidate = words.every(
        ({ match, text }) => match === 'none' || getNameWords().has(text),
      );
      if (!isCandidate || end > result.length || !isLocalityPosition(result, { start, end }))
        continue;
      const locality = correctLocality(joinText(words));
      if (locality) replaceWithLocality(result, { start, end }, locality.name);
    }
  }
  return result;
}

/** Replaces the tokens of each locality name with one token. */
export const tagLocalities = (tokens: Tokens): Token[] => tagMisspellings(tagMentions(tokens));
