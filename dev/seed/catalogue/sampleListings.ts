import type { PropertyType } from '../../../domain/listing/details';
import { DAY, HOUR, type Millis } from '../../../domain/time';
import { SAMPLE_ACCOUNTS, type SampleAccount } from '../accounts';
import { createChance, type Chance } from '../pictures/chance';
import type { ListingPlan } from '../plant/listingPlan';
import { inventDetails } from './details';
import { createGallery } from './gallery';
import { MARKETS, type Market } from './markets';
import { OTHER_BUILDERS, OTHER_SELLERS } from './people';
import type { Facts } from './wording';

export const SAMPLE_PERIOD = 28 * DAY;

const { owner, agent, builder } = SAMPLE_ACCOUNTS;

interface Offer extends Pick<Partial<ListingPlan>, 'status' | 'review' | 'withdrawReason'> {
  market: Market;
  seller: SampleAccount;
  facts?: Partial<Facts>;
  /** Milliseconds since it reached its status. Random by default. */
  age?: number;
}

function marketOf(locality: string, type: PropertyType = 'apartment'): Market {
  const market = MARKETS.find(each => each.locality === locality && each.type === type);
  if (!market) throw new Error(`No sample market for a ${type} in ${locality}.`);
  return market;
}

const RENT = { mode: 'rent' } as const;

function marketOffers(): Offer[] {
  const chance = createChance('sellers');
  const marketsWith = (deal: keyof Market['counts']): Market[] =>
    MARKETS.flatMap(market => Array<Market>(market.counts[deal]).fill(market));
  const sellerAt = (index: number): SampleAccount =>
    index % 3 === 0 ? agent : chance.pick(OTHER_SELLERS);

  return [
    ...marketsWith('resale').map((market, index) => ({ market, seller: sellerAt(index) })),
    ...marketsWith('rent').map((market, index) => ({
      market,
      seller: sellerAt(index),
      facts: RENT,
    })),
    ...marketsWith('launch').map((market, index) => ({
      market,
      seller: OTHER_BUILDERS[index % (OTHER_BUILDERS.length + 1)] ?? builder,
    })),
  ];
}

/** Small, older flats: what ₹50 lakh buys near the offices. */
const budgetFlat = (locality: string, areaSqft: number, price: number, seller = agent): Offer => ({
  market: marketOf(locality),
  seller,
  facts: { bhk: 2, areaSqft, price, ageYears: 16, floor: 2, parking: 1, reraId: null },
});

const BUDGET_FLATS = [
  budgetFlat('Gachibowli', 680, 49_00_000, owner),
  budgetFlat('Gachibowli', 650, 47_50_000),
  budgetFlat('Kondapur', 720, 48_50_000),
  budgetFlat('Manikonda', 850, 46_00_000),
];

/** The newest live listings. Their markets have enough comparables for "Is the price fair?". */
const NEWEST_OFFERS: Offer[] = [
  {
    seller: agent,
    market: marketOf('Kondapur'),
    age: 50 * HOUR,
    facts: { bhk: 3, areaSqft: 1650, price: 1_53_00_000 },
  },
  { seller: owner, market: marketOf('Gachibowli'), age: 55 * HOUR },
];

/** Only pending listings can be newer than `NEWEST_OFFERS`. */
const generateAge = (status: ListingPlan['status'], chance: Chance): number =>
  status === 'pending' ? chance.integer(HOUR, 2 * DAY) : chance.integer(3 * DAY, SAMPLE_PERIOD);

const SAMPLE_SELLERS_OFFERS: Offer[] = [
  { seller: owner, market: marketOf('Alwal', 'house'), facts: RENT },
  { seller: owner, market: marketOf('Miyapur'), status: 'draft', facts: RENT },
  { seller: owner, market: marketOf('Kondapur'), status: 'pending' },
  {
    seller: owner,
    market: marketOf('Medchal', 'plot'),
    status: 'rejected',
    review: { waterBodyStatus: 'restricted', note: "The plot's eastern edge is in the buffer." },
  },
  { seller: owner, market: marketOf('Uppal'), status: 'withdrawn', withdrawReason: 'sold' },

  { seller: agent, market: marketOf('Narsingi'), status: 'draft' },
  { seller: agent, market: marketOf('Mokila', 'villa'), status: 'pending' },
  { seller: agent, market: marketOf('Madhapur'), status: 'pending', facts: RENT },
  {
    seller: agent,
    market: marketOf('Sainikpuri', 'house'),
    status: 'rejected',
    review: { ownershipStatus: 'fail', note: 'The deed names a second owner. Add their consent.' },
  },
  {
    seller: agent,
    market: marketOf('Kukatpally'),
    status: 'withdrawn',
    withdrawReason: 'let',
    facts: RENT,
  },

  { seller: builder, market: marketOf('Kompally', 'villa'), status: 'draft' },
  { seller: builder, market: marketOf('Tellapur'), status: 'pending' },
  {
    seller: builder,
    market: marketOf('Bachupally'),
    status: 'rejected',
    review: { reraStatus: 'fail', note: 'The certificate covers the first phase only.' },
  },
  { seller: builder, market: marketOf('Narsingi'), status: 'withdrawn', withdrawReason: 'sold' },
];

/** The same listings every time, dated over the four weeks before `now`. */
export function sampleListings(now: Millis): ListingPlan[] {
  const offers = [...marketOffers(), ...BUDGET_FLATS, ...SAMPLE_SELLERS_OFFERS, ...NEWEST_OFFERS];
  const picturesFor = createGallery(createChance('covers'));

  const plans = offers.map(({ market, facts, age, status = 'live', ...offer }, index) => {
    const id = `sample-listing-${index + 1}`;
    const chance = createChance(id);
    const builderName = offer.seller.sellerKind === 'builder' ? offer.seller.name : null;
    return {
      ...offer,
      id,
      status,
      details: inventDetails(market, { builderName, ...facts }, chance),
      at: now - (age ?? generateAge(status, chance)),
    };
  });
  return plans
    .sort((a, b) => a.at - b.at)
    .map(plan => ({
      ...plan,
      pictures: picturesFor(plan.details),
      hasVideo: plan.details.type === 'villa',
    }));
}
