import { tidyQuantity, totalOf } from './figures';
import type { AmountTerm } from './numbers/grammar';
import { parseAmount } from './numbers/parseAmount';
import { CRORE, HUNDRED, LAKH, THOUSAND } from './numbers/types';

export type PriceProblem = 'priceUnreadable' | 'priceNeedsUnit';

const RUPEE_WORD =
  'rupees?|rupa?ye|rupay|r(?:u|oo)paa?yalu|rs|inr|र[ुू]प(?:ये|ए|या)|र[ुू]|రూపాయలు|రూపాయి|రూ';
// No period may follow: in "₹.5 cr" it could be a decimal point or an abbreviation's.
const CURRENCY_BEFORE = new RegExp(`^(?:₹|(?:${RUPEE_WORD})\\.?:?)(?: ?(?=\\d)| (?!\\.))`);
const CURRENCY_AFTER = new RegExp(` ?(?:(?:₹|${RUPEE_WORD})\\.?)?(?: ?/ ?[-=])?(?: ?only)?$`);
const PER_MONTH =
  /(?:(?:\/|per| a) ?(?:month|mo)|monthly|\/?p\.?m|(?:\/|प्रति)? ?(?:माह|महीना|महीने)|\/ ?నెల|నెలకు)\.?$/;

/** A bare "1.5", like the "20" of "1 crore 20", is short for a unit that we would have to guess. */
function lacksUnit(term: AmountTerm, index: number, terms: readonly AmountTerm[]): boolean {
  if (term.unit !== null) return false;
  if (term.hasDecimals) return term.figure < THOUSAND;
  // A number in words is literal: एक लाख एक is 1,00,001.
  const previousUnit = terms[index - 1]?.unit ?? 1;
  return term.hasDigits && term.figure < HUNDRED && previousUnit > HUNDRED;
}

/** Reads one price, in digits or in words, into whole rupees above zero. */
export function readPrice(text: string): { value: number } | { problem: PriceProblem } {
  const amount = tidyQuantity(text)
    ?.replace(CURRENCY_BEFORE, '')
    .replace(PER_MONTH, '')
    .trimEnd()
    .replace(CURRENCY_AFTER, '');
  const terms = amount ? parseAmount(amount) : null;
  if (terms?.some(lacksUnit)) {
    return { problem: 'priceNeedsUnit' };
  }
  const value = terms && totalOf(terms, 0);
  return value === null ? { problem: 'priceUnreadable' } : { value };
}

export function parsePrice(text: string): number | null {
  const price = readPrice(text);
  return 'value' in price ? price.value : null;
}

/** Indian grouping, to two decimals at most. Hermes cannot be relied on for en-IN. */
export function groupDigits(amount: number): string {
  return String(Number(amount.toFixed(2))).replace(/\d+/, whole =>
    whole.replace(/\B(?=(?:\d\d)*\d{3}$)/g, ','),
  );
}

export function formatRupees(rupees: number): string {
  return `₹${groupDigits(rupees)}`;
}

function roundedIn(unit: number, rupees: number): number {
  return Math.round(rupees / (unit / 100)) / 100;
}

export function inLakhsAndCrores(rupees: number): {
  figure: string;
  unit: 'crore' | 'lakh' | null;
} {
  if (rupees < LAKH) {
    return { figure: groupDigits(rupees), unit: null };
  }
  const lakhs = roundedIn(LAKH, rupees);
  return lakhs < CRORE / LAKH
    ? { figure: groupDigits(lakhs), unit: 'lakh' }
    : { figure: groupDigits(roundedIn(CRORE, rupees)), unit: 'crore' };
}

export function pricePerSqft(price: number, areaSqft: number): number {
  return Math.round(price / areaSqft);
}
