import { serverTimestamp } from 'firebase/firestore';
import { as, write } from './support/database';
import { EARLIER } from './support/documents';
import { describeAccess, testFieldValues } from './support/matrix';

const EVERYTHING = ['read', 'list', 'create', 'update', 'delete'];

function describeOwnList(name, path, data, fields) {
  describeAccess(name, { path, data, change: data, allowed: { owner: EVERYTHING } });
  describe(`the fields of ${name}`, () => {
    testFieldValues(change => write(as('owner'), { [path]: { ...data, ...change } }), {
      ...fields,
      stray: { refuses: [1] },
    });
  });
}

describeOwnList(
  'a shortlist entry',
  'users/owner/shortlist/flat',
  { userId: 'owner', listingId: 'flat', addedAt: serverTimestamp() },
  {
    userId: { takes: ['owner'], refuses: ['stranger'] },
    listingId: { refuses: ['villa'] },
    addedAt: { refuses: [EARLIER] },
  },
);
