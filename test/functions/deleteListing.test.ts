import { refusalOf, testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';

const backend = testBackend();
const { addSeller, call, db, media, read, readAll } = backend;
const { liveListing, photo, submissionBy } = listingSteps(backend);
const isStored = async ({ storagePath }) => !!(await media.inspect(storagePath));

test('deleting removes the listing, its parts and its files, and retires its id', async () => {
  const { seller, input, stored } = await liveListing();
  const { listingId } = input;
  const other = await addSeller();
  expect(await refusalOf(call('deleteListing', { listingId }, other))).toEqual({
    code: 'forbidden',
  });

  await call('deleteListing', { listingId }, seller);
  await call('deleteListing', { listingId }, seller);
  expect(await stored()).toBeUndefined();
  expect(await db.doc(`listings/${listingId}`).listCollections()).toEqual([]);
  expect(await Promise.all([...input.media, ...input.papers].map(isStored))).not.toContain(true);
  expect(await readAll('attachments', { uploaderId: seller.id })).toEqual([]);

  const takeover = call('submitListing', { ...submissionBy(other), listingId }, other);
  expect(await refusalOf(takeover)).toEqual({ code: 'notFound' });
});

test('deleting a draft removes its uploads, but no file that it only names', async () => {
  const { seller, input } = await liveListing();
  const named = [photo(seller), photo(await addSeller()), input.media[0]];
  await db.doc('listings/draft').set({ sellerId: seller.id, status: 'draft' });
  for (const item of named) await db.doc(`listings/draft/media/${item.id}`).set(item);

  await call('deleteListing', { listingId: 'draft' }, seller);
  expect(await read('listings/draft')).toBeUndefined();
  expect(await Promise.all(named.map(isStored))).toEqual([false, true, true]);
});

test('relisting sends the same listing to review as a new revision, once', async () => {
  const { seller, input, stored } = await liveListing();
  const { listingId } = input;
  await call('withdrawListing', { listingId, reason: 'sold' }, seller);
  expect(await refusalOf(call('relistListing', { listingId }, await addSeller()))).toEqual({
    code: 'notFound',
  });
  await call('relistListing', { listingId }, seller);
  await call('relistListing', { listingId }, seller);
  expect(await stored()).toMatchObject({
    ...input.details,
    status: 'pending',
    revision: 2,
    checks: null,
  });
});
