import { createHash } from 'node:crypto';
import { ValidationError } from 'yup';
import { parseArea } from '../../../domain/area';
import type { Problem } from '../../../domain/fields';
import {
  detailsSchema,
  type Furnishing,
  type ListingDetails,
  type Mode,
  type PropertyType,
} from '../../../domain/listing/details';
import { resolveLocality } from '../../../domain/localities/search';
import { parsePrice } from '../../../domain/money';
import { UNSTATED } from '../catalogue/details';
import type { LightListing } from '../plant/plantLightListings';
import { lettersOf, readTable, type Cells } from './readTable';

const MODE_WORDS: Record<Mode, string[]> = {
  sale: ['sale', 'forsale', 'sell', 'resale', 'buy'],
  rent: ['rent', 'forrent', 'rental', 'lease'],
};

// A floor of a house is one home among several in its building, as a flat is.
const FLOORS = ['independentfloor', 'builderfloor'];
const TYPE_WORDS: Record<PropertyType, string[]> = {
  apartment: ['apartment', 'flat', 'studioapartment', 'serviceapartment', 'penthouse', ...FLOORS],
  villa: ['villa'],
  house: ['house', 'independenthouse'],
  plot: ['plot', 'residentialplot', 'openplot', 'land'],
};

const FURNISHING_WORDS: Record<Furnishing, string[]> = {
  unfurnished: ['unfurnished'],
  semi: ['semi', 'semifurnished'],
  furnished: ['furnished', 'fullyfurnished'],
};

const FAULTS: Record<string, string> = {
  required: 'is missing',
  choose: 'is missing',
  notWholeNumber: 'is not a whole number',
  outOfRange: 'is out of range',
  areaRange: 'is out of range',
  priceRange: 'is out of range',
  tooLong: 'is too long',
  hasPhoneNumber: 'holds a phone number',
  hasLink: 'holds a link',
} satisfies Partial<Record<Problem, string>>;

const meaningIn =
  (words: Record<string, string[]>) =>
  (text: string): string | undefined =>
    Object.keys(words).find(meaning => words[meaning]?.includes(lettersOf(text)));

/** Throws a `ValidationError` for the first cell at fault. */
function detailsOf(cells: Cells): ListingDetails {
  const read = <Value>(
    column: keyof Cells,
    reader: (text: string) => Value,
  ): NonNullable<Value> => {
    const text = cells[column].trim();
    const value = reader(text);
    if (value) return value;
    throw new ValidationError(text ? 'is not recognised' : 'is missing', text, column);
  };
  const mode = read('mode', meaningIn(MODE_WORDS));
  const type = read('type', meaningIn(TYPE_WORDS));
  const locality = read('locality', resolveLocality).name;

  const details = detailsSchema.validateSync({
    ...UNSTATED,
    mode,
    type,
    locality,
    price: read('price', parsePrice),
    areaSqft: read('areaSqft', parseArea),
    bhk: cells.bhk.replace(/\s*bhk$|\.0+$/i, ''),
    furnishing: cells.furnishing ? read('furnishing', meaningIn(FURNISHING_WORDS)) : 'unfurnished',
    address: cells.address || locality,
    title: cells.title || locality,
    description: cells.description,
  });
  const what = details.bhk ? `${details.bhk} BHK ${type}` : 'Plot';
  return cells.title ? details : { ...details, title: `${what} for ${mode} in ${locality}` };
}

export interface TableReading {
  listings: LightListing[];
  refusals: { line: number; reason: string; value: string }[];
}

/** Ids follow from what a row says, so the same rows in any order or spelling get the same ids. */
export function readListings(
  text: string,
  onProgress?: (done: number, total: number) => void,
): TableReading {
  const rows = readTable(text);
  const reading: TableReading = { listings: [], refusals: [] };
  const timesSeen = new Map<string, number>();

  const idOf = ({ mode, locality, type, bhk, price, areaSqft }: ListingDetails): string => {
    const facts = [mode, locality, type, bhk, price, areaSqft].join();
    // Two flats of one building can agree in every column.
    const serial = (timesSeen.get(facts) ?? 0) + 1;
    timesSeen.set(facts, serial);
    return `row-${createHash('sha256').update(`${facts} ${serial}`).digest('hex').slice(0, 20)}`;
  };

  rows.forEach(({ line, cells }, index) => {
    onProgress?.(index + 1, rows.length);
    if (!cells) {
      reading.refusals.push({ line, reason: 'more cells than the header', value: '' });
      return;
    }
    try {
      const details = detailsOf(cells);
      reading.listings.push({ id: idOf(details), details });
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const reason = `${error.path} ${FAULTS[error.message] ?? error.message}`;
      reading.refusals.push({ line, reason, value: cells[error.path as keyof Cells] });
    }
  });
  return reading;
}
