import {
  createCityLayer,
  createLakeNear,
  SAMPLE_WATER_SOURCE,
} from '../../dev/seed/catalogue/sampleLakes';
import { seedContext } from '../../dev/seed/plant/context';
import { plantListing } from '../../dev/seed/plant/plantListing';
import { DAY } from '../../domain/time';
import { submitListing } from '../../functions/src/services/listings/submitListing';
import { replaceWaterLayer } from '../../functions/src/services/water/waterLayers';
import { moveClock, runScheduledFunction } from '../support/stack';
import { anOwner, aReviewer, aSeeker, expect, test } from './support/fixtures';
import { enterChecks, openDashboard, openQueue } from './support/steps';

test('a site near a lake needs a written reason, and buyers then see the drawing', async ({
  newPhone,
}) => {
  const pin = { lat: 17.465, lng: 78.36 };
  await replaceWaterLayer(
    seedContext(),
    createCityLayer([createLakeNear(pin, 70, 240, 'Mallela Cheruvu')]),
    SAMPLE_WATER_SOURCE,
  );
  await plantListing({
    seller: await anOwner(),
    status: 'pending',
    details: { locality: 'Kondapur', pin },
  });
  const reviewer = await newPhone(await aReviewer());
  await openQueue(reviewer, 'Listings · 1');
  await reviewer.tap(/Submitted/);
  await enterChecks(reviewer);
  await reviewer.tap('Approve');
  await reviewer.sees('This site is flagged.');
  await reviewer.inspect('review-water-reason');
  await reviewer.type('Reason', 'Outside the notified buffer.');
  await reviewer.tap('Approve');
  await reviewer.sees('Nothing is waiting');

  const seeker = await newPhone(await aSeeker());
  await seeker.all('listing-card').click();
  await seeker.sees('The pin is 70 m from Mallela Cheruvu', 'Invented sample lakes');
  await seeker.control('img', /^Blue is the water/).scrollIntoViewIfNeeded();
  await seeker.inspect('listing-water');
});

test('a price cut takes two taps, and the next listing opens with its signals', async ({
  newPhone,
}) => {
  const seller = await anOwner();
  const listing = await plantListing({ seller, details: { price: 60_00_000 } });
  await submitListing(seedContext(), seller, {
    ...listing,
    details: { ...listing.details, price: 57_00_000 },
  });
  await plantListing({ seller: await anOwner(), status: 'pending', details: listing.details });
  const reviewer = await newPhone(await aReviewer());
  await openQueue(reviewer);
  await reviewer.tap(/₹57 lakh/);
  await reviewer.sees('What changed', '₹60,00,000', '₹57,00,000');
  await reviewer.inspect('review-changes');
  await reviewer.tap('Approve');
  await reviewer.sees('Other listings that look like this property: 1');
  await reviewer.inspect('review-signals');
});

test('a stock reason reaches the seller in their own language', async ({ newPhone }) => {
  const owner = await anOwner();
  await plantListing({ seller: owner, status: 'pending' });
  await seedContext().collections.users.doc(owner.id).update({ lang: 'te' });
  const [seller, reviewer] = await Promise.all([newPhone(owner), newPhone(await aReviewer())]);
  await openQueue(reviewer);
  await reviewer.tap(/Submitted/);
  await enterChecks(reviewer);
  await reviewer.tick('Already listed');
  await reviewer.tap('Reject');
  await expect(seller.all('push-banner')).toContainText('ఈ ఆస్తి ఇప్పటికే లిస్ట్ అయింది.');
});

test('of two old listings, the confirmed one stays and the other expires', async ({ newPhone }) => {
  const seller = await anOwner();
  for (const price of [60_00_000, 70_00_000]) await plantListing({ seller, details: { price } });
  const phone = await newPhone(seller);
  await openDashboard(phone);
  await moveClock(30 * DAY);
  await runScheduledFunction('runDailyTasks');
  await expect(phone.button('Yes, still available')).toHaveCount(2);
  await phone.inspect('still-available');
  await phone.tap('Yes, still available');
  await expect(phone.button('Yes, still available')).toHaveCount(1);
  await moveClock(45 * DAY);
  await runScheduledFunction('runDailyTasks');
  await expect(phone.all('holding').filter({ hasText: 'not confirmed for 45 days' })).toHaveCount(
    1,
  );
  await expect(phone.all('holding').filter({ hasText: 'Live' })).toHaveCount(1);
});

test('a reported listing is taken down, which the audit log shows', async ({ newPhone }) => {
  await plantListing({ seller: await anOwner() });
  const [seeker, reviewer] = await Promise.all([
    newPhone(await aSeeker()),
    newPhone(await aReviewer()),
  ]);
  await seeker.all('listing-card').click();
  await seeker.tap('Report this listing');
  await seeker.choose('Sold or let');
  await seeker.inspect('flag-sheet');
  await seeker.tap('Report');
  await seeker.sees('A reviewer will look at it.');

  await openQueue(reviewer, 'User reports');
  await reviewer.sees('Listing: Sold or let', 'Srinivas Reddy');
  await reviewer.inspect('flag-queue');
  await reviewer.tap('Take down');
  await reviewer.type('Reason', 'Sold in December.');
  await reviewer.tap('Take down');
  await reviewer.sees('Nothing is waiting');
  await reviewer.choose('Audit log');
  await reviewer.sees('Listing taken down', 'Sold in December.');
  await reviewer.inspect('audit-log');
});
