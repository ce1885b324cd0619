import { parseArea } from '../../domain/area';
import type { Language } from '../../domain/language';
import { formatRupees, parsePrice } from '../../domain/money';
import { wordArea, wordRate, wordRupees } from '../../domain/wording/figures';
import type { ListingFormValues } from '../services/listingForm';

/* Each says back what a typed figure was read as, or gives undefined while it cannot be read. */

export function echoRupees(typed: string, lang: Language): string | undefined {
  const rupees = parsePrice(typed);
  if (!rupees) return undefined;
  return [...new Set([formatRupees(rupees), wordRupees(rupees, lang)])].join(' · ');
}

export function echoArea(typed: string, lang: Language): string | undefined {
  const area = parseArea(typed);
  return area ? `${wordArea(area, lang)} · ${wordArea(area, lang, 'sqyd')}` : undefined;
}

export function echoPrice(typed: ListingFormValues['details'], lang: Language): string | undefined {
  const price = parsePrice(typed.price);
  const areaSqft = parseArea(typed.areaSqft);
  const rupees = echoRupees(typed.price, lang);
  if (!price || !areaSqft || !typed.mode) return rupees;
  return `${rupees} · ${wordRate({ price, areaSqft, mode: typed.mode }, lang)}`;
}
