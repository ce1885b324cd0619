import type { Timestamp } from 'firebase-admin/firestore';
import type { CallInput } from '../../../../domain/calls/contract';
import { checkedChanges } from '../../../../domain/listing/lifecycle';
import type { Listing } from '../../../../domain/listing/listing';
import type { PreviousReview, ReviewContext } from '../../../../domain/listing/reviewContext';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../helpers/context';
import type { Member } from '../accounts';
import { readParts, submissionOf } from '../listings/listingParts';
import { findSignals } from './findSignals';

async function readPreviousReview(
  context: Context,
  listing: Listing<Timestamp>,
): Promise<PreviousReview | null> {
  const lastReview = (await context.collections.lastReviews.doc(listing.id).get()).data();
  if (!lastReview) return null;
  const parts = await context.db.runTransaction(
    transaction => readParts(context, transaction, listing.id),
    { readOnly: true },
  );
  const current = submissionOf(listing, parts);
  const { checks, note, submission, waterZone } = lastReview;
  const changedParts = current ? checkedChanges(submission, current) : [];
  // A water check holds only for the pin and the screening result that its reviewer saw.
  const isSameWater = !changedParts.includes('pin') && waterZone === (listing.water?.zone ?? null);
  const { reraStatus, ownershipStatus } = checks;
  return {
    ...(isSameWater ? { checks, note } : { checks: { reraStatus, ownershipStatus }, note: '' }),
    details: submission.details,
    ownership: submission.ownership,
    changedParts,
  };
}

export async function getReviewContext(
  context: Context,
  _reviewer: Member,
  { listingId }: CallInput<'getReviewContext'>,
): Promise<ReviewContext> {
  const listing = (await context.collections.listings.doc(listingId).get()).data();
  if (!listing || listing.status === 'draft') throw new Refusal('notFound');
  const [signals, previous] = await Promise.all([
    findSignals(context, listing),
    readPreviousReview(context, listing),
  ]);
  return { signals, previous };
}
