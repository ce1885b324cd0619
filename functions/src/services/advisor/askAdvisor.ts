import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { answerRequest } from '../../../../domain/advisor/answerRequest';
import { toSearchFilters } from '../../../../domain/advisor/requestFilters';
import {
  createAdvisorState,
  type AdvisorState,
  type AdvisorTurn,
} from '../../../../domain/advisor/turn';
import { applyTurn } from '../../../../domain/advisor/understandRequest';
import type { CallInput } from '../../../../domain/calls/contract';
import { buildAdvisorTurnsQuery } from '../../../../domain/queries/advisorQueries';
import { buildQuery, readEntities, readRows } from '../../helpers/buildQuery';
import type { Context } from '../../helpers/context';
import { deriveId } from '../../helpers/deriveId';
import { unless } from '../../helpers/failure';
import type { Member } from '../accounts';

type StoredTurn = AdvisorTurn<Timestamp>;

function applyInput(
  state: AdvisorState,
  { text, lang, kind }: CallInput<'askAdvisor'>,
  lastReply: StoredTurn | undefined,
): AdvisorState {
  const request =
    kind === 'suggestion' && lastReply?.suggestion
      ? {
          ...state.request,
          mode: toSearchFilters(state.request).mode,
          ...lastReply.suggestion,
          comparative: null,
        }
      : applyTurn(state.request, text);
  return { ...state, request: { ...request, lang: lang ?? request.lang } };
}

export async function askAdvisor(
  context: Context,
  user: Member,
  input: CallInput<'askAdvisor'>,
): Promise<void> {
  const turns = context.collections.getAdvisorTurns(user.id);
  const lastExchange = await readRows(
    buildQuery<StoredTurn>(context, { ...buildAdvisorTurnsQuery(user.id), limit: 2 }),
  );
  const [lastReply, lastUserTurn] = lastExchange;
  if (lastUserTurn?.id === input.turnId) return;

  const isCorrection = input.kind === 'correction';
  const previousState =
    (isCorrection ? lastUserTurn : lastReply)?.state ?? createAdvisorState(user.lang);
  const { reply, state } = await answerRequest(
    spec => readEntities(context, spec),
    applyInput(previousState, input, lastReply),
  );
  const common = { userId: user.id, lang: state.request.lang };
  // Distinct, increasing times keep the turns in order.
  const askedAt = Math.max(context.ports.now(), (lastReply?.createdAt.toMillis() ?? 0) + 1);
  const userTurn: StoredTurn = {
    ...common,
    id: input.turnId,
    role: 'user',
    kind: null,
    text: input.text,
    listingIds: [],
    suggestion: null,
    state: previousState,
    createdAt: Timestamp.fromMillis(askedAt),
  };
  const replyTurn: StoredTurn = {
    ...common,
    ...reply,
    id: deriveId(input.turnId),
    role: 'assistant',
    state,
    createdAt: Timestamp.fromMillis(askedAt + 1),
  };

  const batch = context.db.batch();
  for (const turn of [userTurn, replyTurn]) batch.create(turns.doc(turn.id), turn);
  if (isCorrection) for (const { id } of lastExchange) batch.delete(turns.doc(id));
  await unless(GrpcStatus.ALREADY_EXISTS, batch.commit());
}

export const clearAdvisorHistory = ({ db, collections }: Context, user: Member): Promise<void> =>
  db.recursiveDelete(collections.getAdvisorTurns(user.id));
