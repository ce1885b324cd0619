import type { Timestamp } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '../../../domain/calls/contract';
import type { Message } from '../../../domain/messaging/message';
import type { AlertEvent } from '../helpers/collections';
import type { Context } from '../helpers/context';
import { logFailure } from '../helpers/failure';
import { processMessage } from '../services/messaging/processMessage';
import { recordRefund } from '../services/reports/purchaseTransitions';
import { runTasks, SCHEDULED_TASKS } from '../services/scheduledTasks';
import { sendAlerts } from '../services/sendAlerts';

/** Rethrows without the error's message, which the runtime would log and which may quote a user. */
async function runBackgroundTask(name: string, task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } catch (error) {
    logFailure('taskFailed', error, { task: name });
    throw new Error(`Background task ${name} failed.`);
  }
}

// Each handler is idempotent, so a failed event is delivered again.
const OPTIONS = { region: FUNCTIONS_REGION, retry: true };

const SCHEDULE_OPTIONS = {
  region: FUNCTIONS_REGION,
  timeZone: 'Asia/Kolkata',
  timeoutSeconds: 540,
  memory: '512MiB',
} as const;

export const createTriggers = (context: Context): object => ({
  runFrequentTasks: onSchedule({ ...SCHEDULE_OPTIONS, schedule: '*/10 * * * *' }, () =>
    runBackgroundTask('frequent', () => runTasks(context, SCHEDULED_TASKS.frequent)),
  ),
  runDailyTasks: onSchedule({ ...SCHEDULE_OPTIONS, schedule: '0 10 * * *' }, () =>
    runBackgroundTask('daily', () => runTasks(context, SCHEDULED_TASKS.daily)),
  ),
  onStoreNotice: onRequest({ region: FUNCTIONS_REGION }, (request, response) =>
    runBackgroundTask('storeNotice', async () => {
      const notice = await context.ports.billing?.verifyNotice(
        String(request.rawBody ?? ''),
        request.get('authorization'),
      );
      if (notice?.refundedTxnId) await recordRefund(context, notice.refundedTxnId);
      response.sendStatus(notice ? 200 : 403);
    }),
  ),
  onListingEventCreated: onDocumentCreated(
    { ...OPTIONS, document: 'listingEvents/{eventId}', timeoutSeconds: 540 },
    ({ data }) =>
      runBackgroundTask('sendAlerts', () => sendAlerts(context, data?.data() as AlertEvent)),
  ),
  onMessageCreated: onDocumentCreated(
    { ...OPTIONS, document: 'threads/{threadId}/messages/{messageId}' },
    ({ data }) =>
      runBackgroundTask('processMessage', () =>
        processMessage(context, data?.data() as Message<Timestamp>),
      ),
  ),
});
