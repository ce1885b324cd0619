import type { QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import type { Notification, PushToken } from '../../../domain/push';
import { buildPushTokensQuery } from '../../../domain/queries/messageQueries';
import { SECOND } from '../../../domain/time';
import { runWithTimeout } from '../../../domain/timeout';
import { buildQuery } from '../helpers/buildQuery';
import type { Context } from '../helpers/context';
import { logFailure } from '../helpers/failure';
import type { Member } from './accounts';

const PUSH_TIMEOUT = 5 * SECOND;

export interface Recipient {
  user: Member | undefined;
  tokens: QueryDocumentSnapshot<PushToken<Timestamp>>[];
}

export async function readRecipient(context: Context, userId: string): Promise<Recipient> {
  const [user, tokens] = await Promise.all([
    context.collections.users.doc(userId).get(),
    buildQuery<PushToken<Timestamp>>(context, buildPushTokensQuery(userId)).get(),
  ]);
  return { user: user.data(), tokens: tokens.docs };
}

/** Sends to each of the recipient's devices, unless the topic is muted. Never rejects. */
export async function sendPush(
  { ports: { push } }: Context,
  { user, tokens }: Recipient,
  { topic, url, format }: Notification,
): Promise<void> {
  if (!push || !user || user.deletedAt || user.mutedTopics.includes(topic)) return;
  const message = { ...format(user.lang), url, userId: user.id };
  await Promise.all(
    tokens.map(async doc => {
      try {
        const outcome = await runWithTimeout(push.send(doc.data().token, message), PUSH_TIMEOUT);
        if (outcome === 'unregistered') await doc.ref.delete();
      } catch (error) {
        logFailure('pushFailed', error, { topic, userId: user.id });
      }
    }),
  );
}

/** Never rejects, so that a failing push cannot fail the action that caused it. */
export async function notifyUser(
  context: Context,
  userId: string,
  notification: Notification,
): Promise<void> {
  try {
    await sendPush(context, await readRecipient(context, userId), notification);
  } catch (error) {
    logFailure('recipientReadFailed', error, { userId });
  }
}
