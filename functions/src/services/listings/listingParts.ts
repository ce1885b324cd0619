import type { CollectionReference, Timestamp, Transaction } from 'firebase-admin/firestore';
import { DETAIL_FIELDS, type ListingDetails } from '../../../../domain/listing/details';
import type { Listing, Media, Paper, StoredOwnership } from '../../../../domain/listing/listing';
import { ownershipSchema, type Submission } from '../../../../domain/listing/submission';
import type { Context } from '../../helpers/context';
import type { FileUse } from '../attachments';

/** The documents beneath a listing. */
export interface ListingParts {
  media: Media[];
  papers: Paper[];
  ownership?: StoredOwnership;
}

export async function readParts(
  { collections }: Context,
  transaction: Transaction,
  listingId: string,
): Promise<ListingParts> {
  const [media, papers, ownership] = await Promise.all([
    transaction.get(collections.mediaOf(listingId)),
    transaction.get(collections.papersOf(listingId)),
    transaction.get(collections.ownershipOf(listingId)),
  ]);
  return {
    media: media.docs.map(doc => ({ ...doc.data(), id: doc.id })),
    papers: papers.docs.map(doc => ({ ...doc.data(), id: doc.id })),
    ownership: ownership.data(),
  };
}

export function writeParts(
  { collections }: Context,
  transaction: Transaction,
  listingId: string,
  before: ListingParts,
  after: Required<ListingParts>,
): void {
  const replace = (collection: CollectionReference, part: 'media' | 'papers') => {
    const dropped = before[part].filter(old => !after[part].some(item => item.id === old.id));
    dropped.forEach(old => transaction.delete(collection.doc(old.id)));
    after[part].forEach(item => transaction.set(collection.doc(item.id), item));
  };
  replace(collections.mediaOf(listingId), 'media');
  replace(collections.papersOf(listingId), 'papers');
  transaction.set(collections.ownershipOf(listingId), after.ownership);
}

export function deleteParts(
  { collections }: Context,
  transaction: Transaction,
  listingId: string,
  { media, papers }: ListingParts,
): void {
  media.forEach(({ id }) => transaction.delete(collections.mediaOf(listingId).doc(id)));
  papers.forEach(({ id }) => transaction.delete(collections.papersOf(listingId).doc(id)));
  transaction.delete(collections.ownershipOf(listingId));
}

/** Papers have no order of their own, so submissions are compared in this one. */
export const withSortedPapers = (submission: Submission): Submission => ({
  ...submission,
  papers: submission.papers.toSorted((a, b) => a.id.localeCompare(b.id)),
});

/** What the seller last handed in. */
export function submissionOf(
  listing: Listing<Timestamp>,
  { papers, ownership }: ListingParts,
): Submission | undefined {
  const details = Object.fromEntries(DETAIL_FIELDS.map(field => [field, listing[field]]));
  return (
    ownership &&
    withSortedPapers({
      details: details as ListingDetails,
      ownership: ownershipSchema.cast(ownership, { stripUnknown: true }),
      media: listing.media.map(({ id, kind, storagePath, thumbPath }) => ({
        id,
        kind,
        storagePath,
        thumbPath,
      })),
      papers: papers.map(({ id, kind, storagePath }) => ({ id, kind, storagePath })),
    })
  );
}

export function fileUses({ media, papers }: Submission): FileUse[] {
  const ofMedia = media.flatMap((item, index) =>
    [item.storagePath, item.thumbPath]
      .filter(path => path !== null)
      .map(storagePath => ({ storagePath, purpose: item.kind, field: `media[${index}]` })),
  );
  const ofPapers = papers.map(({ storagePath }, index): FileUse => ({
    storagePath,
    purpose: 'paper',
    field: `papers[${index}]`,
  }));
  return [...ofMedia, ...ofPapers];
}
