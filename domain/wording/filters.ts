import { inEveryLanguage, type Language } from '../language';
import { localityLabel } from '../localities/localities';
import { TOP_BHK_BAND, type SearchFilters } from '../search/filters';
import { wordRupees } from './figures';
import { VOCABULARY } from './vocabulary';

export const wordBand = (band: number): string => (band === TOP_BHK_BAND ? `${band}+` : `${band}`);

export const wordBhk = (bands: readonly number[]): string =>
  `${[...bands].sort().map(wordBand).join(', ')} BHK`;

export function wordBudget(
  { minPrice, maxPrice }: Pick<SearchFilters, 'minPrice' | 'maxPrice'>,
  lang: Language,
): string | null {
  const [min, max] = [minPrice, maxPrice].map(price => price && wordRupees(price, lang));
  if (min && max) return `${min} – ${max}`;
  if (!min && !max) return null;
  return inEveryLanguage({
    en: { min: `From ${min}`, max: `Up to ${max}` },
    hi: { min: `कम से कम ${min}`, max: `${max} तक` },
    te: { min: `కనీసం ${min}`, max: `గరిష్ఠం ${max}` },
  })[lang][min ? 'min' : 'max'];
}

/** "For sale · 2, 3 BHK · Apartment · Kondapur · Up to ₹50 lakh" */
export function wordFilters(filters: SearchFilters, lang: Language): string {
  const words = VOCABULARY[lang];
  return [
    filters.launchesOnly ? words.launches : words.mode[filters.mode],
    filters.bhk.length > 0 && wordBhk(filters.bhk),
    filters.types.map(type => words.type[type]).join(', '),
    filters.localities.map(name => localityLabel(name, lang)).join(', '),
    wordBudget(filters, lang),
  ]
    .filter(Boolean)
    .join(' · ');
}
