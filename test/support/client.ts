import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { openEmulatedFirebase } from '../../dev/emulatedFirebase';
import { seedContext } from '../../dev/seed/plant/context';
import { plantAccount } from '../../dev/seed/plant/plantAccount';
import { currentStack } from '../../dev/stack/environment';

/** A new account, and the app's own Firebase signed in to it. */
export const newClient = async (given = {}) => connectClient(await plantAccount(given));

export async function connectClient(account) {
  const firebase = openEmulatedFirebase({
    stack: currentStack(),
    persistence: inMemoryPersistence,
    name: randomUUID(),
  });
  await signInWithCustomToken(
    firebase.auth,
    await seedContext().auth.createCustomToken(account.id),
  );
  return { account, firebase, close: () => deleteApp(firebase.auth.app) };
}
