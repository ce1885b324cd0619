import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { answerRequest } from '../../domain/advisor/answerRequest';
import { EMPTY_REQUEST } from '../../domain/advisor/request';
import { createAdvisorState } from '../../domain/advisor/turn';
import { PROPERTY_TYPES } from '../../domain/listing/details';
import { deriveFields } from '../../domain/listing/listing';
import { buildAdvisorTurnsQuery } from '../../domain/queries/advisorQueries';
import { BHK_BANDS } from '../../domain/search/filters';
import { buildQuery, readEntities, readRows } from '../../functions/src/helpers/buildQuery';
import { testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';

const backend = testBackend();
const { addUser, call, collections, readAll } = backend;
const { liveListing } = listingSteps(backend);

const CATALOGUE = {
  first: { locality: 'Kondapur', price: 60_00_000, areaSqft: 1300 },
  smaller: { locality: 'Kondapur', price: 54_00_000, areaSqft: 1160, facing: 'east' },
  nearby: { locality: 'Kothaguda', price: 40_00_000 },
  rental: { locality: 'Kondapur', mode: 'rent', price: 25_000 },
  villa: { locality: 'Kokapet', type: 'villa', bhk: 6, price: 4_00_00_000 },
  withdrawn: { locality: 'Kondapur', price: 45_00_000, status: 'withdrawn' },
  pending: { locality: 'Kondapur', price: 46_00_000, status: 'pending' },
  ...Object.fromEntries(
    Array.from({ length: 150 }, (_, index) => [
      `filler-${index}`,
      {
        locality: 'Uppal',
        bhk: 1 + (index % 5),
        type: PROPERTY_TYPES[index % 3],
        price: 70_00_000 + index * 10_000,
      },
    ]),
  ),
};

beforeAll(async () => {
  const template = await (await liveListing()).stored();
  const batch = backend.db.batch().delete(collections.listings.doc(template.id));
  for (const [id, change] of Object.entries(CATALOGUE)) {
    const listing = { ...template, ...change, id };
    batch.set(collections.listings.doc(id), { ...listing, ...deriveFields(listing) });
  }
  await batch.commit();
});

const readTurns = user => readRows(buildQuery(backend, buildAdvisorTurnsQuery(user.id)));

/** Sends each turn as a new user, and returns the last reply. */
async function sendTurns(...turns) {
  const user = await addUser();
  for (const turn of turns) {
    const fields = typeof turn === 'string' ? { text: turn } : turn;
    await call(
      'askAdvisor',
      { turnId: randomUUID(), lang: null, kind: 'message', ...fields },
      user,
    );
  }
  return { ...(await readTurns(user))[0], user };
}

test('a reply says what was understood and compares its matches', async () => {
  expect(await sendTurns('2bhk in Kondapur under 65L')).toMatchObject({
    listingIds: ['first', 'smaller'],
    text: 'You asked for: For sale · 2 BHK · Kondapur · Up to ₹65 lakh. Here are 2 verified matches.\n\nNo. 2 against No. 1: ₹6 lakh cheaper, 140 sq ft smaller.',
  });
});

test('a wish ranks the listings that meet it first', async () => {
  expect((await sendTurns('east facing 2bhk in Kondapur')).listingIds).toEqual([
    'smaller',
    'first',
  ]);
});

test('a budget of thousands searches rentals', async () => {
  expect((await sendTurns('Kondapur under 30k')).listingIds).toEqual(['rental']);
});

test('"cheaper" lowers the budget', async () => {
  expect((await sendTurns('2bhk in Kondapur under 65L', 'cheaper')).listingIds).toEqual([
    'smaller',
  ]);
});

test('the chosen language overrides the detected one', async () => {
  expect((await sendTurns({ text: '2bhk in Kondapur', lang: 'te' })).text).toMatch(/^మీరు అడిగింది/);
});

test.each([
  ['2bhk in Kondapur under 53 lakh', { maxPrice: 54_00_000 }, ['smaller']],
  ['2bhk in Kondapur under 40 lakh', { localities: ['Kothaguda'] }, ['nearby']],
  ['4bhk villa in Kokapet', { bhk: [5] }, ['villa']],
])('%j suggests %j, which then matches', async (request, suggestion, listingIds) => {
  expect(await sendTurns(request)).toMatchObject({ kind: 'noMatch', suggestion });
  expect(await sendTurns(request, { text: 'Yes', kind: 'suggestion' })).toMatchObject({
    listingIds,
  });
});

test('a vague request gets a question, but only once', async () => {
  expect((await sendTurns('I want a villa')).kind).toBe('question');
  expect((await sendTurns('I want a villa', 'to buy')).kind).toBe('matches');
});

test('a legal question returns the listings shown, with no opinion', async () => {
  expect(await sendTurns('2bhk in Kondapur', 'is the title clear?')).toMatchObject({
    kind: 'legal',
    listingIds: ['first', 'smaller'],
    text: expect.stringMatching(/^I cannot give a legal opinion/),
  });
});

test('a correction replaces the last turn and forgets what it asked for', async () => {
  const { user, state } = await sendTurns('villa in Kokapet', {
    text: '2bhk in Kondapur',
    kind: 'correction',
  });
  expect(state.request.types).toEqual([]);
  expect(await readTurns(user)).toHaveLength(2);
});

test('a repeated turn id is stored once', async () => {
  const turn = { text: '2bhk in Kondapur', turnId: 'same' };
  expect(await readTurns((await sendTurns(turn, turn)).user)).toHaveLength(2);
});

test('a flagged answer is copied for the reviewers', async () => {
  const { id, text, user } = await sendTurns('hello');
  await call('submitFlag', { kind: 'answer', subjectId: id, reason: 'inaccurate', note: '' }, user);
  expect(await readAll('flags', { subjectId: id })).toMatchObject([{ excerpt: [{ text }] }]);
});

describe('for any request', () => {
  const price = fc.option(fc.constantFrom(30_000, 45_00_000, 55_00_000, 75_00_000, 5_00_00_000), {
    freq: 2,
  });
  const requests = fc.record({
    mode: fc.constantFrom('sale', 'sale', 'rent'),
    types: fc.subarray([...PROPERTY_TYPES]),
    bhk: fc.subarray(BHK_BANDS),
    localities: fc.subarray(['Kondapur', 'Uppal', 'Kokapet']),
    excludedLocalities: fc.subarray(['Kothaguda']),
    minPrice: price,
    maxPrice: price,
  });

  const assertForEachReply = check =>
    fc.assert(
      fc.asyncProperty(requests, async fields => {
        const request = { ...EMPTY_REQUEST, ...fields, intent: 'search' };
        const specs = [];
        const runQuery = spec => {
          specs.push(spec);
          return readEntities(backend, spec);
        };
        const { reply } = await answerRequest(runQuery, { ...createAdvisorState('en'), request });
        await check({ request, reply, specs });
      }),
      { numRuns: 30 },
    );

  test('at most five listings return, each live and meeting the request', () =>
    assertForEachReply(async ({ request, reply }) => {
      const expectAllowed = (values, value) =>
        expect(values.length ? values : [value]).toContain(value);
      expect(reply.listingIds.length).toBeLessThanOrEqual(5);
      for (const id of reply.listingIds) {
        const listing = await backend.read(`listings/${id}`);
        expect(listing).toMatchObject({ status: 'live', mode: request.mode });
        expect(listing.price).toBeLessThanOrEqual(request.maxPrice ?? Infinity);
        expect(listing.price).toBeGreaterThanOrEqual(request.minPrice ?? 0);
        expect(request.excludedLocalities).not.toContain(listing.locality);
        expectAllowed(request.types, listing.type);
        expectAllowed(request.localities, listing.locality);
        expectAllowed(request.bhk, Math.min(listing.bhk, 5));
      }
    }));

  test('the queries can read at most 100 listings', () =>
    assertForEachReply(({ specs }) => {
      const limits = specs.filter(({ from }) => from === 'listings').map(({ limit }) => limit);
      expect(limits.reduce((sum, limit) => sum + limit, 0)).toBeLessThanOrEqual(100);
    }));
});
