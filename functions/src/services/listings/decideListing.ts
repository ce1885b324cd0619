import type { CallInput, CallResult } from '../../../../domain/calls/contract';
import { statusAfter, TRANSITIONS } from '../../../../domain/listing/lifecycle';
import { getProblemField, judge } from '../../../../domain/listing/review';
import { Refusal } from '../../../../domain/refusal';
import { createReviewNotification } from '../../../../domain/wording/notifications';
import { describeRejection } from '../../../../domain/wording/rejection';
import { isRepeatedDecision, recordDecision, type Decision } from '../../helpers/auditLog';
import { timestampNow, type Context } from '../../helpers/context';
import type { Member } from '../accounts';
import { notifyUser } from '../notifications';
import { readParts, submissionOf } from './listingParts';
import { requireReviewable } from './requireReviewable';
import { writePublication } from './writePublication';

export async function decideListing(
  context: Context,
  reviewer: Member,
  { listingId, revision, ...review }: CallInput<'decideListing'>,
): Promise<CallResult<'decideListing'>> {
  const { listings, verifications } = context.collections;
  const ref = listings.doc(listingId);
  const outcome = await context.db.runTransaction(async transaction => {
    const listing = requireReviewable((await transaction.get(ref)).data(), reviewer.id, revision);

    const judgement = judge(review, listing);
    if ('problem' in judgement) {
      const field = getProblemField(judgement.problem);
      throw new Refusal('invalid', { field, problem: judgement.problem });
    }
    const rejection = judgement.value;
    const rejectReason = rejection && describeRejection(rejection, 'en');
    const event = rejection ? 'reject' : 'approve';
    const status = TRANSITIONS[event].to;
    const decision: Decision = {
      action: rejection ? 'listingRejected' : 'listingApproved',
      actorId: reviewer.id,
      subjectId: listingId,
      sellerId: listing.sellerId,
      note: rejectReason ?? review.note,
    };
    if (!statusAfter(listing.status, event)) {
      const decidedAt = listing.status === status && listing.checks?.checkedAt;
      if (decidedAt && (await isRepeatedDecision(context, decision, decidedAt))) return { status };
      throw new Refusal('wrongStatus');
    }

    const submission = submissionOf(listing, await readParts(context, transaction, listingId));
    if (submission) {
      // Only an approval's note, which explains a water flag, is of use to the next reviewer.
      transaction.set(context.collections.lastReviews.doc(listingId), {
        submission,
        checks: review.checks,
        waterZone: listing.water?.zone ?? null,
        note: rejection ? '' : review.note,
      });
    }
    const now = timestampNow(context);
    const checks = { ...review.checks, checkedAt: now };
    transaction.set(ref, {
      ...listing,
      status,
      checks,
      rejection,
      rejectReason,
      ...(!rejection && writePublication(context, transaction, listing, now)),
      updatedAt: now,
    });
    transaction.set(verifications.doc(`${listingId}_${revision}`), {
      ...checks,
      listingId,
      revision,
      reviewerId: reviewer.id,
    });
    recordDecision(context, transaction, decision, now);
    return { status, decided: { listing, rejection } };
  });

  if (outcome.decided) {
    const { listing, rejection } = outcome.decided;
    await notifyUser(context, listing.sellerId, createReviewNotification(listing, rejection));
  }
  return { status: outcome.status };
}
