import { MAX_PRICE, type Mode } from '../../listing/details';
import { CRORE, LAKH, THOUSAND } from '../../numbers/types';
import { getValues, isReplacement } from './entities';
import type { ParsedTurn } from './parseTurn';
import { hasAdjacentConcept } from './prices';
import type { Quantity } from './quantities';
import { hasConcept, type Tokens } from './token';

export interface Interval {
  min: number | null;
  max: number | null;
}

export const UNBOUNDED: Interval = { min: null, max: null };

const SCALES = [THOUSAND, LAKH, CRORE];
/** No home sells for under 10 lakh, so a smaller bare figure is in crores. */
const MIN_LAKH_FIGURE = 10;

/** Applies `values` to `previous`. A lone value is on `side`; a contradicted bound is dropped. */
export function updateInterval(
  previous: Interval,
  values: readonly number[],
  side: keyof Interval,
): Interval {
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (values.length > 1) return { min, max };
  return side === 'min'
    ? { min, max: previous.max !== null && previous.max > min ? previous.max : null }
    : { min: previous.min !== null && previous.min < max ? previous.min : null, max };
}

/** Scales a unitless `figure` closest to `reference`: after 90 lakh, 95 is lakhs and 1.2 crores. */
function inferRupees(figure: number, reference: number | null, mode: Mode | null): number | null {
  if (figure >= THOUSAND) return figure;
  if (reference !== null) {
    const getDistance = (rupees: number): number => Math.abs(Math.log(rupees / reference));
    return SCALES.map(scale => figure * scale).reduce((a, b) =>
      getDistance(b) < getDistance(a) ? b : a,
    );
  }
  if (mode === 'rent') return figure * THOUSAND;
  if (mode === 'sale') return figure * (figure < MIN_LAKH_FIGURE ? CRORE : LAKH);
  return null;
}

/** The values of `price` in rupees. Empty if the unit is unknown or a value is out of range. */
function convertToRupees(
  { values }: Quantity,
  reference: number | null,
  mode: Mode | null,
): number[] {
  const first = values[0] ?? 0;
  const upper = inferRupees(values.at(-1) ?? 0, first >= THOUSAND ? first : reference, mode);
  if (upper === null) return [];
  // A lower end takes the largest unit that keeps the order: "80 to 1.2 crore" starts at 80 lakh.
  const lower =
    first >= THOUSAND
      ? first
      : Math.max(first, ...SCALES.map(scale => first * scale).filter(rupees => rupees <= upper));
  const amounts = (values.length > 1 ? [lower, upper] : [upper]).map(Math.round);
  return amounts.every(rupees => rupees > 0 && rupees <= MAX_PRICE) ? amounts : [];
}

/** The new maximum for "10 lakh more" or "reduce by 5k"; null if `amount` is not a difference. */
function applyDifference(
  tokens: Tokens,
  price: Quantity,
  amount: number,
  max: number,
): number | null {
  if (hasConcept(tokens[price.start - 1], 'rangeLink', 'maxPrefix', 'minPrefix')) return null;
  if (amount < max && hasAdjacentConcept(tokens, price, ['increase'])) return max + amount;
  return amount < max / 2 && hasAdjacentConcept(tokens, price, ['decrease']) ? max - amount : null;
}

export function mergeBudget(
  previous: Interval,
  { tokens, requested }: ParsedTurn,
  mode: Mode | null,
): Interval {
  return getValues(requested, 'price').reduce((budget, price) => {
    const amounts = convertToRupees(price, budget.max ?? budget.min, mode);
    const amount = amounts.at(-1);
    if (amount === undefined) return budget;
    if (isReplacement(tokens, price)) return updateInterval(budget, [amount], 'max');
    const adjustedMax = budget.max && applyDifference(tokens, price, amount, budget.max);
    if (adjustedMax) return updateInterval(budget, [Math.min(adjustedMax, MAX_PRICE)], 'max');
    return updateInterval(budget, amounts, price.bound?.side ?? 'max');
  }, previous);
}
