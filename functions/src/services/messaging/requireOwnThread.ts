import type { Timestamp } from 'firebase-admin/firestore';
import type { Thread } from '../../../../domain/messaging/thread';
import { Refusal } from '../../../../domain/refusal';

/** Refuses a missing thread and someone else's alike, so that ids cannot be probed. */
export function requireOwnThread(
  thread: Thread<Timestamp> | undefined,
  userId: string,
): Thread<Timestamp> {
  if (thread?.buyerId !== userId && !thread?.visibleTo.includes(userId))
    throw new Refusal('notFound');
  return thread;
}
