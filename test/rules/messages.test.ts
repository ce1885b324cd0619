import { collection, getDocsFromServer, query, serverTimestamp, where } from 'firebase/firestore';
import { MAX_MESSAGE_LENGTH } from '../../domain/messaging/message';
import { as, isAllowed, seedDocuments, write } from './support/database';
import { EARLIER, text, userDocument } from './support/documents';
import { describeAccess, read, testFieldValues } from './support/matrix';

const THREAD = {
  listingId: 'flat',
  buyerId: 'owner',
  sellerId: 'seller',
  names: { buyer: 'Ananya', seller: 'Srinivas' },
  visibleTo: ['owner', 'seller'],
  lastMessage: { text: 'Hello' },
};
const UNSTARTED_THREAD = { ...THREAD, visibleTo: [], lastMessage: null };
const MESSAGE_PATH = 'threads/chat/messages/first';
const MESSAGE = {
  id: 'first',
  threadId: 'chat',
  senderId: 'owner',
  recipientId: 'seller',
  text: 'Hello',
  sentAt: serverTimestamp(),
  readAt: null,
};
const FROM_SELLER = { senderId: 'seller', recipientId: 'owner' };

async function sendMessage({ userId = 'owner', change = {}, documents = {} } = {}) {
  await seedDocuments({
    'threads/chat': THREAD,
    'users/seller': userDocument('seller'),
    [MESSAGE_PATH]: null,
    ...documents,
  });
  return write(as(userId), { [MESSAGE_PATH]: { ...MESSAGE, ...change } });
}

describeAccess('a thread', {
  path: 'threads/chat',
  data: THREAD,
  change: { lastMessage: null },
  listedBy: { buyerId: 'owner' },
  allowed: { owner: ['read', 'list'] },
});

describeAccess('a message', {
  path: MESSAGE_PATH,
  data: MESSAGE,
  change: { text: 'Edited' },
  given: { 'threads/chat': THREAD },
  allowed: { owner: ['read', 'list', 'create'] },
});

describe('the fields of a message', () => {
  const characters = ['x', 'ఇ', '🏠'];
  testFieldValues(change => sendMessage({ change }), {
    text: {
      takes: [
        'a',
        'two\nlines',
        text(1000),
        ...characters.map(character => character.repeat(MAX_MESSAGE_LENGTH)),
      ],
      refuses: [
        '',
        ' \n',
        7,
        null,
        ...characters.map(character => character.repeat(MAX_MESSAGE_LENGTH + 1)),
      ],
    },
    id: { refuses: ['second'] },
    threadId: { refuses: ['other'] },
    senderId: { refuses: ['seller'] },
    recipientId: { refuses: ['owner', 'stranger'] },
    sentAt: { refuses: [EARLIER] },
    readAt: { refuses: [serverTimestamp()] },
    isProcessed: { refuses: [true] },
  });
});

test.each([
  ['the seller replies', true, { userId: 'seller', change: FROM_SELLER }],
  [
    'a third party writes in their own name',
    false,
    { userId: 'stranger', change: { senderId: 'stranger', recipientId: 'owner' } },
  ],
  [
    'the recipient has blocked the sender',
    false,
    { documents: { 'users/seller/blocks/owner': {} } },
  ],
  [
    'the sender has blocked the recipient',
    false,
    { documents: { 'users/owner/blocks/seller': {} } },
  ],
  [
    'the recipient is deleted',
    false,
    { documents: { 'threads/chat': { ...THREAD, names: { buyer: 'Ananya', seller: null } } } },
  ],
  [
    'it is the first and the listing is live',
    true,
    { documents: { 'threads/chat': UNSTARTED_THREAD, 'listings/flat': { status: 'live' } } },
  ],
  [
    'it is the first and the listing is withdrawn',
    false,
    { documents: { 'threads/chat': UNSTARTED_THREAD, 'listings/flat': { status: 'withdrawn' } } },
  ],
])('when %s, a message is allowed: %s', async (_, expected, options) => {
  expect(await isAllowed(sendMessage(options))).toBe(expected);
});

test.each([
  ['owner', true],
  ['seller', false],
])('before the first message, %s may read the thread: %s', async (userId, expected) => {
  await seedDocuments({ 'threads/chat': UNSTARTED_THREAD, 'users/seller': userDocument('seller') });
  expect(await isAllowed(read(as(userId), 'threads/chat'))).toBe(expected);
});

test.each([
  ['seller', true],
  ['stranger', false],
])("%s may list the threads in the seller's inbox: %s", async (userId, expected) => {
  await seedDocuments({ 'threads/chat': THREAD, 'users/seller': userDocument('seller') });
  const inboxQuery = query(
    collection(as(userId), 'threads'),
    where('visibleTo', 'array-contains', 'seller'),
  );
  expect(await isAllowed(getDocsFromServer(inboxQuery))).toBe(expected);
});
