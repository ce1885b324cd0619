import type { Block } from '../../../domain/messaging/block';
import type { Thread } from '../../../domain/messaging/thread';
import { buildInboxQuery, type InboxKey } from '../../../domain/queries/messageQueries';
import { watchDocument, watchQuery, writeDocuments } from '../../services/documents';
import { api } from './api';
import { calling, watching, writing } from './endpointKinds';

export const {
  useInboxQuery,
  useThreadQuery,
  useOpenThreadMutation,
  useMarkThreadReadMutation,
  useBlocksQuery,
  useSetBlockMutation,
  useSubmitFlagMutation,
  useUpdateVisitMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    inbox: build.query<Thread[], InboxKey>(
      watching(({ firebase }, key: InboxKey) => watchQuery<Thread>(firebase, buildInboxQuery(key))),
    ),
    thread: build.query<Thread | null, string>(
      watching(({ firebase }, threadId: string) =>
        watchDocument<Thread>(firebase, `threads/${threadId}`),
      ),
    ),
    openThread: build.mutation({ queryFn: calling('openThread') }),
    markThreadRead: build.mutation({ queryFn: calling('markThreadRead') }),
    blocks: build.query<Block[], string>(
      watching(({ firebase }, userId: string) =>
        watchQuery<Block>(firebase, { from: `users/${userId}/blocks` }),
      ),
    ),
    setBlock: build.mutation({
      queryFn: writing(
        (
          { firebase },
          { userId, block, isBlocked }: { userId: string; block: Block; isBlocked: boolean },
        ) =>
          writeDocuments(firebase, {
            [`users/${userId}/blocks/${block.blockedId}`]: isBlocked ? block : null,
          }),
      ),
    }),
    updateVisit: build.mutation({ queryFn: calling('updateVisit') }),
    submitFlag: build.mutation({ queryFn: calling('submitFlag') }),
  }),
});
