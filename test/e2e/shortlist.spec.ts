import { seedContext } from '../../dev/seed/plant/context';
import { plantListing } from '../../dev/seed/plant/plantListing';
import { MINUTE } from '../../domain/time';
import { withdrawListing } from '../../functions/src/services/listings/withdrawListing';
import { moveClock } from '../support/stack';
import { anOwner, aSeeker, expect, test } from './support/fixtures';

const details = { title: 'Bright corner flat', price: 60_00_000 };

test('5: the shortlist opens offline, also after a restart @acceptance', async ({ newPhone }) => {
  await plantListing({ seller: await anOwner(), details });
  const phone = await newPhone(await aSeeker(), { serviceWorkers: 'allow' });
  await phone.page.evaluate(() => window.pakka.installed);
  await phone.all('listing-card').click();
  await phone.saving(() => phone.tap('Shortlist'));
  await phone.back();

  await phone.setOffline(true);
  await phone.tab('Shortlist');
  await phone.sees('Offline.', '₹60 lakh');
  await phone.inspectRoute('Shortlist');

  await phone.restart();
  await phone.sees('Offline.', '₹60 lakh', 'Saved 1 minute ago.');
  await phone.choose('Rent');
  await phone.sees('You are offline');
  await phone.inspect('home-offline');
  await phone.tab('Shortlist');
  await phone.tap(/₹60 lakh/);
  await phone.sees('Bright corner flat', 'Saved 1 minute ago.');
  await expect(phone.button('Remove from shortlist')).toBeDisabled();
});

test('an unreachable server is never shown as empty or gone, and a heart is taken back', async ({
  newPhone,
}) => {
  await plantListing({ seller: await anOwner(), details });
  const phone = await newPhone(await aSeeker());
  await phone.saving(() => phone.tap('Shortlist'));

  const reconnect = await phone.loseServer();
  await phone.restart();
  await phone.sees('₹60 lakh', 'Pakka could not be reached.');
  await phone.inspect('home-unreachable');
  await phone.choose('Rent');
  await phone.sees('This did not load');
  await phone.tab('Shortlist');
  await phone.tap('Remove from shortlist');
  await expect(phone.page.getByRole('status')).toContainText('could not be reached');
  await phone.sees('₹60 lakh');
  await phone.lacks('No longer available');

  await reconnect();
  await phone.saving(() => phone.tap('Remove from shortlist'));
  await phone.sees('Nothing shortlisted yet');
});

test('the shortlist is the same on a second phone, where a withdrawn home can be removed', async ({
  newPhone,
}) => {
  const seller = await anOwner();
  const { listingId } = await plantListing({ seller, details });
  const first = await newPhone(await aSeeker());
  await moveClock(MINUTE);
  const second = await newPhone(first.account);
  await second.tab('Shortlist');
  await second.sees('Nothing shortlisted yet');
  await second.inspect('shortlist-empty');
  await first.tap('Shortlist');
  await expect(second.button('Remove from shortlist')).toBeVisible();

  await withdrawListing(seedContext(), seller, { listingId, reason: 'sold' });
  await first.tab('Shortlist');
  await first.sees('No longer available');
  await first.inspect('shortlist-gone');
  await first.tap('Remove');
  await second.sees('Nothing shortlisted yet');
});
