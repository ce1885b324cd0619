import { SQFT_PER_SQYD } from '../area';
import type { Language } from '../language';
import type { ListingDetails, Mode } from '../listing/details';
import { localityLabel } from '../localities/localities';
import { formatRupees, groupDigits, inLakhsAndCrores, pricePerSqft } from '../money';
import { VOCABULARY } from './vocabulary';

type AreaUnit = 'sqft' | 'sqyd';
type Priced = Pick<ListingDetails, 'price' | 'mode'>;

const inUnit = (areaSqft: number, unit: AreaUnit): number =>
  unit === 'sqyd' ? areaSqft / SQFT_PER_SQYD : areaSqft;

const perMonth = (mode: Mode, lang: Language): string =>
  mode === 'rent' ? `/${VOCABULARY[lang].unit.month}` : '';

/** "₹60 lakh" */
export function wordRupees(rupees: number, lang: Language): string {
  const { figure, unit } = inLakhsAndCrores(rupees);
  if (!unit) return `₹${figure}`;
  const singular = unit === 'lakh' ? 'oneLakh' : 'oneCrore';
  return `₹${figure} ${VOCABULARY[lang].unit[figure === '1' ? singular : unit]}`;
}

/** "₹60 lakh" or "₹25,000/month" */
export const wordPrice = ({ price, mode }: Priced, lang: Language): string =>
  wordRupees(price, lang) + perMonth(mode, lang);

/** "₹5,000/sq ft". Land let for less than a rupee reads "<₹1", never "₹0". */
export function wordRate(
  { price, mode, areaSqft }: Priced & Pick<ListingDetails, 'areaSqft'>,
  lang: Language,
  unit: AreaUnit = 'sqft',
): string {
  const rate = pricePerSqft(price, inUnit(areaSqft, unit));
  const amount = rate > 0 ? formatRupees(rate) : `<${formatRupees(1)}`;
  return `${amount}/${VOCABULARY[lang].unit[unit]}${perMonth(mode, lang)}`;
}

/** "1,200 sq ft" */
export const wordArea = (areaSqft: number, lang: Language, unit: AreaUnit = 'sqft'): string =>
  `${groupDigits(Math.round(inUnit(areaSqft, unit)))} ${VOCABULARY[lang].unit[unit]}`;

/** "2 BHK Apartment" or "Plot" */
export function wordKind(
  { type, bhk }: Pick<ListingDetails, 'type' | 'bhk'>,
  lang: Language,
): string {
  const name = VOCABULARY[lang].type[type];
  return bhk ? `${bhk} BHK ${name}` : name;
}

/** "2 BHK Apartment · Kondapur" */
export const wordSummary = (
  details: Pick<ListingDetails, 'type' | 'bhk' | 'locality'>,
  lang: Language,
): string => `${wordKind(details, lang)} · ${localityLabel(details.locality, lang)}`;

export const wordKm = (km: number, lang: Language): string =>
  `${Number(Math.max(km, 0.1).toFixed(km < 10 ? 1 : 0))} ${VOCABULARY[lang].unit.km}`;

/** "₹5,200 – ₹6,100/sq ft" */
export const formatRateRange = (
  { low, high }: { low: number; high: number },
  mode: Mode,
  lang: Language,
): string =>
  `${low < 0.5 ? `<${formatRupees(1)}` : formatRupees(Math.round(low))} – ${wordRate({ price: high, areaSqft: 1, mode }, lang)}`;
