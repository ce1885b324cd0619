import { SQFT_PER_SQYD } from '../../../domain/area';
import type { Point } from '../../../domain/geo';
import { FACINGS, FURNISHINGS, type ListingDetails } from '../../../domain/listing/details';
import { localityByName } from '../../../domain/localities/localities';
import type { Chance } from '../pictures/chance';
import { MARKETS, type Market } from './markets';
import { sampleReraId } from './people';
import { inventWording, type Facts } from './wording';

/** Everything that some listing may leave unsaid. */
export const UNSTATED = {
  isNewLaunch: false,
  pin: null,
  bhk: null,
  reraId: null,
  builderName: null,
  possessionDate: null,
  configurations: null,
  deposit: null,
  furnishing: null,
  areaBasis: null,
  floor: null,
  ageYears: null,
  parking: null,
  facing: null,
  description: '',
} satisfies Partial<ListingDetails>;

const HOMES = {
  apartment: { bhks: [1, 2, 2, 2, 2, 3, 3, 3, 3, 4], sqftPerBedroom: [510, 660] },
  villa: { bhks: [3, 4, 4, 5], sqftPerBedroom: [750, 950] },
  house: { bhks: [2, 2, 3, 4, 6], sqftPerBedroom: [520, 640] },
} as const;
const PLOT_SQYDS = [150, 167, 200, 240, 267, 300, 400];
/** About 300 m. */
const PIN_SPREAD_DEGREES = 0.003;

const roundTo = (step: number, value: number): number => Math.round(value / step) * step;

function pinNear(locality: string, chance: Chance): Point | null {
  const centre = localityByName(locality);
  const near = (degrees: number): number =>
    Number((degrees + chance.between(-1, 1) * PIN_SPREAD_DEGREES).toFixed(5));
  return centre ? { lat: near(centre.lat), lng: near(centre.lng) } : null;
}

function sizeIn({ type }: Market, chance: Chance): Pick<Facts, 'bhk' | 'areaSqft'> {
  if (type === 'plot') return { bhk: null, areaSqft: chance.pick(PLOT_SQYDS) * SQFT_PER_SQYD };
  const bhk = chance.pick(HOMES[type].bhks);
  const [least, most] = HOMES[type].sqftPerBedroom;
  return { bhk, areaSqft: roundTo(5, bhk * chance.between(least, most)) };
}

/** A believable property in this market. Naming a builder makes it a new launch. */
export function inventDetails(
  market: Market,
  given: Partial<ListingDetails>,
  chance: Chance,
): ListingDetails {
  const { type, locality } = market;
  const often = <Value>(value: Value): Value | null => (chance.sometimes(0.8) ? value : null);
  const { bhk, areaSqft } = sizeIn(market, chance);
  const worth = areaSqft * chance.between(0.88, 1.12);
  const isRental = given.mode === 'rent';
  const facts: Facts = {
    ...UNSTATED,
    type,
    locality,
    bhk,
    areaSqft,
    mode: isRental ? 'rent' : 'sale',
    price: isRental
      ? roundTo(500, worth * market.rentRate)
      : roundTo(1_00_000, worth * market.saleRate),
    pin: chance.sometimes(0.4) ? pinNear(locality, chance) : null,
    facing: often(chance.pick(['east', 'east', 'west', 'north', ...FACINGS] as const)),
  };

  if (bhk) {
    facts.areaBasis = often(type === 'apartment' ? 'superBuiltUp' : 'builtUp');
    facts.parking = often(bhk > 2 ? 2 : 1);
  }
  if (isRental) {
    facts.deposit = facts.price * chance.integer(2, 3);
    facts.furnishing = bhk ? chance.pick(FURNISHINGS) : null;
  }
  if (given.builderName) {
    const year = new Date().getFullYear() + chance.integer(1, 3);
    facts.isNewLaunch = true;
    facts.possessionDate = `${year}-${chance.pick(['03-31', '06-30', '09-30', '12-31'])}`;
    facts.configurations = bhk ? [bhk, bhk + 1] : null;
  } else if (bhk) {
    facts.ageYears = often(chance.integer(1, 12));
    facts.floor = type === 'apartment' ? chance.integer(1, chance.pick([4, 18])) : null;
  }
  // Single houses and buildings older than the Act have no registration.
  if (!isRental && type !== 'house' && (facts.ageYears ?? 0) < 8) {
    facts.reraId = sampleReraId('project', chance.integer(1, 99_999));
  }

  const wording = inventWording({ ...facts, ...given }, market.landmark, chance);
  return { ...facts, ...wording, ...given };
}

/** Invents whatever is not given, from the market that is most like it. */
export function inventDetailsLike(given: Partial<ListingDetails>, chance: Chance): ListingDetails {
  const markets = MARKETS.filter(({ type }) => type === (given.type ?? 'apartment'));
  const market =
    markets.find(({ locality }) => locality === given.locality) ?? chance.pick(markets);
  return inventDetails(market, given, chance);
}
