import { MAX_NEW_THREADS_PER_DAY } from '../../domain/messaging/message';
import { DAY } from '../../domain/time';
import { processMessage } from '../../functions/src/services/messaging/processMessage';
import { refusalOf, testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';
import { createThread, storeMessage } from '../support/backendThreads';

const backend = testBackend();
const { addUser, call, clock, push, readAll } = backend;
const { liveListing, pendingListing } = listingSteps(backend);

const requestThread = ({ input }, user) => call('openThread', { listingId: input.listingId }, user);

describe('openThread', () => {
  test('returns the same thread on a second call', async () => {
    const { threadId, listingId, buyer } = await createThread(backend);
    expect(await call('openThread', { listingId }, buyer)).toEqual({ threadId });
  });

  test('leaves the thread out of both inboxes', async () => {
    expect((await (await createThread(backend)).readThread()).visibleTo).toEqual([]);
  });

  test("refuses the caller's own listing", async () => {
    const listing = await liveListing();
    expect(await refusalOf(requestThread(listing, listing.seller))).toEqual({ code: 'ownListing' });
  });

  test('refuses a listing that is not live', async () => {
    expect(await refusalOf(requestThread(await pendingListing(), await addUser()))).toEqual({
      code: 'listingNotLive',
    });
  });

  test('refuses a buyer whom the seller has blocked', async () => {
    const [listing, buyer] = [await liveListing(), await addUser()];
    await backend.collections
      .getBlocks(listing.seller.id)
      .doc(buyer.id)
      .set({ blockedId: buyer.id });
    expect(await refusalOf(requestThread(listing, buyer))).toEqual({ code: 'blocked' });
  });

  test('limits new threads until the next day', async () => {
    const [listing, buyer] = [await (await liveListing()).stored(), await addUser()];
    const requestCopy = async index => {
      await backend.collections.listings.doc(`copy-${index}`).set(listing);
      return refusalOf(call('openThread', { listingId: `copy-${index}` }, buyer));
    };
    for (let index = 0; index < MAX_NEW_THREADS_PER_DAY; index++)
      expect(await requestCopy(index)).toBeNull();
    expect(await requestCopy('extra')).toEqual({ code: 'threadLimit' });
    clock.advance(DAY);
    expect(await requestCopy('extra')).toBeNull();
  });
});

describe('processMessage', () => {
  test('counts one enquiry when two first messages race', async () => {
    const thread = await createThread(backend);
    await Promise.all([thread.sendMessage(thread.buyer), thread.sendMessage(thread.buyer)]);
    expect((await thread.readListing()).enquiryCount).toBe(1);
    expect(
      push.getMessages(thread.seller).filter(({ title }) => title.startsWith('New enquiry')),
    ).toHaveLength(1);
  });

  test('changes nothing when an event is delivered twice', async () => {
    const thread = await createThread(backend);
    const message = await storeMessage(backend, thread, thread.buyer, 'Available?');
    await processMessage(backend, message);
    await processMessage(backend, message);
    expect((await thread.readThread()).unreadCounts).toEqual({ buyer: 0, seller: 1 });
    expect(
      push.getMessages(thread.seller).filter(({ body }) => body.includes('Available?')),
    ).toHaveLength(1);
  });

  test('keeps the newest preview when events arrive out of order', async () => {
    const thread = await createThread(backend);
    const older = await storeMessage(backend, thread, thread.buyer, 'older');
    await thread.sendMessage(thread.buyer, 'newer');
    await processMessage(backend, older);
    expect((await thread.readThread()).lastMessage.text).toBe('newer');
  });
});

describe('markThreadRead', () => {
  test('marks only the messages that the caller received', async () => {
    const { threadId, buyer, seller, sendMessage, readThread } = await createThread(backend);
    await sendMessage(buyer, 'question');
    await sendMessage(seller, 'answer');
    await call('markThreadRead', { threadId }, seller);
    expect(await readAll(`threads/${threadId}/messages`, { readAt: null })).toMatchObject([
      { text: 'answer' },
    ]);
    expect((await readThread()).unreadCounts).toEqual({ buyer: 1, seller: 0 });
  });

  test('leaves no unread count for a message that was read before its trigger ran', async () => {
    const thread = await createThread(backend);
    await thread.sendMessage(thread.buyer);
    const message = await storeMessage(backend, thread, thread.buyer);
    await call('markThreadRead', { threadId: thread.threadId }, thread.seller);
    await processMessage(backend, message);
    expect((await thread.readThread()).unreadCounts.seller).toBe(0);
  });

  test('refuses a third party', async () => {
    const { threadId } = await createThread(backend);
    expect(await refusalOf(call('markThreadRead', { threadId }, await addUser()))).toEqual({
      code: 'notFound',
    });
  });
});

describe('submitFlag on a thread', () => {
  const flagThread = (subjectId, user) =>
    call('submitFlag', { kind: 'thread', subjectId, reason: 'fraud', note: '' }, user);

  test('copies the latest messages for the reviewers', async () => {
    const { threadId, buyer, seller, sendMessage } = await createThread(backend);
    await sendMessage(buyer, 'Hello');
    await sendMessage(seller, 'Send the OTP');
    await flagThread(threadId, buyer);
    expect(await readAll('flags', { subjectId: threadId })).toMatchObject([
      {
        accusedId: seller.id,
        excerpt: [
          { isFromReporter: true, text: 'Hello' },
          { isFromReporter: false, text: 'Send the OTP' },
        ],
      },
    ]);
  });

  test('refuses a reviewer who is not a party', async () => {
    const { threadId } = await createThread(backend);
    expect(await refusalOf(flagThread(threadId, await backend.addReviewer()))).toEqual({
      code: 'notFound',
    });
  });
});
