import { Timestamp } from 'firebase-admin/firestore';
import { MODES, type ListingDetails } from '../../../domain/listing/details';
import { deriveFields, type Listing } from '../../../domain/listing/listing';
import { MINUTE, type Millis } from '../../../domain/time';
import { getBillingKey } from '../../../functions/src/helpers/accountToken';
import { addMarketRate } from '../../../functions/src/services/listings/marketRates';
import type { SampleAccount } from '../accounts';
import { inventDetails } from '../catalogue/details';
import { createGallery, type Picture } from '../catalogue/gallery';
import { MARKETS } from '../catalogue/markets';
import { createChance } from '../pictures/chance';
import { seedContext } from './context';
import { plantPhoto, type StoredPhoto } from './files';
import { passedChecks } from './listingPlan';

const BATCH_SIZE = 500;

export interface LightListing {
  id: string;
  details: ListingDetails;
}

interface Options {
  seller: SampleAccount;
  /** The date of the first listing. Each of the others is a minute older than the one before. */
  newestAt?: Millis;
  onProgress?: (done: number, total: number) => void;
}

/** Any number of varied listings. The same `name` gives the same ones, with the same ids. */
export function inventLightListings(count: number, name = 'light'): LightListing[] {
  const chance = createChance(name);
  return Array.from({ length: count }, (_, index) => ({
    id: `${name}-${index + 1}`,
    details: inventDetails(chance.pick(MARKETS), { mode: chance.pick(MODES) }, chance),
  }));
}

function liveListing(
  { id, details }: LightListing,
  seller: SampleAccount,
  cover: StoredPhoto,
  time: Timestamp,
): Listing<Timestamp> {
  return {
    ...details,
    ...deriveFields(details),
    id,
    billingKey: getBillingKey(id),
    sellerId: seller.id,
    sellerName: seller.name,
    sellerKind: seller.sellerKind ?? 'owner',
    status: 'live',
    revision: 1,
    media: [{ id: 'cover', kind: 'photo', durationSec: null, ...cover }],
    checks: { ...passedChecks(details), checkedAt: time },
    rejection: null,
    rejectReason: null,
    withdrawReason: null,
    water: null,
    confirmedAt: time,
    isConfirmationDue: false,
    priceHistory: [{ price: details.price, mode: details.mode, approvedAt: time }],
    viewCount: 0,
    dailyViews: {},
    enquiryCount: 0,
    createdAt: time,
    submittedAt: time,
    publishedAt: time,
    deletedAt: null,
    updatedAt: time,
  };
}

/**
 * Live listings of one document each, with shared covers and no papers: to search and open, not to
 * edit. Those that exist are left as they are. Gives the number added.
 */
export async function plantLightListings(
  listings: LightListing[],
  { seller, newestAt = seedContext().ports.now(), onProgress }: Options,
): Promise<number> {
  const context = seedContext();
  const { db, collections } = context;
  const refOf = ({ id }: LightListing) => collections.listings.doc(id);
  const picturesFor = createGallery(createChance('light covers'));
  const covers = new Map<string, StoredPhoto>();

  async function storedCover(picture: Picture): Promise<StoredPhoto> {
    const key = `${picture.scene} ${picture.seed}`;
    const cover = covers.get(key) ?? (await plantPhoto(seller.id, picture));
    covers.set(key, cover);
    return cover;
  }

  let added = 0;
  for (let start = 0; start < listings.length; start += BATCH_SIZE) {
    const group = listings.slice(start, start + BATCH_SIZE);
    const stored = await db.getAll(...group.map(refOf), { fieldMask: ['id'] });
    const batch = db.batch();
    for (const [index, listing] of group.entries()) {
      if (stored[index]?.exists) continue;
      const cover = await storedCover(picturesFor(listing.details)[0]);
      const time = Timestamp.fromMillis(newestAt - (start + index) * MINUTE);
      const live = liveListing(listing, seller, cover, time);
      batch.set(refOf(listing), live);
      addMarketRate(context, batch, live);
      added++;
    }
    await batch.commit();
    onProgress?.(start + group.length, listings.length);
  }
  return added;
}
