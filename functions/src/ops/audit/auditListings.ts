import type { Timestamp } from 'firebase-admin/firestore';
import type { Listing } from '../../../../domain/listing/listing';
import { failedChecks } from '../../../../domain/listing/review';
import { lastWeek } from '../../../../domain/listing/views';
import { getExactRate, getMarketKey } from '../../../../domain/pricing/marketRates';
import { indianDay } from '../../../../domain/time';
import { readRows } from '../../helpers/buildQuery';
import type { Context } from '../../helpers/context';

type StoredListing = Listing<Timestamp>;

function countOccurrences(keys: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

async function auditVerifications(
  { collections }: Context,
  liveListings: StoredListing[],
): Promise<string[]> {
  const { docs } = await collections.verifications.get();
  const passedIds = new Set(
    docs.filter(doc => failedChecks(doc.data()).length === 0).map(({ id }) => id),
  );
  return liveListings
    .filter(({ id, revision }) => !passedIds.has(`${id}_${revision}`))
    .map(
      ({ id, revision }) => `listings/${id} is live with no passing check of revision ${revision}`,
    );
}

async function auditMarketRates(
  { collections }: Context,
  liveListings: StoredListing[],
): Promise<string[]> {
  const markets = await readRows(collections.marketRates);
  const stored = new Set(
    markets.flatMap(({ key, rates = {} }) =>
      Object.entries(rates).map(([id, rate]) => `${id} at ${rate} in marketRates/${key}`),
    ),
  );
  const expected = new Set(
    liveListings.map(
      listing =>
        `${listing.id} at ${getExactRate(listing)} in marketRates/${getMarketKey(listing)}`,
    ),
  );
  return [
    ...[...expected].filter(entry => !stored.has(entry)).map(entry => `${entry} is missing`),
    ...[...stored]
      .filter(entry => !expected.has(entry))
      .map(entry => `${entry} matches no live listing`),
  ];
}

async function auditEnquiryCounts(
  { collections }: Context,
  listings: StoredListing[],
): Promise<string[]> {
  const threads = await readRows(collections.threads);
  const threadCounts = countOccurrences(
    threads.filter(thread => thread.lastMessage).map(thread => thread.listingId),
  );
  return listings.flatMap(({ id, enquiryCount }) => {
    const threadCount = threadCounts.get(id) ?? 0;
    return enquiryCount === threadCount
      ? []
      : `listings/${id} has enquiryCount ${enquiryCount} and ${threadCount} threads`;
  });
}

/** View markers last a day and daily totals a week, so on an older listing they are lower bounds. */
async function auditViewCounts(
  { collections, ports }: Context,
  listings: StoredListing[],
): Promise<string[]> {
  const { docs } = await collections.viewMarkers.select().get();
  const markerCounts = countOccurrences(docs.map(({ id }) => id.slice(id.indexOf('.') + 1)));
  const recentDays = lastWeek(ports.now());
  return listings.flatMap(({ id, viewCount, dailyViews, publishedAt }) => {
    const markerCount = markerCounts.get(id) ?? 0;
    const dailyTotal = Object.values(dailyViews).reduce((sum, count) => sum + count, 0);
    const hasEveryDay = !publishedAt || recentDays.includes(indianDay(publishedAt.toMillis()));
    const isConsistent =
      viewCount >= Math.max(markerCount, dailyTotal) && (!hasEveryDay || viewCount === dailyTotal);
    return isConsistent
      ? []
      : `listings/${id} has viewCount ${viewCount}, ${dailyTotal} daily views and ${markerCount} markers`;
  });
}

export async function auditListings(context: Context): Promise<string[]> {
  const listings = (await readRows(context.collections.listings))
    .filter(listing => listing.status !== 'draft')
    .filter(listing => !listing.deletedAt);
  const liveListings = listings.filter(({ status }) => status === 'live');
  const problems = await Promise.all([
    auditVerifications(context, liveListings),
    auditMarketRates(context, liveListings),
    auditEnquiryCounts(context, listings),
    auditViewCounts(context, listings),
  ]);
  return problems.flat();
}
