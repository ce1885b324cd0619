import type { Timestamp } from 'firebase-admin/firestore';
import type { CallInput } from '../../../../domain/calls/contract';
import type { FlagEvidence, FlagKind } from '../../../../domain/flags';
import type { Message } from '../../../../domain/messaging/message';
import { getCounterpart } from '../../../../domain/messaging/thread';
import { buildMessagesQuery } from '../../../../domain/queries/messageQueries';
import { Refusal } from '../../../../domain/refusal';
import { buildQuery, readRows } from '../../helpers/buildQuery';
import { timestampNow, type Context } from '../../helpers/context';
import { deriveId } from '../../helpers/deriveId';
import type { Member } from '../accounts';
import { requireOwnThread } from '../messaging/requireOwnThread';

type EvidenceReader = (
  context: Context,
  reporterId: string,
  subjectId: string,
) => Promise<FlagEvidence>;

const readThreadEvidence: EvidenceReader = async (context, reporterId, threadId) => {
  const thread = requireOwnThread(
    (await context.collections.threads.doc(threadId).get()).data(),
    reporterId,
  );
  const messages = await readRows(
    buildQuery<Message<Timestamp>>(context, buildMessagesQuery(threadId)),
  );
  return {
    accusedId: getCounterpart(thread, reporterId).id,
    listingId: thread.listingId,
    excerpt: messages
      .reverse()
      .map(({ senderId, text }) => ({ isFromReporter: senderId === reporterId, text })),
  };
};

const readAnswerEvidence: EvidenceReader = async ({ collections }, reporterId, turnId) => {
  const turn = (await collections.getAdvisorTurns(reporterId).doc(turnId).get()).data();
  if (turn?.role !== 'assistant') throw new Refusal('notFound');
  return {
    accusedId: null,
    listingId: null,
    excerpt: [{ isFromReporter: false, text: turn.text }],
  };
};

const EVIDENCE_READERS: Record<FlagKind, EvidenceReader> = {
  thread: readThreadEvidence,
  answer: readAnswerEvidence,
};

/** A user has one open flag for each subject. Reporting it again replaces that flag. */
export async function submitFlag(
  context: Context,
  { id: reporterId }: Member,
  input: CallInput<'submitFlag'>,
): Promise<void> {
  const evidence = await EVIDENCE_READERS[input.kind](context, reporterId, input.subjectId);
  const id = deriveId(input.kind, input.subjectId, reporterId);
  await context.collections.flags.doc(id).set({
    ...input,
    ...evidence,
    id,
    reporterId,
    status: 'pending',
    submittedAt: timestampNow(context),
  });
}
