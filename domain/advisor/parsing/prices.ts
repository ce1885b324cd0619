import { PROPERTY_TYPES } from '../../listing/details';
import { HUNDRED } from '../../numbers/types';
import type { BoundedQuantity } from './bounds';
import type { Concept } from './lexicon/concepts';
import { matchAreaUnit, MIN_BARE_PRICE } from './numerals';
import type { Quantity } from './quantities';
import {
  containsConcept,
  findConceptIndexes,
  hasConcept,
  isDigits,
  seekConcept,
  skipConcepts,
  spanContains,
  type Tokens,
} from './token';

const CUE_GAP: readonly Concept[] = [
  'filler',
  'particle',
  'currency',
  'month',
  'per',
  'maxPrefix',
  'maxPostfix',
  'atLeast',
];
const PRICE_CUES: readonly Concept[] = [
  'budget',
  'currency',
  'rent',
  'month',
  'increase',
  'decrease',
  'change',
  'assign',
];
const POSTAL_CODE = /^50[0-2]\d{3}$/;
const MIN_PHONE_NUMBER = 6e9;

export function hasAdjacentConcept(
  tokens: Tokens,
  { start, end }: Quantity,
  concepts: readonly Concept[],
): boolean {
  return (
    seekConcept(tokens, start - 1, -1, concepts, [...CUE_GAP, 'budget', 'rangeLink', 'pronoun']) !==
      null || seekConcept(tokens, end, 1, concepts, [...CUE_GAP, 'locativePostfix']) !== null
  );
}

/** "6000 per sq ft", "గజం 20 వేలు". */
function isUnitRate(tokens: Tokens, quantity: Quantity, previous?: Quantity): boolean {
  const perIndex = seekConcept(tokens, quantity.end, 1, ['per'], ['currency']);
  if (perIndex !== null && matchAreaUnit(tokens, perIndex + 1)) return true;
  const unitIndex = skipConcepts(tokens, quantity.start - 1, -1, ['currency', 'particle']);
  return unitIndex >= (previous?.end ?? 0) && matchAreaUnit(tokens, unitIndex) !== null;
}

/** The quantity that the "deposit", "salary" or similar word at `index` describes. */
function findExpense(
  tokens: Tokens,
  quantities: readonly BoundedQuantity[],
  index: number,
): Quantity | undefined {
  const nextIndex = skipConcepts(tokens, index + 1, 1, [...CUE_GAP, 'budget']);
  const previousIndex = skipConcepts(tokens, index - 1, -1, CUE_GAP);
  const next = quantities.find(({ start }) => index < start && start <= nextIndex);
  const previous = quantities.find(({ end }) => previousIndex < end && end <= index);
  const isNextPrice = next && previous && hasConcept(tokens[next.end], 'rent', 'budget');
  if (next && !isNextPrice) return next;
  const cueIndex =
    previous &&
    seekConcept(tokens, previous.start - 1, -1, ['budget', 'rent', 'maxPrefix'], CUE_GAP);
  return cueIndex === null ? previous : undefined;
}

/** "Ek", "oka" and "do" are more often an article or a verb than a number. */
export function isAmbiguousNumberWord(tokens: Tokens, { values, start }: Quantity): boolean {
  return !isDigits(tokens[start]) && values.every(value => value === 1 || value === 2);
}

function isBarePrice(tokens: Tokens, quantity: BoundedQuantity): boolean {
  if (hasConcept(tokens[quantity.start - 1], 'currency')) return true;
  const value = Math.max(...quantity.values);
  const isRound = value % HUNDRED === 0;
  const isYear = value > 1990 && value < 2100;
  if (value >= MIN_PHONE_NUMBER || (!isRound && (isYear || POSTAL_CODE.test(String(value)))))
    return false;
  if (value >= MIN_BARE_PRICE) return true;
  if (hasConcept(tokens[quantity.end], ...PROPERTY_TYPES, 'home', 'independent')) return false;
  if (isAmbiguousNumberWord(tokens, quantity)) return quantity.bound?.side === 'max';
  if (quantity.bound || hasAdjacentConcept(tokens, quantity, PRICE_CUES)) return true;
  const endsClause = hasConcept(tokens[quantity.end], 'boundary') || quantity.end === tokens.length;
  if (endsClause && containsConcept(tokens, 'increase', 'decrease')) return true;
  // A reply that is only a number, such as "ok 60".
  return tokens.every(
    (token, index) =>
      spanContains(quantity, index) ||
      hasConcept(
        token,
        'filler',
        'pronoun',
        'noun',
        'boundary',
        'particle',
        'question',
        'between',
        'locativePostfix',
      ),
  );
}

/** The quantities that state a budget. Those of kind `bare` may still lack their unit. */
export function selectPrices(
  tokens: Tokens,
  quantities: readonly BoundedQuantity[],
): BoundedQuantity[] {
  const expenses = findConceptIndexes(tokens, 'expense').map(index =>
    findExpense(tokens, quantities, index),
  );
  return quantities.filter(
    (quantity, index) =>
      (quantity.kind === 'price' || (quantity.kind === 'bare' && isBarePrice(tokens, quantity))) &&
      !expenses.includes(quantity) &&
      !isUnitRate(tokens, quantity, quantities[index - 1]),
  );
}

export const isMonthlyPrice = (tokens: Tokens, price: Quantity): boolean =>
  hasAdjacentConcept(tokens, price, ['month']);
