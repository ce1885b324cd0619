import { CALLS } from '../../domain/calls/contract';
import { MINUTE } from '../../domain/time';
import { refusalOf, testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';

const backend = testBackend();
const { call, clock, auth, logs, addUser, addSeller, addReviewer, read, timestamp } = backend;
const { submissionBy } = listingSteps(backend);

const callsFor = (...levels) =>
  Object.keys(CALLS).filter(name => levels.includes(CALLS[name].access));
const codeFor = async (name, caller) => (await refusalOf(call(name, { stray: 1 }, caller))).code;

describe('access', () => {
  test.each(callsFor('signedIn', 'member', 'verifiedSeller', 'reviewer'))(
    '%s refuses the signed-out and the deleted',
    async name => {
      const deleted = await addSeller({ roles: ['reviewer'], deletedAt: timestamp() });
      expect(await codeFor(name)).toBe('signedOut');
      expect(await codeFor(name, deleted)).toBe('signedOut');
    },
  );

  test.each(callsFor('member', 'verifiedSeller', 'reviewer'))('%s needs a profile', async name => {
    expect(await codeFor(name, { id: 'newcomer', claims: { reviewer: true } })).toBe('forbidden');
  });

  test.each(callsFor('reviewer'))('%s needs the role in the document and the claim', async name => {
    const reviewer = await addReviewer();
    expect(await codeFor(name, { ...(await addUser()), claims: reviewer.claims })).toBe(
      'forbidden',
    );
    expect(await codeFor(name, { ...reviewer, claims: {} })).toBe('forbidden');
    expect(await codeFor(name, reviewer)).toBe('invalid');
  });

  test.each(callsFor('verifiedSeller'))('%s goes by the document, not the token', async name => {
    const [seller, seeker] = [await addSeller(), await addUser()];
    expect(await codeFor(name, { ...seeker, claims: seller.claims })).toBe('sellerNotVerified');
    expect(await codeFor(name, { ...seller, claims: seeker.claims })).toBe('invalid');
  });
});

describe('input', () => {
  test.each([
    ['large', { phone: '9'.repeat(70_000) }],
    ['deep', { phone: [[[[[[[]]]]]]] }],
  ])('that is too %s is refused before anything else', async (_how, data) => {
    expect(await refusalOf(call('decideListing', data))).toEqual({ code: 'tooLarge' });
  });

  test('is not cast, and its fault is named without being quoted', async () => {
    const seller = await addSeller();
    const refusalFor = details =>
      refusalOf(call('submitListing', submissionBy(seller, details), seller));
    expect(await refusalFor({ areaSqft: 49 })).toEqual({
      code: 'invalid',
      field: 'details.areaSqft',
      problem: 'areaRange',
    });
    expect(await refusalFor({ price: '6000000' })).toMatchObject({ field: 'details.price' });
    expect(await refusalFor({ title: ['secret'] })).toEqual({
      code: 'invalid',
      field: 'details.title',
    });
  });

  test('cannot pass on inherited fields', async () => {
    const seller = await addSeller();
    const input = submissionBy(seller);
    const data = { ...input, details: Object.create(input.details) };
    expect(await refusalOf(call('submitListing', data, seller))).toMatchObject({ code: 'invalid' });
  });

  test('that ends in half an emoji is stored readably', async () => {
    const seller = await addSeller();
    const input = submissionBy(seller, { title: 'Home 🏠'.slice(0, -1) });
    await call('submitListing', input, seller);
    expect((await read(`listings/${input.listingId}`)).title).toBe('Home \ufffd');
  });
});

test('the hourly limit is for one user and one call, and its record expires', async () => {
  const [user, other] = [await addUser(), await addUser()];
  for (let made = 0; made < CALLS.applyAsSeller.perHour; made++) {
    expect(await codeFor('applyAsSeller', user)).toBe('invalid');
  }
  clock.advance(20 * MINUTE);
  expect(await refusalOf(call('applyAsSeller', {}, user))).toEqual({
    code: 'tryLater',
    retryAfterSec: 2400,
  });
  expect(await codeFor('applyAsSeller', other)).toBe('invalid');
  expect(await codeFor('chooseRole', user)).toBe('invalid');

  clock.advance(40 * MINUTE);
  expect(await backend.readAll('throttles')).toContainEqual({ count: 10, expiresAt: timestamp() });
  expect(await codeFor('applyAsSeller', user)).toBe('invalid');
});

test('a crash is logged by place, and its message reaches neither the log nor the caller', async () => {
  jest.spyOn(auth, 'getUser').mockRejectedValue(new TypeError('Meera at 9848022338'));
  const profile = { name: 'Meera', role: 'seeker', acceptsTerms: true, lang: 'en' };
  await expect(call('createProfile', profile, { id: 'someone' })).rejects.toMatchObject({
    code: 'internal',
    message: 'unexpected',
    details: { code: 'unexpected' },
  });
  expect(logs).toMatchObject([[{ severity: 'ERROR', call: 'createProfile', name: 'TypeError' }]]);
  expect(logs[0][0].frames[0]).toContain('callable.test.ts');
  expect(JSON.stringify(logs)).not.toMatch(/Meera|9848022338/);
});
