import { DAY } from '../../domain/time';
import { createAccountToken } from '../../functions/src/helpers/accountToken';
import { purgeDeletedListings } from '../../functions/src/services/listings/deleteListing';
import { advanceOpenPurchases } from '../../functions/src/services/reports/advancePurchase';
import { refusalOf, testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';
import { purchaseReport, submitFindings } from '../support/backendReports';
import { injectCommitFailures } from '../support/injectFailure';

const backend = testBackend();
const { addUser, addReviewer, billing, call, clock, read, readAll } = backend;
const { liveListing, decide } = listingSteps(backend);

async function createOrder(buyer?) {
  const listing = await liveListing();
  const { listingId } = listing.input;
  const user = buyer ?? (await addUser());
  return { ...(await purchaseReport(backend, user, listingId)), listing, listingId, buyer: user };
}

async function declineAsReviewer({ id }) {
  return call(
    'declineOrder',
    { orderId: id, reason: 'The office has no records.' },
    await addReviewer(),
  );
}

describe('submitReceipt', () => {
  test('records fifty simultaneous submissions as one purchase', async () => {
    const [{ input }, buyer] = [await liveListing(), await addUser()];
    const { accountToken } = await call('getReportOffer', { listingId: input.listingId }, buyer);
    const receipt = billing.createPayment(accountToken);
    await Promise.all(Array.from({ length: 50 }, () => call('submitReceipt', { receipt }, buyer)));
    expect(await readAll('purchases', { userId: buyer.id })).toMatchObject([{ state: 'paid' }]);
  });

  test('refuses a forged receipt', async () => {
    expect(await refusalOf(call('submitReceipt', { receipt: 'forged' }, await addUser()))).toEqual({
      code: 'receiptInvalid',
    });
  });

  test("refuses someone else's receipt", async () => {
    const { receipt } = await createOrder();
    expect(await refusalOf(call('submitReceipt', { receipt }, await addUser()))).toEqual({
      code: 'receiptInvalid',
    });
  });

  test('refunds one of two racing payments for the same report', async () => {
    const [{ input }, buyer] = [await liveListing(), await addUser()];
    await Promise.all([1, 2].map(() => purchaseReport(backend, buyer, input.listingId)));
    const purchases = await readAll('purchases', { userId: buyer.id });
    expect(purchases.map(({ state }) => state).sort()).toEqual(['paid', 'refunded']);
  });

  test('refunds a payment that matches no listing', async () => {
    const { receipt } = await purchaseReport(backend, await addUser(), 'missing');
    expect(billing.isRefunded(receipt)).toBe(true);
  });

  test('accepts a new payment after a refund', async () => {
    const order = await createOrder();
    await declineAsReviewer(order);
    const { readPurchase } = await purchaseReport(backend, order.buyer, order.listingId);
    expect((await readPurchase()).state).toBe('paid');
  });
});

test('the offer says when the report is already bought', async () => {
  const { buyer, listingId } = await createOrder();
  expect((await call('getReportOffer', { listingId }, buyer)).isAlreadyBought).toBe(true);
});

describe('recordFindings', () => {
  test("fulfils the order in the buyer's language", async () => {
    const { listingId, readPurchase } = await createOrder(await addUser({ lang: 'hi' }));
    await submitFindings(backend, listingId);
    expect(await readPurchase()).toMatchObject({
      state: 'ready',
      trustScore: 100,
      sections: { approvals: expect.stringContaining('झील क्षेत्र: ठीक') },
    });
  });

  test('sends a listing with a serious finding back to review, once if retried', async () => {
    const { listing, listingId } = await createOrder();
    const changes = { courts: { result: 'serious', note: 'A partition suit is pending.' } };
    await submitFindings(backend, listingId, { changes });
    await submitFindings(backend, listingId, { changes });
    expect(await listing.stored()).toMatchObject({ status: 'pending', revision: 2 });
  });

  test('refuses a reviewer who ordered the report', async () => {
    const { listingId, buyer } = await createOrder(await addReviewer());
    expect(await refusalOf(submitFindings(backend, listingId, { reviewer: buyer }))).toEqual({
      code: 'ownCase',
    });
  });

  test('refuses a check dated over a week ago', async () => {
    const { listingId } = await createOrder();
    const changes = { courts: { checkedOn: '2020-01-01' } };
    expect(await refusalOf(submitFindings(backend, listingId, { changes }))).toMatchObject({
      problem: 'dateNotRecent',
    });
  });
});

test.each([
  ['six days later', 'ready', 6 * DAY, null],
  ['seven days later', 'paid', 7 * DAY, null],
  ['after a price cut', 'ready', 0, { price: 55_00_000 }],
  ['after the area changed', 'paid', 0, { areaSqft: 1300 }],
])("%s, a later buyer's purchase is %s", async (_, expectedState, delay, edit) => {
  const {
    listing: { input, seller },
    listingId,
  } = await createOrder();
  await submitFindings(backend, listingId);
  clock.advance(delay);
  if (edit) {
    await call('submitListing', { ...input, details: { ...input.details, ...edit } }, seller);
    await decide(await addReviewer(), input, { revision: 2 });
  }
  const { readPurchase } = await purchaseReport(backend, await addUser(), listingId);
  expect((await readPurchase()).state).toBe(expectedState);
});

test('a deleted listing is purged only after its paid report is delivered', async () => {
  const { listing, listingId, readPurchase } = await createOrder();
  await call('deleteListing', { listingId }, listing.seller);
  await submitFindings(backend, listingId);
  await purgeDeletedListings(backend);
  expect(await listing.stored()).toBeUndefined();
  expect((await read((await readPurchase()).pdfPath)).base64).toMatch(/^JVBER/);
});

describe('refunds', () => {
  test('an order is refunded when it is seven days old', async () => {
    const { readPurchase } = await createOrder();
    clock.advance(7 * DAY);
    await advanceOpenPurchases(backend);
    expect(await readPurchase()).toMatchObject({ state: 'refunded', failureReason: 'timedOut' });
  });

  test('a refund that errors is retried', async () => {
    const order = await createOrder();
    jest.spyOn(billing, 'refund').mockRejectedValueOnce(new Error('HTTP 503'));
    await declineAsReviewer(order);
    expect((await order.readPurchase()).state).toBe('failed');
    await advanceOpenPurchases(backend);
    expect((await order.readPurchase()).state).toBe('refunded');
  });
});

// Commits 0 and 4 count calls. The others store the payment, purchase, order, findings and report.
test.each([0, 1, 2, 3, 4, 5, 6])(
  'a failure of commit %i ends in exactly one report or one refund',
  async failingIndex => {
    const [{ input }, buyer, reviewer] = [
      await liveListing(),
      await addUser(),
      await addReviewer(),
    ];
    const receipt = billing.createPayment(createAccountToken(buyer.id, input.listingId));
    const sendReceipt = () => call('submitReceipt', { receipt }, buyer);

    const restoreCommits = injectCommitFailures(index => index === failingIndex);
    await sendReceipt().catch(sendReceipt);
    await refusalOf(submitFindings(backend, input.listingId, { reviewer }));
    expect(restoreCommits()).toBeGreaterThan(failingIndex);

    await advanceOpenPurchases(backend);
    clock.advance(7 * DAY);
    await advanceOpenPurchases(backend);
    const expectedState = [4, 5].includes(failingIndex) ? 'refunded' : 'ready';
    expect(await readAll('purchases', { userId: buyer.id })).toMatchObject([
      { state: expectedState },
    ]);
    expect(billing.isRefunded(receipt)).toBe(expectedState === 'refunded');
  },
);
