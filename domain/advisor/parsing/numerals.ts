import { findAreaUnit } from '../../area';
import { totalOf } from '../../figures';
import { MAX_BHK } from '../../listing/details';
import { matchAmount, type AmountTerm } from '../../numbers/grammar';
import { HUNDRED, LAKH, THOUSAND } from '../../numbers/types';
import { containsConcept, hasConcept, seekConcept, type Span, type Tokens } from './token';

/** One number and its unit. A `bare` number has no unit, and an `other` number is irrelevant. */
export interface Numeral extends Span {
  kind: 'bhk' | 'area' | 'price' | 'bare' | 'other';
  value: number;
  /** Square feet per unit of `value` for an area, and otherwise 1. */
  multiplier: number;
}

/** Without a price word beside it, a smaller number is more likely a year, an area or a count. */
export const MIN_BARE_PRICE = 3000;

const BEDROOM_ADJECTIVES = ['single', 'double', 'triple'] as const;
const MAX_AREA_UNIT_TOKENS = 2;

export function matchAreaUnit(
  tokens: Tokens,
  start: number,
): { multiplier: number; end: number } | null {
  for (let end = Math.min(start + MAX_AREA_UNIT_TOKENS, tokens.length); end > start; end--) {
    const words = tokens.slice(start, end);
    if (containsConcept(words, 'boundary')) continue;
    const multiplier = findAreaUnit(words.map(token => token.text).join(''));
    if (multiplier) return { multiplier, end };
  }
  return null;
}

function classifyNumeral(
  tokens: Tokens,
  { start, end }: Span,
  value: number,
  hasScale: boolean,
): Numeral {
  const numeral = { start, end, value, multiplier: 1 };
  const areaUnit = matchAreaUnit(tokens, end);
  if (areaUnit) return { ...numeral, ...areaUnit, kind: 'area' };
  if (hasScale && value >= THOUSAND) return { ...numeral, kind: 'price' };
  if (value <= MAX_BHK) {
    // The unit may follow a bound, as in "3+ BHK" and "3 or more bedrooms".
    const unitIndex = seekConcept(
      tokens,
      end,
      1,
      ['bedroom'],
      ['plus', 'conjunction', 'minPostfix', 'particle'],
    );
    if (unitIndex !== null) return { ...numeral, end: unitIndex + 1, kind: 'bhk' };
  }
  const isMeasured = hasConcept(tokens[end], 'measure');
  const isLabelled = hasConcept(tokens[start - 1], 'label');
  return {
    ...numeral,
    kind: (isMeasured || isLabelled) && value < MIN_BARE_PRICE ? 'other' : 'bare',
  };
}

/** Gives the 20 of "1 crore 20" its implied unit, and drops the 3 of "1 crore 3 BHK". */
function resolveTrailingTerm(tokens: Tokens, terms: AmountTerm[]): AmountTerm[] {
  const last = terms.at(-1);
  const previous = terms.at(-2);
  if (!last || !previous?.unit || last.unit !== null) return terms;
  const leading = terms.slice(0, -1);
  const { kind } = classifyNumeral(
    tokens,
    { start: previous.end, end: last.end },
    last.figure,
    false,
  );
  if (kind === 'area' && previous.unit <= THOUSAND && !last.hasDigits) return terms;
  if (kind !== 'bare' || last.figure < 10) return leading;
  if (previous.unit < LAKH) return terms;
  return last.figure < HUNDRED ? [...leading, { ...last, unit: previous.unit / HUNDRED }] : leading;
}

function matchBedroomAdjective(tokens: Tokens, start: number): Numeral | null {
  if (!hasConcept(tokens[start + 1], 'bedroom')) return null;
  const value = BEDROOM_ADJECTIVES.findIndex(concept => hasConcept(tokens[start], concept)) + 1;
  return value > 0 ? { kind: 'bhk', start, end: start + 2, value, multiplier: 1 } : null;
}

export function findNumerals(tokens: Tokens): Numeral[] {
  const numberTokens = tokens.map(token => token.number);
  const matchNumeral = (start: number): Numeral | null => {
    if (!numberTokens[start]) return matchBedroomAdjective(tokens, start);
    const terms = resolveTrailingTerm(tokens, matchAmount(numberTokens, start));
    const value = totalOf(terms, 3);
    const end = terms.at(-1)?.end;
    const hasScale = terms.some(term => term.unit !== null);
    return value && end ? classifyNumeral(tokens, { start, end }, value, hasScale) : null;
  };

  const numerals: Numeral[] = [];
  for (let start = 0; start < tokens.length;) {
    const numeral = matchNumeral(start);
    if (numeral) numerals.push(numeral);
    start = numeral?.end ?? start + 1;
  }
  return numerals;
}
