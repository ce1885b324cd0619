import { signInWithCustomToken } from 'firebase/auth';
import type { CallInput } from '../../domain/calls/contract';
import { claimsOf, type User } from '../../domain/user';
import { callServer } from './callServer';
import { withDeadline } from './deadline';
import { writeDocuments } from './documents';
import type { Firebase } from './firebase';

export async function signInWithCode(
  firebase: Firebase,
  attempt: CallInput<'verifyCode'>,
): Promise<void> {
  const { token } = await callServer(firebase, 'verifyCode', attempt);
  await withDeadline(signInWithCustomToken(firebase.auth, token));
}

/** A new role reaches the rules only with a new token. */
export async function refreshClaims({ auth }: Firebase, profile: User): Promise<void> {
  const token = await auth.currentUser?.getIdTokenResult();
  const isStale = Object.entries(claimsOf(profile)).some(
    ([name, value]) => Boolean(token?.claims[name]) !== value,
  );
  if (isStale) await auth.currentUser?.getIdToken(true);
}

export type ProfileChange = Partial<Pick<User, 'name' | 'lang' | 'mutedTopics'>>;

export function changeProfile(
  firebase: Firebase,
  userId: string,
  change: ProfileChange,
): Promise<void> {
  return writeDocuments(firebase, { [`users/${userId}`]: change });
}
