import type { Listing, Paper } from '../../domain/listing/listing';
import type { Ownership } from '../../domain/listing/submission';
import { papersOfListing } from '../../domain/queries/sellerQueries';
import { Refusal } from '../../domain/refusal';
import { readDocument, readQuery } from './documents';
import type { Firebase } from './firebase';
import { factsOf } from './refusals';

/** Null when the listing is gone or no longer live, which the rules both answer with a denial. */
export async function readListing(firebase: Firebase, id: string): Promise<Listing | null> {
  try {
    return await readDocument<Listing>(firebase, `listings/${id}`);
  } catch (error) {
    if (factsOf(error).code === 'forbidden') return null;
    throw error;
  }
}

/** A listing with the parts that only its seller and reviewers may read. */
export interface Dossier {
  listing: Listing;
  ownership: Ownership;
  papers: Paper[];
}

export async function readDossier(firebase: Firebase, id: string): Promise<Dossier> {
  const [listing, ownership, papers] = await Promise.all([
    readListing(firebase, id),
    readDocument<Ownership>(firebase, `listings/${id}/private/ownership`),
    readQuery<Paper>(firebase, papersOfListing(id)),
  ]);
  if (!listing || !ownership) throw new Refusal('notFound');
  const { ownerName, surveyNumber, doorNumber } = ownership;
  return { listing, ownership: { ownerName, surveyNumber, doorNumber }, papers };
}
