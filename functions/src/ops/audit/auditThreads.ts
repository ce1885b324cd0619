import { OTHER_PARTY } from '../../../../domain/messaging/thread';
import { readRows } from '../../helpers/buildQuery';
import type { Context } from '../../helpers/context';
import { processEach } from '../../helpers/processEach';

export async function auditThreads({ collections }: Context): Promise<string[]> {
  const problems: string[] = [];
  await processEach(await readRows(collections.threads), async thread => {
    const unread = await readRows(collections.getMessages(thread.id).where('readAt', '==', null));
    for (const party of Object.values(OTHER_PARTY)) {
      const messageCount = unread.filter(
        ({ recipientId }) => recipientId === thread[`${party}Id`],
      ).length;
      const storedCount = thread.unreadCounts[party];
      // A change of visit counts as unread too, and leaves no message.
      if (thread.visit ? storedCount < messageCount : storedCount !== messageCount) {
        problems.push(
          `threads/${thread.id} has unreadCounts.${party} ${storedCount} and ${messageCount} unread messages`,
        );
      }
    }
  });
  return problems;
}
