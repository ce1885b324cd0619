import { signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import type { CallInput, CallName, CallResult } from '../domain/calls/contract';
import { CODE_LENGTH } from '../domain/signInCode';
import type { Firebase } from '../src/services/firebase';
import { readInbox } from './readInbox';

const CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/**
 * Signs in as a person would: asks for a code, reads it in the stand-in inbox at `origin`, and
 * sends it back. The server's limits apply, and a refusal rejects with the callable's own error.
 */
export async function signInThroughInbox(
  { auth, functions }: Firebase,
  origin: string,
  typedPhone: string,
): Promise<void> {
  const call = async <Name extends CallName>(name: Name, input: CallInput<Name>) =>
    (await httpsCallable<CallInput<Name>, CallResult<Name>>(functions, name)(input)).data;

  await signOut(auth);
  const { phone } = await call('requestCode', { phone: typedPhone, lang: 'en' });
  const [newest] = await readInbox(origin, phone);
  const code = newest?.text.match(CODE)?.[0];
  if (!code) throw new Error(`The inbox holds no code for ${phone}.`);
  const { token } = await call('verifyCode', { phone, code });
  await signInWithCustomToken(auth, token);
}
