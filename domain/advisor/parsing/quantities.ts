import { MAX_BHK } from '../../listing/details';
import { findNumerals, type Numeral } from './numerals';
import { clauseContains, hasConcept, type Span, type Tokens } from './token';

/** One numeral, or several that share a unit: "2 or 3 BHK", "25-35k". */
export interface Quantity extends Span, Pick<Numeral, 'kind' | 'multiplier'> {
  values: number[];
  /** Whether the last two values are joined by "to" rather than "or". */
  isRange: boolean;
}

type Link = 'range' | 'list' | 'adjacent';

function findLink(tokens: Tokens, left: Span, right: Span): Link | null {
  const gap = tokens
    .slice(left.end, right.start)
    .filter(token => !hasConcept(token, 'currency', 'month'));
  if (gap.length > 1) return null;
  if (hasConcept(gap[0], 'rangeLink')) return 'range';
  if (hasConcept(gap[0], 'conjunction')) return 'list';
  return gap.length === 0 || hasConcept(gap[0], 'comma') ? 'adjacent' : null;
}

function canJoin(tokens: Tokens, left: Quantity, right: Numeral, link: Link): boolean {
  const leftValue = left.values.at(-1) ?? 0;
  const isBetween = clauseContains(tokens, right.start, 'between');
  if (left.kind === 'bare') {
    if (right.kind === 'bhk' && leftValue > MAX_BHK) return false;
    if (link !== 'adjacent') return true;
    // Juxtaposed numbers are one estimate when they are close: "do teen BHK", "40 50 lakh".
    const rightFigure = tokens[right.start]?.number?.value ?? 0;
    const isSameNotation = tokens[left.start]?.languages[0] === tokens[right.start]?.languages[0];
    return isSameNotation && leftValue < rightFigure && rightFigure <= 2 * leftValue;
  }
  if (left.kind === 'price' && right.kind === 'bare')
    return link === 'range' || (link === 'list' && isBetween);
  return left.kind === right.kind && (link === 'range' || isBetween);
}

export function findQuantities(tokens: Tokens): Quantity[] {
  const quantities: Quantity[] = [];
  for (const numeral of findNumerals(tokens)) {
    const { value, kind, multiplier, start, end } = numeral;
    const last = quantities.at(-1);
    const link = last && findLink(tokens, last, numeral);
    if (last && link && canJoin(tokens, last, numeral, link)) {
      const values = [...last.values, value];
      quantities.splice(-1, 1, {
        kind,
        multiplier,
        start: last.start,
        end,
        values,
        isRange: link === 'range',
      });
    } else {
      quantities.push({ kind, multiplier, start, end, values: [value], isRange: false });
    }
  }
  return quantities;
}
