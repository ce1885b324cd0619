import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { CallInput } from '../../../../domain/calls/contract';
import {
  getCounterpart,
  getParty,
  OTHER_PARTY,
  type Thread,
} from '../../../../domain/messaging/thread';
import { applyVisitCommand, VISIT_REMINDER_LEAD } from '../../../../domain/messaging/visit';
import { buildDueVisitRemindersQuery } from '../../../../domain/queries/maintenanceQueries';
import { Refusal, type RefusalCode } from '../../../../domain/refusal';
import { createVisitNotification } from '../../../../domain/wording/alerts';
import { buildQuery } from '../../helpers/buildQuery';
import type { Context } from '../../helpers/context';
import { processEach } from '../../helpers/processEach';
import type { Member } from '../accounts';
import { notifyUser } from '../notifications';
import { isEitherBlocked } from './isEitherBlocked';
import { requireOwnThread } from './requireOwnThread';

/** A listing that is only being checked again after an edit can still be visited. */
async function findVisitObstacle(
  context: Context,
  thread: Thread<Timestamp>,
): Promise<RefusalCode | null> {
  if (
    Object.values(thread.names).includes(null) ||
    (await isEitherBlocked(context, thread.buyerId, thread.sellerId))
  )
    return 'blocked';
  const status = (await context.collections.listings.doc(thread.listingId).get()).data()?.status;
  return status === 'live' || status === 'pending' ? null : 'listingNotLive';
}

export async function updateVisit(
  context: Context,
  user: Member,
  { threadId, ...command }: CallInput<'updateVisit'>,
): Promise<void> {
  const ref = context.collections.threads.doc(threadId);
  const changed = await context.db.runTransaction(async transaction => {
    const thread = requireOwnThread((await transaction.get(ref)).data(), user.id);
    if (!thread.lastMessage) throw new Refusal('wrongStatus');
    const obstacle = command.action !== 'cancel' && (await findVisitObstacle(context, thread));
    if (obstacle) throw new Refusal(obstacle);
    const visit = applyVisitCommand(thread.visit, command, user.id, context.ports.now());
    if (visit === thread.visit) return null;

    transaction.update(ref, {
      visit,
      visitReminderAt:
        visit.status === 'accepted'
          ? Timestamp.fromMillis(visit.startsAt - VISIT_REMINDER_LEAD)
          : null,
      [`unreadCounts.${OTHER_PARTY[getParty(thread, user.id)]}`]: FieldValue.increment(1),
    });
    return { thread, visit };
  });
  if (!changed) return;
  const { thread, visit } = changed;
  await notifyUser(
    context,
    getCounterpart(thread, user.id).id,
    createVisitNotification(visit.status, thread, visit.startsAt),
  );
}

async function sendVisitReminder(context: Context, threadId: string): Promise<void> {
  const ref = context.collections.threads.doc(threadId);
  const now = context.ports.now();
  const thread = await context.db.runTransaction(async transaction => {
    const stored = (await transaction.get(ref)).data();
    if (!stored?.visitReminderAt || stored.visitReminderAt.toMillis() > now) return null;
    transaction.update(ref, { visitReminderAt: null });
    return stored;
  });
  if (!thread?.visit || thread.visit.startsAt < now || (await findVisitObstacle(context, thread)))
    return;
  const reminder = createVisitNotification('reminder', thread, thread.visit.startsAt);
  await Promise.all(thread.visibleTo.map(userId => notifyUser(context, userId, reminder)));
}

export async function sendVisitReminders(context: Context): Promise<void> {
  const { docs } = await buildQuery(context, buildDueVisitRemindersQuery(context.ports.now()))
    .select()
    .get();
  await processEach(docs, ({ id }) => sendVisitReminder(context, id));
}
