import { serverTimestamp } from 'firebase/firestore';
import { as, write } from './support/database';
import { EARLIER, text } from './support/documents';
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

describeOwnList(
  'a block',
  'users/owner/blocks/stranger',
  { blockedId: 'stranger', name: 'Ravi' },
  {
    blockedId: { refuses: ['reviewer'] },
    name: { takes: [text(80)], refuses: [text(81), null] },
  },
);

describeOwnList(
  'a push token',
  'users/owner/pushTokens/abc',
  { token: 'abc', updatedAt: serverTimestamp() },
  {
    token: { takes: [text(500)], refuses: ['', text(501), 7] },
    updatedAt: { refuses: [EARLIER] },
  },
);
