import { randomInt } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { openEmulatedFirebase } from '../../dev/emulatedFirebase';
import { signInThroughInbox } from '../../dev/signInThroughInbox';
import { currentStack, webOrigin } from '../../dev/stack/environment';
import { refusalOf } from '../support/backend';

const stack = currentStack();
const firebase = openEmulatedFirebase({ stack, persistence: inMemoryPersistence });
const call = (name, data) => refusalOf(httpsCallable(firebase.functions, name)(data));

afterAll(() => deleteApp(firebase.auth.app));

test("the app's SDK signs in, is admitted and reads a refusal's facts", async () => {
  const profile = { name: 'Meera', role: 'seeker', acceptsTerms: true, lang: 'en' };
  expect(await call('createProfile', profile)).toEqual({ code: 'signedOut' });

  await signInThroughInbox(firebase, webOrigin(stack), String(randomInt(9848e6, 9849e6)));
  expect(await call('createProfile', { name: 'x'.repeat(70_000) })).toEqual({ code: 'tooLarge' });
  expect(await call('createProfile', { ...profile, acceptsTerms: false })).toEqual({
    code: 'invalid',
    field: 'acceptsTerms',
    problem: 'consentNeeded',
  });
  expect(await call('createProfile', profile)).toBeNull();
});
