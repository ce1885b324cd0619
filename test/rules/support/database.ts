import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';
import { userDocument } from './documents';
import { loadRules, PROJECT_ID, requestEvents, RULES_SOURCE } from './project';

const USERS = {
  owner: userDocument('owner'),
  stranger: userDocument('stranger'),
  reviewer: userDocument('reviewer', { roles: ['seeker', 'reviewer'] }),
};

let environment;
let adminDb;
const connections = new Map();

/** Firestore as this user sees it. Only `reviewer` has the reviewer's claim, unless given. */
export function as(userId, claims = { reviewer: userId === 'reviewer' }) {
  const key = JSON.stringify([userId, claims]);
  if (!connections.has(key)) {
    const context =
      userId === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId, claims);
    connections.set(key, context.firestore());
  }
  return connections.get(key);
}

/** Writes `{path: data}` in one batch. Null deletes. */
export function write(db, documents) {
  const batch = writeBatch(db);
  for (const [path, data] of Object.entries(documents)) {
    if (data) batch.set(doc(db, path), data);
    else batch.delete(doc(db, path));
  }
  return batch.commit();
}

/** Writes `documents` as the server does, bypassing the rules. */
export const seedDocuments = documents => write(adminDb, documents);

// `withSecurityRulesDisabled` opens a connection per call, which costs more than the write.
function connectAsAdmin({ host, port }) {
  const db = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'admin'));
  // The emulator's admin token, unrelated to the test user `owner`.
  connectFirestoreEmulator(db, host, port, { mockUserToken: 'owner' });
  return db;
}

/** Any failure but a refusal by the rules fails the test. */
export async function isAllowed(attempt) {
  try {
    await attempt;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    requestEvents.emit('denial', error.message);
    return false;
  }
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await loadRules(RULES_SOURCE);
  adminDb = connectAsAdmin(environment.emulators.firestore);
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seedDocuments(
    Object.fromEntries(Object.values(USERS).map(user => [`users/${user.id}`, user])),
  );
});

afterAll(() => Promise.all([environment.cleanup(), deleteApp(adminDb.app)]));
