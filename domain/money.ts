import { readTerms, tidyQuantity, totalOf, unitTable, type Term } from './figures';

export type PriceProblem = 'priceUnreadable' | 'priceNeedsUnit';

const HUNDRED = 100;
const THOUSAND = 1_000;
const LAKH = 1_00_000;
const MILLION = 10_00_000;
const CRORE = 1_00_00_000;

const UNITS = unitTable([
  { size: HUNDRED, spellings: ['hundred', 'सौ', 'వంద', 'వందలు', 'వందల'] },
  { size: THOUSAND, spellings: ['k', 'thousand', 'thousands', 'hazar', 'hazaar', 'hajar', 'velu'] },
  { size: THOUSAND, spellings: ['हज़ार', 'వేలు', 'వేల', 'వెయ్యి', 'వేయి'] },
  { size: LAKH, spellings: ['l', 'lakh', 'lakhs', 'lac', 'lacs', 'lak', 'laks', 'lack', 'lacks'] },
  { size: LAKH, spellings: ['lkh', 'lkhs', 'laakh', 'laksha', 'lakshalu'] },
  { size: LAKH, spellings: ['लाख', 'లక్ష', 'లక్షా', 'లక్షలు', 'లక్షల'] },
  { size: MILLION, spellings: ['million', 'mn'] },
  { size: CRORE, spellings: ['cr', 'crs', 'crore', 'crores', 'karod', 'karor', 'koti', 'kotlu'] },
  { size: CRORE, spellings: ['करोड़', 'కోటి', 'కోటీ', 'కోట్లు', 'కోట్ల'] },
]);

const RUPEE_WORD = 'rupees?|rs|inr|र[ुू]प(?:ये|ए|या)|र[ुू]|రూపాయలు|రూపాయి|రూ';
// A digit must follow: the stop in "₹.5 cr" could be a decimal point or an abbreviation's.
const CURRENCY_BEFORE = new RegExp(`^(?:₹|(?:${RUPEE_WORD})\\.?:?) ?(?=\\d)`);
const CURRENCY_AFTER = new RegExp(` ?(?:(?:₹|${RUPEE_WORD})\\.?)?(?: ?/ ?[-=])?(?: ?only)?$`);
const PER_MONTH =
  /(?:(?:\/|per| a) ?(?:month|mo)|monthly|\/?p\.?m|(?:\/|प्रति)? ?(?:माह|महीना|महीने)|\/ ?నెల|నెలకు)\.?$/;

/** A bare "1.5", like the "20" of "1 crore 20", is short for a unit that we would have to guess. */
function lacksUnit({ figure, hasDecimals, unit }: Term, position: number): boolean {
  return unit === null && (hasDecimals ? figure < THOUSAND : position > 0 && figure < HUNDRED);
}

/** Reads one price, as people type it, into whole rupees above zero. */
export function readPrice(text: string): { value: number } | { problem: PriceProblem } {
  const amount = tidyQuantity(text)
    ?.replace(CURRENCY_BEFORE, '')
    .replace(PER_MONTH, '')
    .trimEnd()
    .replace(CURRENCY_AFTER, '');
  const terms = amount ? readTerms(amount, UNITS) : null;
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
