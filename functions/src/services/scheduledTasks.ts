import type { Context } from '../helpers/context';
import { processEach } from '../helpers/processEach';
import { removeDroppedFiles } from './attachments';
import { resumeDeletions } from './deletion/deleteAccount';
import { processUnconfirmedListings } from './listings/availability';
import { purgeDeletedListings } from './listings/deleteListing';
import { sendVisitReminders } from './messaging/visits';
import { advanceOpenPurchases } from './reports/advancePurchase';

type Task = (context: Context) => Promise<void>;

/** Every task is idempotent, and a run that times out is continued by the next. */
export const SCHEDULED_TASKS = {
  frequent: [sendVisitReminders, resumeDeletions, advanceOpenPurchases, removeDroppedFiles],
  daily: [purgeDeletedListings, processUnconfirmedListings],
} satisfies Record<string, Task[]>;

export const runTasks = (context: Context, tasks: Task[]): Promise<void> =>
  processEach(tasks, task => task(context), 1);

export const runAllTasks = (context: Context): Promise<void> =>
  runTasks(context, Object.values(SCHEDULED_TASKS).flat());
