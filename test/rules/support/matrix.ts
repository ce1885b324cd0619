import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { as, isAllowed, plant } from './database';
import { EARLIER, userDocument } from './documents';

const ACTORS = ['signedOut', 'stranger', 'owner', 'reviewer'];

export const read = (db, path) => getDocFromServer(doc(db, path));

export const list = (db, path, equalTo = {}) =>
  getDocsFromServer(
    query(
      collection(db, path),
      ...Object.entries(equalTo).map(([field, value]) => where(field, '==', value)),
    ),
  );

export const update = (db, path, change) => updateDoc(doc(db, path), change);

const ACTIONS = {
  read: (db, { path }) => read(db, path),
  list: (db, { path, listedBy }) => list(db, doc(db, path).parent.path, listedBy),
  create: (db, { path, data }) => setDoc(doc(db, path), data),
  update: (db, { path, change }) => update(db, path, change),
  delete: (db, { path }) => deleteDoc(doc(db, path)),
};

async function actionsOpenTo(db, subject) {
  const open = [];
  for (const [action, attempt] of Object.entries(ACTIONS)) {
    await plant({ ...subject.given, [subject.path]: action === 'create' ? null : subject.data });
    if (await isAllowed(attempt(db, subject))) open.push(action);
  }
  return open;
}

/**
 * Tries every action on one document as every kind of user. What `allowed` omits must be denied.
 * `change` is the update to try, `listedBy` the query's filters, `given` other documents needed.
 */
export function describeAccess(name, subject) {
  const allowedTo = actor => subject.allowed[actor] ?? [];
  const privileged = Object.keys(subject.allowed).filter(id => subject.path !== `users/${id}`);

  describe(name, () => {
    for (const actor of ACTORS) {
      test(`${actor} may ${allowedTo(actor).join(', ') || 'do nothing'}`, async () => {
        expect(await actionsOpenTo(as(actor), subject)).toEqual(allowedTo(actor));
      });
    }

    for (const actor of privileged) {
      test.each([
        ['deleted', userDocument(actor, { roles: ['reviewer'], deletedAt: EARLIER })],
        ['gone', null],
      ])(`${actor} may do nothing once the account is %s`, async (_, account) => {
        await plant({ [`users/${actor}`]: account });
        expect(await actionsOpenTo(as(actor), subject)).toEqual([]);
      });
    }

    if (privileged.includes('reviewer')) {
      test.each([
        ['the claim without the role', 'stranger', { reviewer: true }],
        ['the role without the claim', 'reviewer', {}],
      ])('%s makes no reviewer', async (_, userId, claims) => {
        expect(await actionsOpenTo(as(userId, claims), subject)).toEqual(allowedTo('stranger'));
      });
    }
  });
}

/** Saves each value of each field in turn. `fields` is `{name: {takes, refuses}}`. */
export function testFieldValues(save, fields) {
  test.each(Object.entries(fields))('checks %s', async (field, { takes = [], refuses }) => {
    const taken = [];
    for (const value of [...takes, ...refuses]) {
      if (await isAllowed(save({ [field]: value }))) taken.push(value);
    }
    expect(taken).toEqual(takes);
  });
}
