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
import { as, isAllowed, seedDocuments } from './database';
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

async function listAllowedActions(db, { path, data, change, listedBy, given }) {
  const reference = doc(db, path);
  await seedDocuments({ ...given, [path]: null });
  const isCreateAllowed = await isAllowed(setDoc(reference, data));
  await seedDocuments({ [path]: data });
  const results = {
    read: await isAllowed(read(db, path)),
    list: await isAllowed(list(db, reference.parent.path, listedBy)),
    create: isCreateAllowed,
    update: await isAllowed(update(db, path, change)),
    delete: await isAllowed(deleteDoc(reference)),
  };
  return Object.keys(results).filter(action => results[action]);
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
        expect(await listAllowedActions(as(actor), subject)).toEqual(allowedTo(actor));
      });
    }

    for (const actor of privileged) {
      test.each([
        ['deleted', userDocument(actor, { roles: ['reviewer'], deletedAt: EARLIER })],
        ['gone', null],
      ])(`${actor} may do nothing once the account is %s`, async (_, account) => {
        await seedDocuments({ [`users/${actor}`]: account });
        expect(await listAllowedActions(as(actor), subject)).toEqual([]);
      });
    }

    if (privileged.includes('reviewer')) {
      test.each([
        ['the claim without the role', 'stranger', { reviewer: true }],
        ['the role without the claim', 'reviewer', {}],
      ])('%s makes no reviewer', async (_, userId, claims) => {
        expect(await listAllowedActions(as(userId, claims), subject)).toEqual(
          allowedTo('stranger'),
        );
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
