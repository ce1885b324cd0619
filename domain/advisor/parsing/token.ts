import type { Language } from '../../language';
import type { NumberToken } from '../../numbers/types';
import type { Concept } from './lexicon/concepts';

/** A word, phrase, suffix, number or punctuation mark, with every meaning it may have. */
export interface Token {
  text: string;
  /** How `text` matched the lexicon. */
  match: 'exact' | 'variant' | 'suffix' | 'none';
  concepts: readonly Concept[];
  languages: readonly Language[];
  number: NumberToken | null;
  locality: string | null;
}

export type Tokens = readonly Token[];

/** Token indexes from `start`, inclusive, to `end`, exclusive. */
export interface Span {
  start: number;
  end: number;
}

export type Direction = 1 | -1;

export function createToken(text: string, fields: Partial<Token> = {}): Token {
  return {
    text,
    match: 'exact',
    concepts: [],
    languages: [],
    number: null,
    locality: null,
    ...fields,
  };
}

export function hasConcept(token: Token | undefined, ...concepts: readonly Concept[]): boolean {
  return token !== undefined && token.concepts.some(concept => concepts.includes(concept));
}

export function containsConcept(tokens: Tokens, ...concepts: readonly Concept[]): boolean {
  return tokens.some(token => hasConcept(token, ...concepts));
}

export function findConceptIndexes(tokens: Tokens, ...concepts: readonly Concept[]): number[] {
  return [...tokens.keys()].filter(index => hasConcept(tokens[index], ...concepts));
}

/** The first index from `start` whose token has none of `concepts`. It may be out of bounds. */
export function skipConcepts(
  tokens: Tokens,
  start: number,
  direction: Direction,
  concepts: readonly Concept[],
): number {
  let index = start;
  while (hasConcept(tokens[index], ...concepts)) index += direction;
  return index;
}

/** The first index from `start` with one of `targets`, if only `skipped` concepts precede it. */
export function seekConcept(
  tokens: Tokens,
  start: number,
  direction: Direction,
  targets: readonly Concept[],
  skipped: readonly Concept[],
): number | null {
  for (let index = start; ; index += direction) {
    if (hasConcept(tokens[index], ...targets)) return index;
    if (!hasConcept(tokens[index], ...skipped)) return null;
  }
}

/** The tokens around `index`, up to the nearest boundary on each side. */
export function findClause(tokens: Tokens, index: number): Span {
  let start = index;
  let end = index + 1;
  while (start > 0 && !hasConcept(tokens[start - 1], 'boundary')) start--;
  while (end < tokens.length && !hasConcept(tokens[end], 'boundary')) end++;
  return { start, end };
}

export function clauseContains(
  tokens: Tokens,
  index: number,
  ...concepts: readonly Concept[]
): boolean {
  const { start, end } = findClause(tokens, index);
  return containsConcept(tokens.slice(start, end), ...concepts);
}

export const spanContains = ({ start, end }: Span, index: number): boolean =>
  start <= index && index < end;

export const isDigits = (token?: Token): boolean =>
  token?.number?.kind === 'integer' || token?.number?.kind === 'decimal';
