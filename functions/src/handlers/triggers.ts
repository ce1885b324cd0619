import type { Timestamp } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { FUNCTIONS_REGION } from '../../../domain/calls/contract';
import type { Message } from '../../../domain/messaging/message';
import type { Context } from '../helpers/context';
import { logFailure } from '../helpers/failure';
import { processMessage } from '../services/messaging/processMessage';

/** Rethrows without the error's message, which the runtime would log and which may quote a user. */
export async function runBackgroundTask(name: string, task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } catch (error) {
    logFailure('taskFailed', error, { task: name });
    throw new Error(`Background task ${name} failed.`);
  }
}

// Each handler is idempotent, so a failed event is delivered again.
const OPTIONS = { region: FUNCTIONS_REGION, retry: true };

export const createTriggers = (context: Context): object => ({
  onMessageCreated: onDocumentCreated(
    { ...OPTIONS, document: 'threads/{threadId}/messages/{messageId}' },
    ({ data }) =>
      runBackgroundTask('processMessage', () =>
        processMessage(context, data?.data() as Message<Timestamp>),
      ),
  ),
});
