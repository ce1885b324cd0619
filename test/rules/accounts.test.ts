import { deleteField } from 'firebase/firestore';
import { LANGUAGES } from '../../domain/language';
import { PUSH_TOPICS } from '../../domain/push';
import { MAX_NAME_LENGTH } from '../../domain/user';
import { as, isAllowed } from './support/database';
import { EARLIER, text, userDocument } from './support/documents';
import { describeAccess, read, testFieldValues, update } from './support/matrix';

describeAccess('a user', {
  path: 'users/owner',
  data: userDocument('owner'),
  change: { name: 'Ananya R', lang: 'te' },
  allowed: { owner: ['read', 'update'] },
});

describeAccess('a deleted user', {
  path: 'users/owner',
  data: userDocument('owner', { deletedAt: EARLIER }),
  change: { name: 'Ananya R' },
  allowed: {},
});

describeAccess('a seller application', {
  path: 'sellerApplications/owner',
  data: { userId: 'owner', status: 'pending' },
  change: { status: 'verified' },
  listedBy: { status: 'pending' },
  allowed: { owner: ['read'], reviewer: ['read', 'list'] },
});

describe("a user's own update", () => {
  testFieldValues(change => update(as('owner'), 'users/owner', change), {
    name: {
      takes: [text(MAX_NAME_LENGTH), 'అ'.repeat(MAX_NAME_LENGTH)],
      refuses: ['', '  ', text(MAX_NAME_LENGTH + 1), 7, ['A'], null, deleteField()],
    },
    lang: { takes: LANGUAGES, refuses: ['ta', null, deleteField()] },
    mutedTopics: {
      takes: [[], PUSH_TOPICS],
      refuses: [['news'], ['messages', 'messages'], 'messages', deleteField()],
    },
    id: { refuses: ['reviewer'] },
    phone: { refuses: ['+919000000009', deleteField()] },
    roles: { refuses: [['seeker'], ['seeker', 'seller', 'reviewer']] },
    sellerVerified: { refuses: [true] },
    sellerKind: { refuses: ['builder'] },
    verifiedName: { refuses: ['Someone Else'] },
    termsAcceptedAt: { refuses: [new Date(0)] },
    createdAt: { refuses: [new Date(0)] },
    deletedAt: { refuses: [EARLIER, deleteField()] },
    nickname: { refuses: ['Anu'] },
  });
});

test('a newcomer learns that they have no document yet, and nobody else does', async () => {
  expect((await read(as('newcomer'), 'users/newcomer')).exists()).toBe(false);
  expect(await isAllowed(read(as('stranger'), 'users/newcomer'))).toBe(false);
});

test('a user learns that they have not applied yet, and a stranger does not', async () => {
  expect((await read(as('owner'), 'sellerApplications/owner')).exists()).toBe(false);
  expect(await isAllowed(read(as('stranger'), 'sellerApplications/owner'))).toBe(false);
});
