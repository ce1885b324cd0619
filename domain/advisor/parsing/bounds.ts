import { PROPERTY_TYPES } from '../../listing/details';
import type { Concept } from './lexicon/concepts';
import type { Quantity } from './quantities';
import {
  containsConcept,
  findConceptIndexes,
  hasConcept,
  seekConcept,
  skipConcepts,
  spanContains,
  type Direction,
  type Tokens,
} from './token';

export interface Bound {
  side: 'min' | 'max';
  /** True for "more than", false for "at least". */
  isExclusive: boolean;
  markerIndex: number;
  /** The negation that inverted the marker, as in "not above". */
  negationIndex: number | null;
}

export interface BoundedQuantity extends Quantity {
  bound: Bound | null;
}

const PREFIXES: readonly Concept[] = ['maxPrefix', 'minPrefix', 'atLeast', 'from'];
const POSTFIXES: readonly Concept[] = ['maxPostfix', 'minPostfix', 'atLeast', 'plus', 'larger'];
const PREFIX_GAP: readonly Concept[] = [
  'currency',
  'budget',
  'rent',
  'month',
  'filler',
  'localityField',
];
const POSTFIX_GAP: readonly Concept[] = [
  'currency',
  'month',
  'per',
  'particle',
  'conjunction',
  'alsoPostfix',
];
const NEGATION_GAP: readonly Concept[] = ['filler', 'want', 'budget', 'rangeLink', 'particle'];

function findBoundNegation(
  tokens: Tokens,
  markerIndex: number,
  direction: Direction,
): number | null {
  const negations: Concept[] =
    direction === 1 ? ['negationPostfix'] : ['negationPrefix', 'negationDeterminer'];
  // "No flats above 1 crore" negates the bound, whereas "no villas, under 1 crore" does not.
  const isLowerBound = hasConcept(tokens[markerIndex], 'minPrefix', 'minPostfix');
  const nouns: Concept[] = isLowerBound ? [...PROPERTY_TYPES, 'home', 'rent'] : [];
  return seekConcept(tokens, markerIndex + direction, direction, negations, [
    ...NEGATION_GAP,
    ...nouns,
  ]);
}

function createBound(
  tokens: Tokens,
  markerIndex: number,
  direction: Direction,
  isExclusive: boolean,
): Bound {
  const negationIndex = findBoundNegation(tokens, markerIndex, direction);
  const isNegated = negationIndex !== null;
  const isMax = hasConcept(tokens[markerIndex], 'maxPrefix', 'maxPostfix') !== isNegated;
  return {
    side: isMax ? 'max' : 'min',
    isExclusive: isExclusive && !isNegated,
    markerIndex,
    negationIndex,
  };
}

function findPrefixBound(tokens: Tokens, quantity: Quantity, usedIndex?: number): Bound | null {
  const index = seekConcept(
    tokens,
    quantity.start - 1,
    -1,
    PREFIXES,
    quantity.kind === 'bhk' ? ['filler'] : PREFIX_GAP,
  );
  if (index === null || index === usedIndex) return null;
  return createBound(tokens, index, -1, hasConcept(tokens[index], 'minPrefix'));
}

function findPostfixBound(tokens: Tokens, quantity: Quantity, next?: Quantity): Bound | null {
  const index = seekConcept(tokens, quantity.end, 1, POSTFIXES, POSTFIX_GAP);
  if (index === null) {
    // An open range: "50 lakshala nunchi".
    const link = tokens[quantity.end];
    const isOpenRange =
      hasConcept(link, 'rangeLink') && link?.languages.some(language => language !== 'en');
    return isOpenRange && quantity.kind !== 'bare'
      ? createBound(tokens, quantity.end, 1, false)
      : null;
  }
  // In "min 50L max 80L", "max" belongs to the next quantity.
  const prefixesNext =
    next && seekConcept(tokens, next.start - 1, -1, PREFIXES, PREFIX_GAP) === index;
  const suitsNext = next?.kind !== 'bhk' || hasConcept(tokens[index], 'atLeast');
  const suitsQuantity = quantity.kind === 'area' || !hasConcept(tokens[index], 'larger');
  const addsExpense =
    hasConcept(tokens[index], 'plus') && hasConcept(tokens[index + 1], 'expense', 'legal');
  return (prefixesNext && suitsNext) || !suitsQuantity || addsExpense
    ? null
    : createBound(tokens, index, 1, false);
}

/** Stricter than for a price, because "3 BHK above 1 crore" and "3 BHK + study" set no bound. */
function findBedroomPostfixBound(
  tokens: Tokens,
  quantity: Quantity,
  next?: Quantity,
): Bound | null {
  const markers: Concept[] = ['plus', 'minPostfix', 'larger'];
  const innerIndex = findConceptIndexes(tokens, ...markers).find(index =>
    spanContains(quantity, index),
  );
  const index =
    innerIndex ?? seekConcept(tokens, quantity.end, 1, markers, ['particle', 'conjunction']);
  if (index === null) return null;
  const nextIndex = skipConcepts(tokens, index + 1, 1, ['currency']);
  const prefixesNext = next?.start === nextIndex && hasConcept(tokens[index], 'minPrefix');
  if (prefixesNext || hasConcept(tokens[nextIndex], 'noun', 'measure')) return null;
  const gap = tokens.slice(quantity.start, index);
  const isInclusive = hasConcept(tokens[index], 'plus') || containsConcept(gap, 'conjunction');
  return isInclusive || containsConcept(gap, 'than')
    ? createBound(tokens, index, 1, !isInclusive)
    : null;
}

/** Attaches "under", "se upar", "lopu" and the like to their quantities. */
export function attachBounds(tokens: Tokens, quantities: readonly Quantity[]): BoundedQuantity[] {
  const result: BoundedQuantity[] = [];
  quantities.forEach((quantity, index) => {
    const findPostfix = quantity.kind === 'bhk' ? findBedroomPostfixBound : findPostfixBound;
    const bound =
      findPrefixBound(tokens, quantity, result.at(-1)?.bound?.markerIndex) ??
      findPostfix(tokens, quantity, quantities[index + 1]);
    result.push({ ...quantity, bound });
  });
  return result;
}
