import { DAY } from '../../domain/time';
import { processUnconfirmedListings } from '../../functions/src/services/listings/availability';
import { testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';

const backend = testBackend();
const { call, clock, push } = backend;
const { liveListing } = listingSteps(backend);

function advanceDays(dayCount) {
  clock.advance(dayCount * DAY);
  return processUnconfirmedListings(backend);
}

test('the seller is asked once, on day 30', async () => {
  const { seller } = await liveListing();
  const questionCounts = [];
  for (const dayCount of [29, 1, 1]) {
    await advanceDays(dayCount);
    questionCounts.push(
      push.getMessages(seller).filter(({ title }) => title.includes('still available')).length,
    );
  }
  expect(questionCounts).toEqual([0, 1, 1]);
});

test('an unanswered listing is withdrawn on day 45', async () => {
  const { stored } = await liveListing();
  await advanceDays(30);
  await advanceDays(14);
  expect((await stored()).status).toBe('live');
  await advanceDays(1);
  expect(await stored()).toMatchObject({ status: 'withdrawn', withdrawReason: 'expired' });
});

test('a confirmed listing stays live', async () => {
  const { stored, input, seller } = await liveListing();
  await advanceDays(30);
  await call('confirmAvailability', { listingId: input.listingId }, seller);
  await advanceDays(15);
  expect(await stored()).toMatchObject({ status: 'live', isConfirmationDue: false });
});
