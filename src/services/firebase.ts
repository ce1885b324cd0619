import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/calls/contract';

export interface Firebase {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Auth stores its session under the app's `name`, so apps with different names share none. */
export function openFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  name = 'pakka',
): Firebase {
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
