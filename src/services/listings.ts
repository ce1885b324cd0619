import type {
  Listing,
  ListingMedia,
  Media,
  Paper,
  SellerListing,
} from '../../domain/listing/listing';
import type { Ownership } from '../../domain/listing/submission';
import { liveListingsAmong } from '../../domain/queries/searchQueries';
import { partsOfListing, type ListingKey } from '../../domain/queries/sellerQueries';
import { Refusal } from '../../domain/refusal';
import { readDocument, readQuery } from './documents';
import type { Firebase } from './firebase';
import { factsOf } from './refusals';

/** The rules answer with a denial both for a listing that is gone and for one no longer live. */
async function unlessDenied<Value>(reading: Promise<Value>): Promise<Value | null> {
  try {
    return await reading;
  } catch (error) {
    if (factsOf(error).code === 'forbidden') return null;
    throw error;
  }
}

export const readListing = (firebase: Firebase, id: string): Promise<Listing | null> =>
  unlessDenied(readDocument<Listing>(firebase, `listings/${id}`));

export async function readLiveListings(firebase: Firebase, ids: string[]): Promise<Listing[]> {
  const answers = liveListingsAmong(ids).map(spec => readQuery<Listing>(firebase, spec));
  return (await Promise.all(answers)).flat();
}

/** A listing with the parts that only its seller and reviewers may read. */
export interface Dossier {
  listing: SellerListing;
  ownership: Ownership;
  media: ListingMedia[];
  papers: Paper[];
}

export async function readDossier(firebase: Firebase, key: ListingKey): Promise<Dossier> {
  const path = `listings/${key.listingId}`;
  const [listing, ownership, papers = []] =
    (await unlessDenied(
      Promise.all([
        readDocument<SellerListing>(firebase, path),
        readDocument<Ownership>(firebase, `${path}/private/ownership`),
        readQuery<Paper>(firebase, partsOfListing('papers', key)),
      ]),
    )) ?? [];
  if (!listing || !ownership) throw new Refusal('notFound');

  const media =
    listing.status === 'draft'
      ? (await readQuery<Media>(firebase, partsOfListing('media', key))).sort(
          (a, b) => a.order - b.order,
        )
      : listing.media;
  const { ownerName, surveyNumber, doorNumber } = ownership;
  return { listing, ownership: { ownerName, surveyNumber, doorNumber }, media, papers };
}
