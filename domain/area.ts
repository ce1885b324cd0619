import { findUnit, readTerms, tidyQuantity, totalOf, unitTable } from './figures';

export type AreaProblem = 'areaUnreadable' | 'areaRegionalUnit';

export const SQFT_PER_SQYD = 9;
const SQFT_PER_SQM = 10.7639;
const SQFT_PER_CENT = 435.6;
const SQFT_PER_GUNTA = 1_089;
const SQFT_PER_ACRE = 43_560;

const SQUARE = ['s', 'sq', 'sqr', 'square', 'वर्ग', 'स्क्वायर', 'स्क्वेयर', 'చ', 'చదరపు', 'స్క్వేర్'];
const FEET = [
  'ft',
  'fts',
  'feet',
  'feets',
  'foot',
  'फ़ुट',
  'फ़ीट',
  'ఫీట్',
  'అడుగు',
  'అడుగులు',
  'అడుగుల',
];
const YARDS = ['yd', 'yds', 'yrd', 'yrds', 'yard', 'yards', 'यार्ड', 'యార్డ్', 'యార్డ్స్', 'యార్డులు'];
const GAJ = [
  'gaj',
  'gaz',
  'gajam',
  'gajalu',
  'gajaalu',
  'gajala',
  'gajaala',
  'गज',
  'గజం',
  'గజము',
  'గజాలు',
  'గజాల',
  'గజములు',
];
const METRES = [
  'm',
  'mt',
  'mts',
  'mtr',
  'mtrs',
  'meter',
  'meters',
  'metre',
  'metres',
  'मी',
  'मीटर',
  'మీ',
  'మీటర్',
  'మీటరు',
  'మీటర్లు',
  'మీటర్ల',
];

function squared(...lengths: string[]): string[] {
  return SQUARE.flatMap(square => lengths.map(length => `${square} ${length}`));
}

const UNITS = unitTable([
  { size: 1, spellings: [...FEET, ...squared(...FEET, 'f', 'అ')] },
  { size: SQFT_PER_SQYD, spellings: [...YARDS, ...GAJ, ...squared(...YARDS, ...GAJ, 'y', 'గ')] },
  { size: SQFT_PER_SQM, spellings: squared(...METRES) },
  { size: SQFT_PER_CENT, spellings: ['cent', 'cents', 'sentlu'] },
  { size: SQFT_PER_CENT, spellings: ['सेंट', 'సెంట్', 'సెంటు', 'సెంట్లు', 'సెంట్ల'] },
  { size: SQFT_PER_GUNTA, spellings: ['gunta', 'guntas', 'guntha', 'gunthas', 'guntalu', 'gts'] },
  { size: SQFT_PER_GUNTA, spellings: ['गुंटा', 'गुंठा', 'गुंठे', 'గుంట', 'గుంటలు', 'గుంటల'] },
  { size: SQFT_PER_ACRE, spellings: ['ac', 'acre', 'acres', 'ekad', 'ekaram', 'ekaralu'] },
  { size: SQFT_PER_ACRE, spellings: ['एकड़', 'ఎకరం', 'ఎకరము', 'ఎకరా', 'ఎకరాలు', 'ఎకరాల'] },
]);

/** Square feet per unit, or undefined if `name` is not an area unit. */
export const findAreaUnit = (name: string): number | undefined => findUnit(name, UNITS);

// Their size differs from district to district, so any conversion could be wrong.
const REGIONAL_UNIT = /\d ?(?:ankan|b(?:i|ee)gh|अंकण|ब[िी]घ|అంకణ|బ[ిీ][ఘగ])/;
const POWER_OF_TWO = /(ft|yd|m)\^?2$/;

/** Reads one area, as people type it, into square feet. A bare number is square feet already. */
export function readArea(text: string): { value: number } | { problem: AreaProblem } {
  const extent = tidyQuantity(text)?.replace(POWER_OF_TWO, 'sq $1');
  if (extent && REGIONAL_UNIT.test(extent)) {
    return { problem: 'areaRegionalUnit' };
  }
  const terms = extent ? readTerms(extent, UNITS) : null;
  const value = terms && totalOf(terms, 2);
  // The 10 of "1 acre 10" could be guntas or cents.
  const endsBare = terms?.slice(1).some(term => term.unit === null);
  return value === null || endsBare ? { problem: 'areaUnreadable' } : { value };
}

export function parseArea(text: string): number | null {
  const area = readArea(text);
  return 'value' in area ? area.value : null;
}
