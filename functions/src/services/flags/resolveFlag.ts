import type { Timestamp } from 'firebase-admin/firestore';
import type { CallInput } from '../../../../domain/calls/contract';
import type { Flag } from '../../../../domain/flags';
import { statusAfter, TRANSITIONS } from '../../../../domain/listing/lifecycle';
import type { Listing } from '../../../../domain/listing/listing';
import type { Rejection } from '../../../../domain/listing/review';
import { Refusal } from '../../../../domain/refusal';
import {
  createReviewNotification,
  createRevocationNotification,
} from '../../../../domain/wording/notifications';
import { describeRejection } from '../../../../domain/wording/rejection';
import { recordDecision, type Decision } from '../../helpers/auditLog';
import { readRows } from '../../helpers/buildQuery';
import { timestampNow, type Context } from '../../helpers/context';
import { writeInBatches } from '../../helpers/writeInBatches';
import { changeUser, type Member } from '../accounts';
import { removeMarketRate } from '../listings/marketRates';
import { writeWithdrawal } from '../listings/writeWithdrawal';
import { notifyUser } from '../notifications';

type Resolver = (
  context: Context,
  flag: Flag<Timestamp>,
  decision: Pick<Decision, 'actorId' | 'note'>,
) => Promise<void>;

/* The flag is deleted last, so an interrupted resolution stays in the queue. */

const dismissFlag: Resolver = (context, flag, decision) =>
  context.db.runTransaction(async transaction =>
    recordDecision(
      context,
      transaction,
      { ...decision, action: 'flagDismissed', subjectId: flag.accusedId ?? flag.reporterId },
      timestampNow(context),
    ),
  );

const takeDownListing: Resolver = async (context, { listingId }, decision) => {
  if (!listingId) throw new Refusal('invalid', { field: 'action' });
  const ref = context.collections.listings.doc(listingId);
  const rejection: Rejection = { grounds: ['reported'], note: decision.note };

  const takenDown = await context.db.runTransaction(async transaction => {
    const listing = (await transaction.get(ref)).data();
    // `pending` is included, so that an edit cannot evade a take-down.
    if (listing?.status !== 'live' && listing?.status !== 'pending')
      throw new Refusal('wrongStatus');
    const now = timestampNow(context);
    transaction.update(ref, {
      status: TRANSITIONS.takeDown.to,
      rejection,
      rejectReason: describeRejection(rejection, 'en'),
      updatedAt: now,
    });
    recordDecision(
      context,
      transaction,
      { ...decision, action: 'listingTakenDown', subjectId: listingId, sellerId: listing.sellerId },
      now,
    );
    removeMarketRate(context, transaction, listing);
    return listing;
  });
  await notifyUser(context, takenDown.sellerId, createReviewNotification(takenDown, rejection));
};

const revokeSeller: Resolver = async (context, { accusedId, listingId }, decision) => {
  if (!accusedId || !listingId) throw new Refusal('invalid', { field: 'action' });
  const { sellerApplications, listings } = context.collections;

  await changeUser(context, accusedId, async ({ sellerVerified }, transaction) => {
    if (!sellerVerified) return {};
    const now = timestampNow(context);
    const application = await transaction.get(sellerApplications.doc(accusedId));
    if (application.exists)
      transaction.update(application.ref, {
        status: 'refused',
        refuseReason: decision.note,
        decidedAt: now,
      });
    recordDecision(
      context,
      transaction,
      { ...decision, action: 'sellerRevoked', subjectId: accusedId },
      now,
    );
    return { sellerVerified: false, sellerKind: null, verifiedName: null };
  });

  const owned = (await readRows(
    listings.where('sellerId', '==', accusedId),
  )) as Listing<Timestamp>[];
  await writeInBatches(
    context,
    owned.filter(({ status }) => statusAfter(status, 'withdraw')),
    (batch, listing) =>
      writeWithdrawal(context, batch, listing, { withdrawReason: 'sellerRevoked' }),
  );
  await notifyUser(context, accusedId, createRevocationNotification(decision.note));
};

const RESOLVERS = { dismiss: dismissFlag, takeDown: takeDownListing, revokeSeller };

export async function resolveFlag(
  context: Context,
  reviewer: Member,
  { flagId, action, reason }: CallInput<'resolveFlag'>,
): Promise<void> {
  const ref = context.collections.flags.doc(flagId);
  const flag = (await ref.get()).data();
  if (!flag) throw new Refusal('wrongStatus');
  if ([flag.accusedId, flag.reporterId].includes(reviewer.id)) throw new Refusal('ownCase');
  await RESOLVERS[action](context, flag, { actorId: reviewer.id, note: reason });
  await ref.delete();
}
