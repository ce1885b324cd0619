import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { AuditEntry } from '../../../domain/audit';
import type { Context } from './context';
import { writeInBatches } from './writeInBatches';

export type Decision = Omit<AuditEntry, 'id' | 'createdAt'>;

export function recordDecision(
  { collections }: Context,
  transaction: Transaction,
  decision: Decision,
  createdAt: Timestamp,
): void {
  const ref = collections.auditLog.doc();
  transaction.create(ref, { ...decision, id: ref.id, createdAt });
}

/** Whether this very decision is the one that was made at `decidedAt`, and so is only a retry. */
export async function isRepeatedDecision(
  { collections }: Context,
  { subjectId, actorId, action, note }: Decision,
  decidedAt: Timestamp | null,
): Promise<boolean> {
  const entries = await collections.auditLog
    .where('subjectId', '==', subjectId)
    .where('createdAt', '==', decidedAt)
    .get();
  return entries.docs
    .map(entry => entry.data())
    .some(entry => entry.actorId === actorId && entry.action === action && entry.note === note);
}

/** A reviewer's note may name the person that it is about. The decisions themselves stay. */
export async function eraseAuditNotes(context: Context, userId: string): Promise<void> {
  const results = await Promise.all(
    ['subjectId', 'sellerId'].map(field =>
      context.collections.auditLog.where(field, '==', userId).get(),
    ),
  );
  const docs = results.flatMap(result => result.docs);
  await writeInBatches(
    context,
    docs.filter(doc => doc.data().note),
    (batch, { ref }) => batch.update(ref, { note: '' }),
  );
}
