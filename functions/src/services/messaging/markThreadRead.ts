import type { CallInput } from '../../../../domain/calls/contract';
import { getParty } from '../../../../domain/messaging/thread';
import { timestampNow, type Context } from '../../helpers/context';
import type { Member } from '../accounts';
import { requireOwnThread } from './requireOwnThread';

const BATCH_SIZE = 400;

export async function markThreadRead(
  context: Context,
  user: Member,
  { threadId }: CallInput<'markThreadRead'>,
): Promise<void> {
  const threadRef = context.collections.threads.doc(threadId);
  const unreadQuery = context.collections
    .getMessages(threadId)
    .where('recipientId', '==', user.id)
    .where('readAt', '==', null)
    .limit(BATCH_SIZE);

  let markedCount: number;
  do {
    markedCount = await context.db.runTransaction(async transaction => {
      const thread = requireOwnThread((await transaction.get(threadRef)).data(), user.id);
      // The thread's lock orders this against the trigger. Locking the query would stall senders.
      const { docs } = await unreadQuery.get();
      for (const { ref } of docs) transaction.update(ref, { readAt: timestampNow(context) });
      transaction.update(threadRef, { [`unreadCounts.${getParty(thread, user.id)}`]: 0 });
      return docs.length;
    });
  } while (markedCount === BATCH_SIZE);
}
