import { countUnmetWishes } from '../advisor/ranking';
import type { AdvisorRequest, Wishes } from '../advisor/request';
import { toSearchFilters } from '../advisor/requestFilters';
import type { Suggestion } from '../advisor/turn';
import { distanceKm } from '../geo';
import type { Language } from '../language';
import type { Listing } from '../listing/listing';
import { localityByName, localityLabel } from '../localities/localities';
import type { RateSummary } from '../pricing/marketRates';
import { ADVISOR_PHRASES } from './advisorPhrases';
import { formatRateRange, wordArea, wordKm, wordRupees } from './figures';
import { wordBhk, wordBudget, wordFilters } from './filters';
import { VOCABULARY } from './vocabulary';

function formatWishes(
  { minAreaSqft, maxAreaSqft, facings, furnishing, readyToMove }: Wishes,
  lang: Language,
): string {
  const phrases = ADVISOR_PHRASES[lang];
  const directions = facings.map(facing => VOCABULARY[lang].facing[facing]).join(' / ');
  return [
    minAreaSqft && `≥ ${wordArea(minAreaSqft, lang)}`,
    maxAreaSqft && `≤ ${wordArea(maxAreaSqft, lang)}`,
    directions && phrases.formatFacing(directions),
    furnishing && VOCABULARY[lang].furnishing[furnishing],
    readyToMove && phrases.readyToMove,
  ]
    .filter(Boolean)
    .join(', ');
}

/** "₹6 lakh cheaper, 140 sq ft smaller, 2 km from Kondapur" */
function formatDifferences(listing: Listing, reference: Listing, lang: Language): string {
  const phrases = ADVISOR_PHRASES[lang];
  const priceGap = listing.price - reference.price;
  const areaGap = Math.round(listing.areaSqft - reference.areaSqft);
  const formatPriceGap = priceGap < 0 ? phrases.formatCheaper : phrases.formatDearer;
  const formatAreaGap = areaGap < 0 ? phrases.formatSmaller : phrases.formatLarger;
  const origin = listing.locality !== reference.locality && localityByName(reference.locality);
  return [
    priceGap ? formatPriceGap(wordRupees(Math.abs(priceGap), lang)) : phrases.samePrice,
    areaGap && formatAreaGap(wordArea(Math.abs(areaGap), lang)),
    origin &&
      phrases.formatDistance(
        wordKm(distanceKm(origin, listing), lang),
        localityLabel(origin.name, lang),
      ),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Compares the cheapest and the largest alternative with the first listing. */
function formatComparisons(listings: Listing[], lang: Language): string[] {
  const [first, ...alternatives] = listings;
  const cheapest = [...alternatives].sort((a, b) => a.price - b.price)[0];
  const largest = [...alternatives].sort((a, b) => b.areaSqft - a.areaSqft)[0];
  if (!first || !cheapest || !largest) return [];
  return [...new Set([cheapest, largest])].map(listing =>
    ADVISOR_PHRASES[lang].formatComparison(
      listings.indexOf(listing) + 1,
      formatDifferences(listing, first, lang),
    ),
  );
}

const formatUnderstood = (request: AdvisorRequest): string =>
  ADVISOR_PHRASES[request.lang].formatUnderstood(
    wordFilters(toSearchFilters(request), request.lang),
  );

export function formatMatchesReply(
  request: AdvisorRequest,
  listings: Listing[],
  market: RateSummary | null,
): string {
  const { lang, wishes } = request;
  const phrases = ADVISOR_PHRASES[lang];
  const wishText = formatWishes(wishes, lang);
  const metCount = listings.filter(listing => countUnmetWishes(listing, wishes) === 0).length;
  const summary = [formatUnderstood(request), phrases.formatCount(listings.length)];
  if (wishText) summary.push(phrases.formatWishesMet(wishText, metCount));
  const comparisons = formatComparisons(listings, lang);
  if (market)
    comparisons.push(
      phrases.formatMarket(
        market.rates.length,
        formatRateRange(market, toSearchFilters(request).mode, lang),
      ),
    );
  return [summary.join(' '), ...comparisons].join('\n\n');
}

export function formatNoMatchReply(request: AdvisorRequest, suggestion: Suggestion | null): string {
  const phrases = ADVISOR_PHRASES[request.lang];
  return [
    formatUnderstood(request),
    phrases.noMatch,
    suggestion ? phrases.suggestion : phrases.noSuggestion,
  ].join(' ');
}

export function formatSuggestion(
  { localities, maxPrice, minPrice, launchesOnly, bhk, types }: Suggestion,
  lang: Language,
): string {
  const phrases = ADVISOR_PHRASES[lang];
  return [
    localities &&
      (localities.map(name => localityLabel(name, lang)).join(', ') || phrases.anywhere),
    maxPrice && wordBudget({ minPrice: null, maxPrice }, lang),
    minPrice === null && phrases.anyLowerPrice,
    launchesOnly === false && phrases.includeResale,
    bhk && wordBhk(bhk),
    types?.map(type => VOCABULARY[lang].type[type]).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}
