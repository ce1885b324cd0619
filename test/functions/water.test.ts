import {
  createCityLayer,
  createLakeNear,
  SAMPLE_WATER_SOURCE,
} from '../../dev/seed/catalogue/sampleLakes';
import { replaceWaterLayer } from '../../functions/src/services/water/waterLayers';
import { refusalOf, testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';
import { injectCommitFailures } from '../support/injectFailure';

const backend = testBackend();
const { pendingListing, decide } = listingSteps(backend);

const PIN = { lat: 17.465, lng: 78.36 };
const importLake = (name, bbox = [78.3, 17.4, 78.4, 17.47]) =>
  replaceWaterLayer(
    backend,
    { ...createCityLayer([createLakeNear(PIN, 20, 300, name)]), bbox },
    SAMPLE_WATER_SOURCE,
  );
const submitPin = async pin => (await (await pendingListing({ pin })).stored()).water;

beforeEach(() => importLake('First'));

test('an exact pin is screened when it is submitted', async () => {
  expect(await submitPin(PIN)).toMatchObject({
    zone: 'buffer',
    name: 'First',
    distanceM: expect.closeTo(20, 0),
    ...SAMPLE_WATER_SOURCE,
  });
});

test.each([
  ['a locality-only pin', null],
  ['a pin outside the layer', { lat: 17.49, lng: 78.36 }],
])('%s is not screened', async (_, pin) => {
  expect(await submitPin(pin)).toBeNull();
});

test('a flagged site cannot be approved without a reason', async () => {
  const { input } = await pendingListing({ pin: PIN });
  expect(await refusalOf(decide(await backend.addReviewer(), input))).toMatchObject({
    problem: 'waterReasonNeeded',
  });
});

test('a complete import replaces the layer', async () => {
  await submitPin(PIN);
  await importLake('Second');
  expect((await submitPin(PIN)).name).toBe('Second');
});

test('an interrupted import leaves the old layer in use', async () => {
  const restoreCommits = injectCommitFailures(index => index === 0);
  await expect(importLake('Second')).rejects.toThrow('Injected');
  restoreCommits();
  expect((await submitPin(PIN)).name).toBe('First');
});

test('an earlier water check is not offered again once the screening result changes', async () => {
  const [{ seller, input }, reviewer] = [
    await pendingListing({ pin: PIN }),
    await backend.addReviewer(),
  ];
  await decide(reviewer, input, { note: 'Outside the notified buffer.' });
  await replaceWaterLayer(
    backend,
    createCityLayer([createLakeNear(PIN, -20, 300, 'Larger')]),
    SAMPLE_WATER_SOURCE,
  );
  await backend.call(
    'submitListing',
    { ...input, details: { ...input.details, price: 1_00_000 } },
    seller,
  );
  const { previous } = await backend.call(
    'getReviewContext',
    { listingId: input.listingId },
    reviewer,
  );
  expect([previous.checks.waterBodyStatus, previous.note]).toEqual([undefined, '']);
});
