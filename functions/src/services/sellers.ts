import type { Timestamp } from 'firebase-admin/firestore';
import type { CallInput } from '../../../domain/calls/contract';
import { Refusal } from '../../../domain/refusal';
import type { SellerApplication } from '../../../domain/sellerApplication';
import { createVerificationNotification } from '../../../domain/wording/notifications';
import { alreadyHolds } from '../helpers/alreadyHolds';
import { isRepeatedDecision, recordDecision, type Decision } from '../helpers/auditLog';
import { timestampNow, type Context } from '../helpers/context';
import { changeUser, withRole, type Member } from './accounts';
import { attachFiles, removeDroppedFiles } from './attachments';
import { notifyUser } from './notifications';

function isRetry(stored: SellerApplication<Timestamp>, input: CallInput<'applyAsSeller'>): boolean {
  const proofs = stored.proofs.map(({ kind, storagePath }) => ({ kind, storagePath }));
  return alreadyHolds({ ...stored, proofs }, input);
}

export async function applyAsSeller(
  context: Context,
  { id: userId }: Member,
  input: CallInput<'applyAsSeller'>,
): Promise<void> {
  const ref = context.collections.sellerApplications.doc(userId);
  await changeUser(context, userId, async (user, transaction) => {
    const earlier = (await transaction.get(ref)).data();
    const standing = earlier?.status === 'refused' ? undefined : earlier;
    if (standing && isRetry(standing, input)) return {};
    if (standing || user.sellerVerified) throw new Refusal('wrongStatus');

    const factsOf = await attachFiles(context, transaction, {
      holder: ref.path,
      uploaderId: userId,
      uses: input.proofs.map(({ storagePath }, index) => ({
        storagePath,
        purpose: 'paper',
        field: `proofs[${index}]`,
      })),
    });
    transaction.set(ref, {
      ...input,
      userId,
      proofs: input.proofs.map(proof => ({
        ...proof,
        contentType: factsOf(proof.storagePath).contentType,
      })),
      status: 'pending',
      revision: (earlier?.revision ?? 0) + 1,
      refuseReason: null,
      submittedAt: timestampNow(context),
      decidedAt: null,
    });
    return { roles: withRole(user.roles, 'seller', true) };
  });
  await removeDroppedFiles(context, userId);
}

export async function decideSeller(
  context: Context,
  reviewer: Member,
  { userId, revision, verdict, reason }: CallInput<'decideSeller'>,
): Promise<void> {
  if (userId === reviewer.id) throw new Refusal('ownCase');
  const ref = context.collections.sellerApplications.doc(userId);
  const isVerified = verdict === 'verify';
  const decision: Decision = {
    action: isVerified ? 'sellerVerified' : 'sellerRefused',
    actorId: reviewer.id,
    subjectId: userId,
    note: reason,
  };

  let isRepeat = false;
  await changeUser(context, userId, async (_user, transaction) => {
    const application = (await transaction.get(ref)).data();
    if (!application) throw new Refusal('notFound');
    if (application.revision !== revision) throw new Refusal('stale');
    if (application.status !== 'pending') {
      isRepeat = await isRepeatedDecision(context, decision, application.decidedAt);
      if (isRepeat) return {};
      throw new Refusal('wrongStatus');
    }

    const decidedAt = timestampNow(context);
    transaction.set(ref, {
      ...application,
      status: isVerified ? 'verified' : 'refused',
      refuseReason: isVerified ? null : reason,
      decidedAt,
    });
    recordDecision(context, transaction, decision, decidedAt);
    return isVerified
      ? { sellerVerified: true, sellerKind: application.sellerKind, verifiedName: application.name }
      : {};
  });
  if (!isRepeat)
    await notifyUser(context, userId, createVerificationNotification(isVerified ? null : reason));
}
