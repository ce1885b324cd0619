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
    listingId: reporterId === thread.buyerId ? thread.listingId : null,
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

const readListingEvidence: EvidenceReader = async ({ collections }, reporterId, listingId) => {
  const listing = (await collections.listings.doc(listingId).get()).data();
  if (listing?.status !== 'live') throw new Refusal('listingNotLive');
  if (listing.sellerId === reporterId) throw new Refusal('ownListing');
  return { accusedId: listing.sellerId, listingId, excerpt: [] };
};

const EVIDENCE_READERS: Record<FlagKind, EvidenceReader> = {
  listing: readListingEvidence,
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

    submittedAt: timestampNow(context),
  });
}
