import { testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';

const backend = testBackend();
const { addSeller, addReviewer, call } = backend;
const { submissionBy, photo, decide, pendingListing } = listingSteps(backend);

async function submitAsNewSeller(details, getChange = () => ({})) {
  const seller = await addSeller();
  const input = { ...submissionBy(seller, details), ...getChange(seller) };
  await call('submitListing', input, seller);
  return input;
}

async function findSignal({ listingId }, kind) {
  const { signals } = await call('getReviewContext', { listingId }, await addReviewer());
  return signals.find(signal => signal.kind === kind);
}

test('a unique listing has no signals', async () => {
  const { listingId } = await submitAsNewSeller({ locality: 'Alwal' });
  expect(await call('getReviewContext', { listingId }, await addReviewer())).toEqual({
    signals: [],
    previous: null,
  });
});

test('the same survey and door number are found however they are written', async () => {
  const original = await submitAsNewSeller({ locality: 'Uppal' }, () => ({
    ownership: { ownerName: 'A', surveyNumber: '41/A', doorNumber: '2-14' },
  }));
  const clone = await submitAsNewSeller(
    { locality: 'Uppal', address: 'Main Road', areaSqft: 1250 },
    () => ({
      ownership: { ownerName: 'B', surveyNumber: 'Sy. No. ౪౧-a', doorNumber: 'H.No 2/14' },
    }),
  );
  expect(await findSignal(clone, 'sameProperty')).toMatchObject({
    listingIds: [original.listingId],
  });
});

test('the same photo file in another listing is found', async () => {
  const usePhoto = seller => ({ media: [photo(seller, { sha256: 'same' })] });
  const original = await submitAsNewSeller({}, usePhoto);
  expect(await findSignal(await submitAsNewSeller({}, usePhoto), 'samePhoto')).toMatchObject({
    listingIds: [original.listingId],
  });
});

test('one RERA ID conflicts only under a different builder', async () => {
  const launch = {
    isNewLaunch: true,
    reraId: 'P00000000001',
    possessionDate: '2031-01-01',
    configurations: [2],
  };
  const other = await submitAsNewSeller({ ...launch, builderName: 'Other Homes' });
  await submitAsNewSeller({ ...launch, builderName: 'STONE  homes.' });
  expect(
    await findSignal(
      await submitAsNewSeller({ ...launch, builderName: 'Stone Homes' }),
      'reraConflict',
    ),
  ).toMatchObject({ listingIds: [other.listingId] });
});

test('an owner with four listings is signalled', async () => {
  const { seller, input } = await pendingListing();
  for (let index = 0; index < 3; index++) await call('submitListing', submissionBy(seller), seller);
  expect(await findSignal(input, 'manyListings')).toMatchObject({ count: 4 });
});

test('an earlier rejection is signalled, even after that listing is deleted', async () => {
  const { seller, input } = await pendingListing();
  await decide(await addReviewer(), input, { verdict: 'reject', stockReasons: ['duplicate'] });
  await call('deleteListing', { listingId: input.listingId }, seller);
  const repost = submissionBy(seller);
  await call('submitListing', repost, seller);
  expect(await findSignal(repost, 'earlierRejections')).toMatchObject({ count: 1 });
});
