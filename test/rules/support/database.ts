import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { userDocument } from './documents';

const USERS = {
  owner: userDocument('owner'),
  stranger: userDocument('stranger'),
  reviewer: userDocument('reviewer', { roles: ['seeker', 'reviewer'] }),
};

let environment;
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

/** Writes as the server does, past the rules. */
export const plant = documents =>
  environment.withSecurityRulesDisabled(context => write(context.firestore(), documents));

/** Any failure but a refusal by the rules fails the test. */
export async function isAllowed(attempt) {
  try {
    await attempt;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    // A project of its own, so that clearing it disturbs no other test and fires no trigger.
    projectId: `demo-pakka-rules-${process.env.JEST_WORKER_ID}`,
    firestore: { rules: readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8') },
  });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await plant(Object.fromEntries(Object.values(USERS).map(user => [`users/${user.id}`, user])));
});

afterAll(() => environment.cleanup());
