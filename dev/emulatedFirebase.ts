import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { openFirebase, type Firebase } from '../src/services/firebase';
import { HOST, type StackAddress } from './stack/addresses';

interface Options {
  stack: StackAddress;
  persistence: Persistence;
  name?: string;
  host?: string;
}

export function openEmulatedFirebase({ stack, persistence, name, host = HOST }: Options): Firebase {
  const { projectId, ports } = stack;
  const firebase = openFirebase({ projectId, apiKey: projectId }, persistence, name);
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
