import { distanceKm } from '../geo';
import type { Listing } from '../listing/listing';
import { localityByName, nearestLocalities } from '../localities/localities';
import type { Search } from '../queries/searchQueries';
import { BHK_BANDS, MAX_LOCALITIES, TOP_BHK_BAND, type SearchFilters } from '../search/filters';
import { roundBudget } from './requestFilters';
import type { Suggestion } from './turn';

/** Reads about `limit` live listings: at least one for each query that `search` needs. */
export type ListingFinder = (search: Search, limit: number) => Promise<Listing[]>;

const NEARBY_SAMPLE_SIZE = 14;

/** What each change costs the seeker. A tenth more budget costs as much as two kilometres. */
const COSTS = {
  perBudgetRatio: 10,
  perKm: 0.5,
  minPrice: 1,
  resale: 2,
  bhk: 3,
  type: 4,
  anywhere: 6,
};

interface Candidate {
  change: Suggestion;
  cost: number;
}

interface Relaxation {
  /** The filters to search with in place of the request's. */
  probe: Partial<SearchFilters>;
  sampleSize?: number;
  /** A smaller change within this one, which can match only if this one does. */
  narrower?: Relaxation;
  createCandidate: (listing: Listing) => Candidate;
}

function listRelaxations(filters: SearchFilters): Relaxation[] {
  const { minPrice, maxPrice, bhk, types, localities, launchesOnly } = filters;
  const origin = localityByName(localities[0] ?? '');
  const relaxations: Relaxation[] = [];
  const addRemoval = (change: Suggestion, cost: number, narrower?: Relaxation): void => {
    relaxations.push({ probe: change, narrower, createCandidate: () => ({ change, cost }) });
  };
  const addBudgetRise = (budget: number, otherChange: Suggestion, otherCost: number): void => {
    relaxations.push({
      probe: { ...otherChange, minPrice: budget, maxPrice: null },
      createCandidate: ({ price }) => ({
        change: { ...otherChange, maxPrice: roundBudget(price, Math.ceil) },
        cost: otherCost + (price / budget - 1) * COSTS.perBudgetRatio,
      }),
    });
  };

  if (minPrice) addRemoval({ minPrice: null }, COSTS.minPrice);
  if (launchesOnly) addRemoval({ launchesOnly: false }, COSTS.resale);
  if (maxPrice) addBudgetRise(maxPrice, {}, 0);
  if (origin) {
    if (maxPrice) addBudgetRise(maxPrice, { localities: [] }, COSTS.anywhere);
    addRemoval({ localities: [] }, COSTS.anywhere, {
      probe: { localities: nearestLocalities(origin, MAX_LOCALITIES).map(({ name }) => name) },
      sampleSize: NEARBY_SAMPLE_SIZE,
      createCandidate: listing => ({
        change: { localities: [listing.locality] },
        cost: distanceKm(origin, listing) * COSTS.perKm,
      }),
    });
  }
  if (bhk.length > 0) {
    relaxations.push({
      probe: { bhk: BHK_BANDS.filter(band => bhk.some(size => Math.abs(size - band) === 1)) },
      createCandidate: listing => ({
        change: { bhk: [Math.min(listing.bhk ?? 1, TOP_BHK_BAND)] },
        cost: COSTS.bhk,
      }),
    });
  }
  if (types.length > 0) {
    relaxations.push({
      probe: { types: [] },
      createCandidate: ({ type }) => ({ change: { types: [type] }, cost: COSTS.type }),
    });
  }
  return relaxations;
}

/** The least costly change that gives `filters` a match, or null if none does. */
export async function findSuggestion(
  findListings: ListingFinder,
  filters: SearchFilters,
): Promise<Suggestion | null> {
  const findCandidates = async ({
    probe,
    sampleSize = 1,
    narrower,
    createCandidate,
  }: Relaxation): Promise<Candidate[]> => {
    const listings = await findListings(
      { filters: { ...filters, ...probe }, sort: 'priceLow' },
      sampleSize,
    );
    const narrowed = narrower && listings.length > 0 ? await findCandidates(narrower) : [];
    return [...listings.map(createCandidate), ...narrowed];
  };
  const candidates = await Promise.all(listRelaxations(filters).map(findCandidates));
  return candidates.flat().sort((a, b) => a.cost - b.cost)[0]?.change ?? null;
}
