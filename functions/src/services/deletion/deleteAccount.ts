import { buildDeletedUsersQuery } from '../../../../domain/queries/maintenanceQueries';
import { buildQuery } from '../../helpers/buildQuery';
import { timestampNow, type Context } from '../../helpers/context';
import { logFailure } from '../../helpers/failure';
import { processEach } from '../../helpers/processEach';
import type { Member } from '../accounts';
import { DELETION_STEPS } from './deletionSteps';

/** The user's document goes last, since it is what marks the deletion as unfinished. */
async function finishDeletion(context: Context, userId: string): Promise<void> {
  await processEach(DELETION_STEPS, runStep => runStep(context, userId), 1);
  await context.collections.users.doc(userId).delete();
}

export async function deleteAccount(context: Context, { id: userId }: Member): Promise<void> {
  await context.collections.users
    .doc(userId)
    .update({ deletedAt: timestampNow(context), name: '', phone: '', verifiedName: null });
  await finishDeletion(context, userId).catch(error =>
    logFailure('deletionInterrupted', error, { userId }),
  );
}

export async function resumeDeletions(context: Context): Promise<void> {
  const { docs } = await buildQuery(context, buildDeletedUsersQuery()).get();
  await processEach(docs, ({ id }) => finishDeletion(context, id), 1);
}
