import type { Timestamp } from 'firebase-admin/firestore';
import type { Listing } from '../../../../domain/listing/listing';
import type { Signal, SignalKind } from '../../../../domain/listing/reviewContext';
import {
  getExactRate,
  getMarketKey,
  isOutlierRate,
  summarizeRates,
} from '../../../../domain/pricing/marketRates';
import { buildFingerprintQuery } from '../../../../domain/queries/reviewQueries';
import { TITLE_CHECKS } from '../../../../domain/titleReport/checks';
import { buildQuery, countRows, readRows } from '../../helpers/buildQuery';
import type { Fingerprint } from '../../helpers/collections';
import type { Context } from '../../helpers/context';
import { normalizeName } from './fingerprint';

/** With more active listings than this, an "owner" may be an agent. */
const MAX_OWNER_LISTINGS = 3;

type SignalFinder = (
  context: Context,
  listing: Listing<Timestamp>,
) => Promise<Omit<Signal, 'kind'>>;

const toListingsSignal = (listingIds: string[]): Omit<Signal, 'kind'> => ({
  count: listingIds.length,
  listingIds,
});
const toCountSignal = (count: number): Omit<Signal, 'kind'> => ({ count, listingIds: [] });

const createDuplicateFinder =
  (field: keyof Fingerprint): SignalFinder =>
  async (context, listing) => {
    const hashes = (await context.collections.fingerprints.doc(listing.id).get()).data()?.[field];
    if (!hashes?.length) return toListingsSignal([]);
    const { docs } = await buildQuery(context, buildFingerprintQuery(field, hashes)).get();
    return toListingsSignal(docs.map(({ id }) => id).filter(id => id !== listing.id));
  };

const SIGNAL_FINDERS: Record<SignalKind, SignalFinder> = {
  async seriousFinding({ collections }, { id }) {
    const stored = (await collections.titleFindings.doc(id).get()).data();
    return toCountSignal(
      TITLE_CHECKS.filter(check => stored?.findings[check].result === 'serious').length,
    );
  },
  async priceOutlier({ collections }, listing) {
    const summary = summarizeRates(
      (await collections.marketRates.doc(getMarketKey(listing)).get()).data(),
      listing.id,
    );
    const rate = getExactRate(listing);
    return toCountSignal(
      summary && isOutlierRate(rate, summary) ? Math.ceil((100 * rate) / summary.median) : 0,
    );
  },
  sameProperty: createDuplicateFinder('propertyHashes'),
  samePhoto: createDuplicateFinder('photoHashes'),
  async reraConflict({ collections }, { reraId, builderName }) {
    if (!reraId || !builderName) return toListingsSignal([]);
    const launches = await readRows(
      collections.listings.where('reraId', '==', reraId).where('isNewLaunch', '==', true),
    );
    const conflicts = launches.filter(
      other =>
        other.status !== 'draft' &&
        normalizeName(other.builderName ?? '') !== normalizeName(builderName),
    );
    return toListingsSignal(conflicts.map(({ id }) => id));
  },
  async manyListings({ collections }, { sellerId, sellerKind }) {
    if (sellerKind !== 'owner') return toCountSignal(0);
    const ofSeller = collections.listings.where('sellerId', '==', sellerId);
    const count =
      (await countRows(ofSeller.where('status', '==', 'live'))) +
      (await countRows(ofSeller.where('status', '==', 'pending')));
    return toCountSignal(count > MAX_OWNER_LISTINGS ? count : 0);
  },
  async earlierRejections({ collections }, { sellerId }) {
    const ofSeller = collections.auditLog.where('sellerId', '==', sellerId);
    const queries = ['listingRejected', 'listingTakenDown'].map(action =>
      ofSeller.where('action', '==', action),
    );
    return toCountSignal(
      (await Promise.all(queries.map(countRows))).reduce((sum, count) => sum + count),
    );
  },
};

export async function findSignals(
  context: Context,
  listing: Listing<Timestamp>,
): Promise<Signal[]> {
  const kinds = Object.keys(SIGNAL_FINDERS) as SignalKind[];
  const signals = await Promise.all(
    kinds.map(async kind => ({ kind, ...(await SIGNAL_FINDERS[kind](context, listing)) })),
  );
  return signals.filter(({ count }) => count > 0);
}
