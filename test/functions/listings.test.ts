import { HOUR } from '../../domain/time';
import { getBillingKey } from '../../functions/src/helpers/accountToken';
import { refusalOf, testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';

const backend = testBackend();
const { call, clock, db, addSeller, addReviewer, read, readAll, timestamp } = backend;
const { photo, paper, submissionBy, decide, pendingListing, liveListing } = listingSteps(backend);

const withDetails = (input, details) => ({ ...input, details: { ...input.details, ...details } });
const withdraw = ({ listingId }, user, reason = 'sold') =>
  refusalOf(call('withdrawListing', { listingId, reason }, user));

async function draft() {
  const seller = await addSeller();
  const input = submissionBy(seller);
  const path = `listings/${input.listingId}`;
  await db.doc(path).set({ sellerId: seller.id, status: 'draft', createdAt: timestamp() });
  return { seller, input, path };
}

describe('submitting', () => {
  test('makes a pending listing under the verified name, with nothing private in it', async () => {
    const { seller, input, stored } = await pendingListing();
    expect(await stored()).toEqual({
      billingKey: getBillingKey(input.listingId),
      confirmedAt: backend.timestamp(),
      isConfirmationDue: false,
      water: null,
      priceHistory: [],
      ...input.details,
      id: input.listingId,
      sellerId: seller.id,
      sellerName: 'Meera Varma',
      sellerKind: 'owner',
      status: 'pending',
      revision: 1,
      pricePerSqft: 5000,
      searchKeys: expect.objectContaining({ mode_locality_bhk: 'sale|Kondapur|2' }),
      lat: expect.closeTo(17.46, 1),
      lng: expect.closeTo(78.36, 1),
      media: input.media.map(item => ({ ...item, durationSec: null })),
      checks: null,
      rejection: null,
      rejectReason: null,
      withdrawReason: null,
      viewCount: 0,
      dailyViews: {},
      enquiryCount: 0,
      createdAt: timestamp(),
      updatedAt: timestamp(),
      submittedAt: timestamp(),
      publishedAt: null,
      deletedAt: null,
    });
  });

  test("replaces a draft's parts and keeps its age", async () => {
    const { seller, input, path } = await draft();
    const [createdAt, sellerId] = [timestamp(), seller.id];
    await db.doc(`${path}/media/old`).set({ id: 'old' });
    await db.doc(`${path}/papers/old`).set({ id: 'old' });
    clock.advance(HOUR);
    await call('submitListing', input, seller);

    expect(await read(path)).toMatchObject({ createdAt, submittedAt: timestamp() });
    expect((await readAll(`${path}/media`)).sort((a, b) => a.order - b.order)).toMatchObject(
      input.media.map(item => ({ ...item, sellerId, uploadState: 'done' })),
    );
    expect(new Set(await readAll(`${path}/papers`))).toEqual(
      new Set(input.papers.map(item => ({ ...item, sellerId, contentType: 'image/jpeg' }))),
    );
    expect(await read(`${path}/private/ownership`)).toEqual({ ...input.ownership, sellerId });
  });

  test.each([draft, liveListing])("cannot take someone else's %p", async make => {
    const [{ input }, other] = [await make(), await addSeller()];
    const data = { ...submissionBy(other), listingId: input.listingId };
    expect(await refusalOf(call('submitListing', data, other))).toEqual({ code: 'forbidden' });
  });

  test("needs the owner's authority from an agent", async () => {
    const agent = await addSeller({ sellerKind: 'agent' });
    const input = submissionBy(agent);
    expect(await refusalOf(call('submitListing', input, agent))).toEqual({
      code: 'invalid',
      field: 'papers',
      problem: 'paperMissing',
    });
    input.papers.push(paper(agent, 'ownerAuthority'));
    expect(await call('submitListing', input, agent)).toEqual({ status: 'pending' });
  });

  test('twice at once makes one revision', async () => {
    const { seller, input, path } = await draft();
    await Promise.all([call('submitListing', input, seller), call('submitListing', input, seller)]);
    expect((await read(path)).revision).toBe(1);
  });

  test.each([pendingListing, liveListing])('the same content leaves a %p untouched', async make => {
    const { seller, input, stored } = await make({ pin: { lng: 78.36, lat: 17.46 } });
    const before = await stored();
    clock.advance(HOUR);
    for (const papers of [input.papers, input.papers.toReversed()]) {
      expect(await call('submitListing', { ...input, papers }, seller)).toEqual({
        status: before.status,
      });
    }
    expect(await stored()).toEqual(before);
  });

  test('a rejected or withdrawn listing makes it pending, with a clean slate', async () => {
    const { seller, input, stored } = await pendingListing();
    await decide(await addReviewer(), input, { verdict: 'reject', note: 'Unreadable deed' });
    await call('submitListing', input, seller);
    expect(await stored()).toMatchObject({
      status: 'pending',
      revision: 2,
      rejection: null,
      rejectReason: null,
    });
    await withdraw(input, seller);
    await call('submitListing', input, seller);
    expect(await stored()).toMatchObject({ status: 'pending', revision: 3, withdrawReason: null });
  });
});

describe('editing a live listing', () => {
  test.each([
    ['price', input => withDetails(input, { price: 66_00_000 })],
    ['area', input => withDetails(input, { areaSqft: 1000 })],
    ['address', input => withDetails(input, { address: 'Another Road' })],
    ['owner', input => ({ ...input, ownership: { ...input.ownership, ownerName: 'Ravi' } })],
    ['papers', (input, seller) => ({ ...input, papers: [paper(seller)] })],
    ['photos', (input, seller) => ({ ...input, media: [...input.media, photo(seller)] })],
  ])('sends it back for review when its %s changes', async (_part, edit) => {
    const { seller, input, stored } = await liveListing();
    await db.doc(`listings/${input.listingId}`).update({ viewCount: 7 });
    expect(await call('submitListing', edit(input, seller), seller)).toEqual({ status: 'pending' });
    expect(await stored()).toMatchObject({
      status: 'pending',
      revision: 2,
      checks: null,
      viewCount: 7,
    });
  });

  test.each([
    ['new wording', input => withDetails(input, { title: 'Sunny flat' })],
    ['another photo order', input => ({ ...input, media: input.media.toReversed() })],
    ['a photo less', input => ({ ...input, media: input.media.slice(1) })],
  ])('keeps it live with %s', async (_change, edit) => {
    const { seller, input, stored } = await liveListing();
    const { details, media } = edit(input);
    expect(await call('submitListing', edit(input), seller)).toEqual({ status: 'live' });
    expect(await stored()).toMatchObject({
      ...details,
      media,
      status: 'live',
      revision: 1,
      checks: { reraStatus: 'pass' },
    });
  });
});

describe('withdrawing', () => {
  test.each([pendingListing, liveListing])('takes a %p away, once', async make => {
    const { seller, input, stored } = await make();
    expect(await withdraw(input, seller)).toBeNull();
    expect(await withdraw(input, seller, 'other')).toBeNull();
    expect(await stored()).toMatchObject({ status: 'withdrawn', withdrawReason: 'sold' });
  });

  test('is for the seller of a submitted listing', async () => {
    const [{ seller, input }, live] = [await draft(), await liveListing()];
    expect(await withdraw(input, seller)).toEqual({ code: 'wrongStatus' });
    expect(await withdraw(live.input, seller)).toEqual({ code: 'forbidden' });
    expect(await withdraw({ listingId: 'missing' }, seller)).toEqual({ code: 'notFound' });
  });
});
