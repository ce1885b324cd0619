import { isContinuation, type Term } from '../figures';
import { HUNDRED, type NumberToken } from './types';

/** Null stands for a word that is not part of any number. */
type Tokens = readonly (NumberToken | null)[];

interface Match {
  value: number;
  /** The index after the last token consumed. */
  end: number;
}

export interface AmountTerm extends Term {
  hasDigits: boolean;
  /** The index after the last token consumed. */
  end: number;
}

function matchToken(tokens: Tokens, index: number, ...kinds: NumberToken['kind'][]): Match | null {
  const token = tokens[index];
  return token && kinds.includes(token.kind) ? { value: token.value, end: index + 1 } : null;
}

function skipToken(tokens: Tokens, index: number, kind: NumberToken['kind']): number {
  return tokens[index]?.kind === kind ? index + 1 : index;
}

export const isScale = (token?: NumberToken | null): boolean =>
  token?.kind === 'scale' || token?.kind === 'singularScale';

const matchScale = (tokens: Tokens, index: number): Match | null =>
  matchToken(tokens, index, 'scale', 'singularScale');

/** "75", "पचहत्तर", "seventy five". */
function matchInteger(tokens: Tokens, start: number): Match | null {
  const first = matchToken(tokens, start, 'cardinal');
  if (!first) return matchToken(tokens, start, 'integer');
  const ones = matchToken(tokens, first.end, 'cardinal');
  const isTens = first.value >= 20 && first.value % 10 === 0;
  return isTens && ones && ones.value < 10 ? { ...ones, value: first.value + ones.value } : first;
}

/** "point two five", "point twenty five". */
function matchDecimalPart(tokens: Tokens, start: number): Match | null {
  if (!matchToken(tokens, start, 'decimalPoint')) return null;
  let digits = '';
  let end = start + 1;
  for (let next = matchInteger(tokens, end); next; next = matchInteger(tokens, end)) {
    digits += next.value;
    end = next.end;
  }
  return digits ? { value: Number(`0.${digits}`), end } : null;
}

/** "and a half", "-న్నర". */
function matchAddedFraction(tokens: Tokens, start: number): Match | null {
  if (!matchToken(tokens, start, 'conjunction')) return matchToken(tokens, start, 'suffixFraction');
  const fraction = matchToken(tokens, skipToken(tokens, start + 1, 'article'), 'fraction');
  return fraction && fraction.value < 1 ? fraction : null;
}

/** A number without a scale: "1.4", "one and a half", "पौने तीन", "half a". */
function matchCoefficient(tokens: Tokens, start: number): Match | null {
  const prefix = matchToken(tokens, start, 'prefixFraction');
  if (prefix) {
    const base = matchInteger(tokens, prefix.end) ?? { value: 1, end: prefix.end };
    return { ...base, value: base.value + prefix.value };
  }
  const integer = matchInteger(tokens, start);
  if (integer) {
    const part = matchDecimalPart(tokens, integer.end) ?? matchAddedFraction(tokens, integer.end);
    return part ? { ...part, value: integer.value + part.value } : integer;
  }
  const fraction = matchToken(tokens, start, 'fraction');
  if (fraction) return { ...fraction, end: skipToken(tokens, fraction.end, 'article') };
  if (matchToken(tokens, start, 'singularScale')) return { value: 1, end: start };
  if (matchToken(tokens, start, 'article') && matchScale(tokens, start + 1)) {
    return { value: 1, end: start + 1 };
  }
  return matchToken(tokens, start, 'decimal');
}

/** Extends `coefficient` over "hundred and two" where a larger scale follows. */
function extendOverHundreds(tokens: Tokens, coefficient: Match): Match {
  const scale = matchScale(tokens, coefficient.end);
  if (scale?.value !== HUNDRED) return coefficient;
  const remainder = matchInteger(tokens, skipToken(tokens, scale.end, 'conjunction'));
  const { value, end } = remainder ?? { value: 0, end: scale.end };
  const hasLargerScale = (matchScale(tokens, end)?.value ?? 0) > HUNDRED;
  return hasLargerScale && value < HUNDRED
    ? { value: coefficient.value * HUNDRED + value, end }
    : coefficient;
}

function matchTerm(tokens: Tokens, start: number): AmountTerm | null {
  const leading = matchCoefficient(tokens, start);
  if (!leading) return null;
  const coefficient = extendOverHundreds(tokens, leading);
  const scale = matchScale(tokens, coefficient.end);
  const fraction = scale && matchAddedFraction(tokens, scale.end);
  const figure = coefficient.value + (fraction?.value ?? 0);
  return {
    figure,
    unit: scale?.value ?? null,
    hasDecimals: tokens[start]?.kind === 'decimal' || !Number.isInteger(figure),
    hasDigits: matchToken(tokens, start, 'integer', 'decimal') !== null,
    end: (fraction ?? scale ?? coefficient).end,
  };
}

/** The terms of the longest single amount at `start`, such as "1 crore" and "20 lakh". */
export function matchAmount(tokens: Tokens, start: number): AmountTerm[] {
  const terms: AmountTerm[] = [];
  let term = matchTerm(tokens, start);
  while (term) {
    terms.push(term);
    const next = matchTerm(tokens, skipToken(tokens, term.end, 'conjunction'));
    term = next && isContinuation(term, next) ? next : null;
  }
  return terms;
}
