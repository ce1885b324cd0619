import type { Timestamp } from 'firebase-admin/firestore';
import type { Listing } from '../../../../domain/listing/listing';
import { FINDINGS_LIFETIME, type TitleFindings } from '../../../../domain/titleReport/findings';
import { readRows } from '../../helpers/buildQuery';
import type { Context } from '../../helpers/context';
import { deriveId } from '../../helpers/deriveId';

/** Covers what identifies the property and its owner. A new price or wording leaves it unchanged. */
export async function computePropertyHash(
  { collections }: Context,
  listing: Listing<Timestamp>,
): Promise<string> {
  const [ownershipDoc, papers] = await Promise.all([
    collections.ownershipOf(listing.id).get(),
    readRows(collections.papersOf(listing.id)),
  ]);
  const { ownerName, surveyNumber, doorNumber } = ownershipDoc.data() ?? {};
  const { type, bhk, locality, address, lat, lng, areaSqft, reraId, builderName } = listing;
  const details = [type, bhk, locality, address, lat, lng, areaSqft, reraId, builderName];
  const paperPaths = papers.map(paper => paper.storagePath).sort();
  return deriveId(JSON.stringify([details, ownerName, surveyNumber, doorNumber, paperPaths]));
}

/** The listing's findings, if they are recent and the property has not changed since. */
export async function readCurrentFindings(
  context: Context,
  listingId: string,
): Promise<TitleFindings<Timestamp> | null> {
  const { titleFindings, listings } = context.collections;
  const stored = (await titleFindings.doc(listingId).get()).data();
  if (!stored || context.ports.now() - stored.recordedAt.toMillis() >= FINDINGS_LIFETIME)
    return null;
  const listing = (await listings.doc(listingId).get()).data();
  if (!listing || listing.status === 'draft') return null;
  return (await computePropertyHash(context, listing)) === stored.propertyHash ? stored : null;
}
