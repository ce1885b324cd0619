import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import type { Millis } from '../../../domain/time';
import type { NewMessage } from '../../services/messages';

export interface OutboxMessage extends NewMessage {
  createdAt: Millis;
  status: 'queued' | 'sending' | 'sent' | 'failed';
}

/** Messages that the thread's listener has not reported yet, oldest first. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxMessage[],
  reducers: {
    messageQueued(outbox, { payload }: PayloadAction<Omit<OutboxMessage, 'status'>>) {
      outbox.push({ ...payload, status: 'queued' });
    },
    messageStatusChanged(outbox, { payload }: PayloadAction<Pick<OutboxMessage, 'id' | 'status'>>) {
      const message = outbox.find(({ id }) => id === payload.id);
      if (message) message.status = payload.status;
    },
    messagesRemoved: (outbox, { payload }: PayloadAction<string[]>) =>
      outbox.filter(({ id }) => !payload.includes(id)),
  },
  extraReducers: builder =>
    builder.addCase(REMEMBER_REHYDRATED, outbox =>
      outbox
        .filter(({ status }) => status !== 'sent')
        .map(message => ({ ...message, status: 'failed' })),
    ),
});

export const { messageQueued, messageStatusChanged, messagesRemoved } = outboxSlice.actions;
