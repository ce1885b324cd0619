import type { Listing } from '../listing/listing';
import { getMarketKey, summarizeRates, type MarketRates } from '../pricing/marketRates';
import { buildMarketRatesQuery } from '../queries/advisorQueries';
import type { QuerySpec } from '../queries/querySpec';
import { liveListingsAmong, searchQueries } from '../queries/searchQueries';
import { ADVISOR_PHRASES } from '../wording/advisorPhrases';
import { formatMatchesReply, formatNoMatchReply } from '../wording/advisorReplies';
import { findSuggestion, type ListingFinder } from './findSuggestion';
import { rankListings } from './ranking';
import type { AdvisorRequest } from './request';
import { resolveComparative, toSearchFilters } from './requestFilters';
import { MAX_ADVISED_LISTINGS, type AdvisorReply, type AdvisorState } from './turn';

/** With the probes of `findSuggestion`, a turn reads at most 100 listings. */
const CANDIDATE_COUNT = 40;

type QueryRunner = <Entity = Listing>(spec: QuerySpec) => Promise<Entity[]>;

function createListingFinder(runQuery: QueryRunner, request: AdvisorRequest): ListingFinder {
  return async (search, limit) => {
    const specs = searchQueries(search, null);
    const limitPerQuery = Math.max(1, Math.floor(limit / specs.length));
    const results = await Promise.all(
      specs.map(spec => runQuery({ ...spec, limit: limitPerQuery })),
    );
    return results
      .flat()
      .filter(
        ({ locality, type }) =>
          !request.excludedLocalities.includes(locality) && !request.excludedTypes.includes(type),
      );
  };
}

const createReply = (
  kind: AdvisorReply['kind'],
  text: string,
  listings: Listing[] = [],
): AdvisorReply => ({
  kind,
  text,
  listingIds: listings.map(({ id }) => id),
  suggestion: null,
});

async function searchForReply(
  runQuery: QueryRunner,
  request: AdvisorRequest,
): Promise<AdvisorReply> {
  const filters = toSearchFilters(request);
  const findListings = createListingFinder(runQuery, request);
  // Of many matches, those nearest the budget are the likeliest to suit.
  const candidates = await findListings(
    { filters, sort: filters.maxPrice ? 'priceHigh' : 'newest' },
    CANDIDATE_COUNT,
  );
  const listings = rankListings(candidates, request.wishes).slice(0, MAX_ADVISED_LISTINGS);
  const [best] = listings;
  if (best) {
    const [market] = await runQuery<MarketRates>(buildMarketRatesQuery(getMarketKey(best)));
    return createReply(
      'matches',
      formatMatchesReply(request, listings, summarizeRates(market, best.id)),
      listings,
    );
  }

  const suggestion = await findSuggestion(findListings, filters);
  return { ...createReply('noMatch', formatNoMatchReply(request, suggestion)), suggestion };
}

/** Replies to `state.request`, from live listings alone, and returns the state after the reply. */
export async function answerRequest(
  runQuery: QueryRunner,
  state: AdvisorState,
): Promise<{ reply: AdvisorReply; state: AdvisorState }> {
  const { intent, comparative, lang } = state.request;
  const phrases = ADVISOR_PHRASES[lang];
  if (intent === 'other') return { reply: createReply('help', phrases.help), state };

  const shownIds = intent === 'legal' || comparative ? state.shownIds : [];
  const stillLive = (await Promise.all(liveListingsAmong(shownIds).map(runQuery<Listing>))).flat();
  const shown = stillLive.sort((a, b) => shownIds.indexOf(a.id) - shownIds.indexOf(b.id));
  if (intent === 'legal') {
    const text = [
      phrases.noLegalOpinion,
      shown.length > 0 ? phrases.recordedChecks : phrases.generalChecks,
      phrases.titleReport,
    ].join(' ');
    return { reply: createReply('legal', text, shown), state };
  }

  const request = resolveComparative(state.request, shown);
  const isVague = request.localities.length === 0 && !request.minPrice && !request.maxPrice;
  if (isVague && !state.hasAskedQuestion) {
    return {
      reply: createReply('question', phrases.askBudget),
      state: { ...state, hasAskedQuestion: true },
    };
  }
  const reply = await searchForReply(runQuery, request);
  return { reply, state: { request, shownIds: reply.listingIds, hasAskedQuestion: isVague } };
}
