import { writeMessage } from '../../services/messages';
import type { RootState } from '../rootReducer';
import { messageStatusChanged, type OutboxMessage } from '../slices/outboxSlice';
import type { Listen } from '../storeTypes';

function selectNextMessage({ outbox }: RootState): OutboxMessage | undefined {
  if (outbox.some(({ status }) => status === 'sending')) return undefined;
  return outbox.find(({ status }) => status === 'queued');
}

/** Sends one message at a time, so that they arrive in order. */
export function runOutbox(listen: Listen): void {
  listen({
    predicate: (_, state) => !!selectNextMessage(state),
    async effect(_, { dispatch, getState, extra }) {
      const message = selectNextMessage(getState());
      if (!message) return;
      const { id } = message;
      dispatch(messageStatusChanged({ id, status: 'sending' }));
      try {
        await writeMessage(extra.firebase, message);
        dispatch(messageStatusChanged({ id, status: 'sent' }));
      } catch {
        dispatch(messageStatusChanged({ id, status: 'failed' }));
      }
    },
  });
}
