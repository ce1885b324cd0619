import type { TFunction } from 'i18next';
import type { Language } from '../../domain/language';
import type { DetailField, ListingDetails } from '../../domain/listing/details';
import { localityLabel } from '../../domain/localities/localities';
import { formatRupees } from '../../domain/money';
import { formatPin } from '../../domain/pin';
import { wordArea } from '../../domain/wording/figures';
import { wordMonth } from './dates';

type Stated = { [Field in DetailField]: NonNullable<ListingDetails[Field]> };
type Wordings = { [Field in DetailField]?: (value: Stated[Field]) => string };

/** One of a listing's details as a person reads it, or null where the seller left it out. */
export function wordDetail<Field extends DetailField>(
  t: TFunction,
  lang: Language,
  details: ListingDetails,
  field: Field,
): string | null {
  const wordings: Wordings = {
    type: type => t(`words.type.${type}`),
    mode: mode => t(`words.mode.${mode}`),
    isNewLaunch: () => t('listing.fields.isNewLaunch'),
    locality: name => localityLabel(name, lang),
    pin: formatPin,
    areaSqft: area =>
      details.type === 'plot'
        ? `${wordArea(area, lang, 'sqyd')} (${wordArea(area, lang)})`
        : wordArea(area, lang),
    price: formatRupees,
    deposit: formatRupees,
    possessionDate: date => wordMonth(date, lang),
    configurations: sizes => `${[...sizes].sort((a, b) => a - b).join(', ')} BHK`,
    furnishing: furnishing => t(`words.furnishing.${furnishing}`),
    areaBasis: basis => t(`words.areaBasis.${basis}`),
    facing: facing => t(`words.facing.${facing}`),
    floor: floor => (floor === 0 ? t('listing.groundFloor') : String(floor)),
  };
  const value = details[field];
  if (value === null || value === false) return null;
  return wordings[field]?.(value as Stated[Field]) ?? String(value);
}
