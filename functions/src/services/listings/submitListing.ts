import type { Timestamp } from 'firebase-admin/firestore';
import type { CallInput, CallResult } from '../../../../domain/calls/contract';
import { problem } from '../../../../domain/fields';
import { checkedChanges, statusAfter } from '../../../../domain/listing/lifecycle';
import { deriveFields, type Listing } from '../../../../domain/listing/listing';
import { papersMissing } from '../../../../domain/listing/submission';
import { Refusal } from '../../../../domain/refusal';
import { getBillingKey } from '../../helpers/accountToken';
import { alreadyHolds } from '../../helpers/alreadyHolds';
import { timestampNow, type Context } from '../../helpers/context';
import type { Member } from '../accounts';
import { attachFiles, removeDroppedFiles } from '../attachments';
import { createFingerprint } from '../review/fingerprint';
import { screenPin } from '../water/waterLayers';
import { wasDeleted } from './deleteListing';
import { fileUses, readParts, submissionOf, withSortedPapers, writeParts } from './listingParts';
import { removeMarketRate } from './marketRates';

const NEVER_SUBMITTED = {
  revision: 0,
  viewCount: 0,
  dailyViews: {},
  enquiryCount: 0,
  priceHistory: [],
  publishedAt: null,
  deletedAt: null,
};

type RevisionFields =
  | 'status'
  | 'revision'
  | 'checks'
  | 'rejection'
  | 'rejectReason'
  | 'withdrawReason'
  | 'submittedAt';

export const createNextRevision = (
  { revision }: { revision: number },
  submittedAt: Timestamp,
): Pick<Listing<Timestamp>, RevisionFields> => ({
  status: 'pending',
  revision: revision + 1,
  checks: null,
  rejection: null,
  rejectReason: null,
  withdrawReason: null,
  submittedAt,
});

export async function submitListing(
  context: Context,
  { id: sellerId, verifiedName: sellerName, sellerKind }: Member,
  { listingId, ...submission }: CallInput<'submitListing'>,
): Promise<CallResult<'submitListing'>> {
  const { details, papers } = submission;
  if (!sellerName || !sellerKind) throw new Refusal('sellerNotVerified');
  if (papersMissing(details, sellerKind, papers).length > 0) {
    throw new Refusal('invalid', { field: 'papers', problem: problem('paperMissing') });
  }

  const ref = context.collections.listings.doc(listingId);
  const water = await screenPin(context, details.pin);
  const { status } = await context.db.runTransaction(async transaction => {
    // Locks the seller, so that a racing deletion or revocation cannot miss this listing.
    const seller = (await transaction.get(context.collections.users.doc(sellerId))).data();
    if (!seller?.sellerVerified || seller.deletedAt) throw new Refusal('sellerNotVerified');
    const stored = (await transaction.get(ref)).data();
    if (stored && stored.sellerId !== sellerId) throw new Refusal('forbidden');
    if (await wasDeleted(context, transaction, listingId, stored)) throw new Refusal('notFound');
    const parts = await readParts(context, transaction, listingId);
    const earlier = stored?.status === 'draft' ? undefined : stored;

    // Only a listing that is live or waiting can be edited without being submitted anew.
    const before = earlier && statusAfter(earlier.status, 'reopen') && submissionOf(earlier, parts);
    if (before && alreadyHolds(before, withSortedPapers(submission))) return earlier;
    const keepsStatus = before && checkedChanges(before, submission).length === 0;

    const factsOf = await attachFiles(context, transaction, {
      holder: ref.path,
      uploaderId: sellerId,
      uses: fileUses(submission),
    });
    const now = timestampNow(context);
    const history = earlier ?? { ...NEVER_SUBMITTED, createdAt: stored?.createdAt ?? now };
    const listing: Listing<Timestamp> = {
      ...(keepsStatus ? earlier : { ...history, ...createNextRevision(history, now) }),
      ...details,
      ...deriveFields(details),
      id: listingId,
      billingKey: getBillingKey(listingId),
      sellerId,
      sellerName,
      sellerKind,
      media: submission.media.map(item => ({
        ...item,
        durationSec: factsOf(item.storagePath).durationSec,
      })),
      // A live listing keeps the screening that its reviewer saw.
      water: keepsStatus ? earlier.water : water,
      confirmedAt: now,
      isConfirmationDue: false,
      updatedAt: now,
    };
    transaction.set(ref, listing);
    if (earlier && !keepsStatus) removeMarketRate(context, transaction, earlier);
    const photoHashes = submission.media
      .filter(({ kind }) => kind === 'photo')
      .map(({ storagePath }) => factsOf(storagePath).sha256);
    transaction.set(
      context.collections.fingerprints.doc(listingId),
      createFingerprint(submission, photoHashes),
    );
    writeParts(context, transaction, listingId, parts, {
      ownership: { ...submission.ownership, sellerId },
      media: listing.media.map((item, order) => ({
        ...item,
        listingId,
        sellerId,
        order,
        uploadState: 'done',
      })),
      papers: papers.map(paper => ({
        ...paper,
        sellerId,
        contentType: factsOf(paper.storagePath).contentType,
      })),
    });
    return listing;
  });

  await removeDroppedFiles(context, sellerId);
  return { status: status === 'live' ? 'live' : 'pending' };
}

/** Submits a listing again, just as it was. */
export async function relistListing(
  context: Context,
  seller: Member,
  { listingId }: CallInput<'relistListing'>,
): Promise<void> {
  const submission = await context.db.runTransaction(async transaction => {
    const listing = (await transaction.get(context.collections.listings.doc(listingId))).data();
    if (listing?.sellerId !== seller.id || listing.status === 'draft')
      throw new Refusal('notFound');
    return submissionOf(listing, await readParts(context, transaction, listingId));
  });
  if (!submission) throw new Refusal('notFound');
  await submitListing(context, seller, { listingId, ...submission });
}
