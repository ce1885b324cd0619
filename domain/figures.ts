import { toAsciiDigits } from './digits';

/** One figure and the size of the unit written after it, or null where none was written. */
export type Term = { figure: number; hasDecimals: boolean; unit: number | null };

export type UnitTable = ReadonlyMap<string, number>;

const MAX_LENGTH = 100;
export const DIGIT_RUN = /(\d(?:[\d,. ]*\d)?)/;
// Ungrouped, or grouped throughout in the Indian or the Western way.
const WELL_GROUPED = /^(?:\d+|[1-9]\d?(?:,\d\d)+,\d{3}|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d+)?$/;
const JOINER = /(?:,| and| और| మరియు) $/;

/** Lower case, ASCII digits and single spaces; null for text that cannot be one quantity. */
export function tidyQuantity(text: string): string | null {
  if (text.length > MAX_LENGTH) {
    return null;
  }
  const flat = text.replace(/²/g, '^2');
  // Raised digits and fractions would be folded into the figure before them: 10³ into 103.
  if (/\p{No}/u.test(flat)) {
    return null;
  }
  return toAsciiDigits(flat)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^\.(?=\d)/, '0.');
}

/** Drops what varies between typists: spaces, stops, inner hyphens, the nukta and joiners. */
function spellingKey(word: string): string {
  return word.replace(/([a-z])-(?=[a-z])/g, '$1').replace(/[ .]|\u093c|\u200c|\u200d/g, '');
}

export function unitTable(
  units: readonly { size: number; spellings: readonly string[] }[],
): UnitTable {
  return new Map(
    units.flatMap(({ size, spellings }) => spellings.map(word => [spellingKey(word), size])),
  );
}

export function findUnit(word: string, units: UnitTable): number | undefined {
  return units.get(spellingKey(word));
}

/** The value of `digits`, grouped by commas or spaces; null if the grouping is malformed. */
export function parseDigits(digits: string): number | null {
  const grouped = digits.replace(digits.includes(',') ? / ?, ?/g : / /g, ',');
  return WELL_GROUPED.test(grouped) ? Number(grouped.replace(/,/g, '')) : null;
}

function readTerm(digits: string, word: string, units: UnitTable): Term | null {
  const figure = parseDigits(digits);
  const unitName = word.replace(JOINER, '');
  const unit = spellingKey(unitName) === '' ? null : findUnit(unitName, units);
  // The period in "1 acre .5 gunta" could end the unit or start the next figure.
  if (unit === undefined || word.endsWith(' .') || figure === null) {
    return null;
  }
  return { figure, hasDecimals: digits.includes('.'), unit };
}

function sizeOf({ figure, unit }: Term): number {
  return figure * (unit ?? 1);
}

/** True of "1 crore" and "20 lakh"; false of two separate amounts, such as the ends of a range. */
export function isContinuation(previous: Term, next: Term): boolean {
  const room = previous.unit ?? 1;
  return !previous.hasDecimals && (next.unit ?? 1) < room && sizeOf(next) < room;
}

/** Splits tidied text such as "1 crore 20 lakh" into terms; null unless all of it is one amount. */
export function readTerms(tidied: string, units: UnitTable): Term[] | null {
  const [lead, ...parts] = tidied.split(DIGIT_RUN);
  if (lead !== '' || parts.length === 0) {
    return null;
  }
  const terms: Term[] = [];
  for (let at = 0; at < parts.length; at += 2) {
    const [digits = '', word = ''] = parts.slice(at);
    const term = readTerm(digits, word, units);
    const previous = terms.at(-1);
    if (!term || (previous && !isContinuation(previous, term))) {
      return null;
    }
    terms.push(term);
  }
  return terms;
}

/** The rounded sum; null when it is zero or too large to hold exactly. */
export function totalOf(terms: readonly Term[], decimals: number): number | null {
  const scale = 10 ** decimals;
  const scaled = Math.round(terms.reduce((sum, term) => sum + sizeOf(term), 0) * scale);
  return scaled > 0 && Number.isSafeInteger(scaled) ? scaled / scale : null;
}
