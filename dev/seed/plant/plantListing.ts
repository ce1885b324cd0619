import { randomUUID } from 'node:crypto';
import { JPEG } from '../../../domain/files';
import type { ListingDetails } from '../../../domain/listing/details';
import type { Submission } from '../../../domain/listing/submission';
import { isWaterFlagged } from '../../../domain/water/screening';
import { timestampNow } from '../../../functions/src/helpers/context';
import { decideListing } from '../../../functions/src/services/listings/decideListing';
import { submitListing } from '../../../functions/src/services/listings/submitListing';
import { withdrawListing } from '../../../functions/src/services/listings/withdrawListing';
import { screenPin } from '../../../functions/src/services/water/waterLayers';
import { SAMPLE_ACCOUNTS } from '../accounts';
import { inventDetailsLike } from '../catalogue/details';
import { createGallery } from '../catalogue/gallery';
import { createChance } from '../pictures/chance';
import { seedContext } from './context';
import { passedChecks, type ListingPlan } from './listingPlan';
import { readMember } from './plantAccount';
import { prepareSubmission } from './prepareSubmission';

/** A draft is the app's to write, so the server has no code for one. */
async function saveDraft({ id, seller, at }: ListingPlan, draft: Submission): Promise<void> {
  const context = seedContext(at);
  const { listings, mediaOf, papersOf, ownershipOf } = context.collections;
  const sellerId = seller.id;
  const times = { createdAt: timestampNow(context), updatedAt: timestampNow(context) };
  const uploaded = { listingId: id, sellerId, durationSec: null, uploadState: 'done' } as const;

  const batch = context.db.batch();
  batch.set(listings.doc(id), { ...draft.details, ...times, id, sellerId, status: 'draft' });
  batch.set(ownershipOf(id), { ...draft.ownership, sellerId });
  draft.media.forEach((item, order) =>
    batch.set(mediaOf(id).doc(item.id), { ...item, ...uploaded, order }),
  );
  draft.papers.forEach(paper =>
    batch.set(papersOf(id).doc(paper.id), { ...paper, sellerId, contentType: JPEG }),
  );
  await batch.commit();
}

/** Takes a listing to its planned status through the server's own services. */
export async function carryOut(plan: ListingPlan, submission: Submission): Promise<void> {
  const { id: listingId, status, details, review = {}, withdrawReason = 'other' } = plan;
  if (status === 'draft') return saveDraft(plan, submission);

  const context = seedContext(plan.at);
  const seller = await readMember(plan.seller.id);
  await submitListing(context, seller, { listingId, ...submission });
  if (status === 'pending') return;

  const isRejected = status === 'rejected';
  const isFlagged = isWaterFlagged(await screenPin(context, details.pin));
  const approvalNote = isFlagged ? 'The survey number is outside the notified buffer.' : '';
  const { note = isRejected ? 'The deed cannot be read.' : approvalNote, ...found } = review;
  // A decision records only its reviewer's id, so a test need not plant one.
  const reviewer = { ...seller, ...SAMPLE_ACCOUNTS.reviewer };
  await decideListing(context, reviewer, {
    listingId,
    revision: plan.revision ?? 1,
    verdict: isRejected ? 'reject' : 'approve',
    checks: { ...passedChecks(details), ...found },
    note,
  });
  if (status === 'withdrawn') {
    await withdrawListing(context, seller, { listingId, reason: withdrawReason });
  }
}

interface ListingOrder extends Partial<Omit<ListingPlan, 'details'>> {
  seller: ListingPlan['seller'];
  details?: Partial<ListingDetails>;
}

/**
 * One whole listing, with photos and papers: a live flat for sale unless told otherwise. What it
 * returns can be changed and sent to `submitListing` as an edit.
 */
export async function plantListing(
  order: ListingOrder,
): Promise<Submission & { listingId: string }> {
  const { id = randomUUID(), status = 'live', at = seedContext().ports.now() } = order;
  const chance = createChance(id);
  const builderName = order.details?.isNewLaunch ? order.seller.name : null;
  const details = inventDetailsLike({ builderName, ...order.details }, chance);
  const pictures = order.pictures ?? createGallery(chance)(details);
  const plan = { ...order, id, status, at, details, pictures };
  const submission = await prepareSubmission(plan);
  await carryOut(plan, submission);
  return { listingId: id, ...submission };
}
