import { seedContext } from '../../dev/seed/plant/context';
import { plantListing } from '../../dev/seed/plant/plantListing';
import { decideListing } from '../../functions/src/services/listings/decideListing';
import { submitListing } from '../../functions/src/services/listings/submitListing';
import { ALL_CLEAR } from '../support/backendListings';
import { startConversation } from './support/conversations';
import { anOwner, aReviewer, aSeeker, expect, test } from './support/fixtures';
import { fillFigures, fillPlace, openDashboard } from './support/steps';

const FLAT = { locality: 'Kondapur', bhk: 2, areaSqft: 1000, price: 50_00_000 };

async function seedMarket(seller) {
  for (const lakhs of [44, 52, 56, 60, 71])
    await plantListing({ seller, details: { ...FLAT, price: lakhs * 1_00_000 } });
}

test('the detail screen compares the price and works out the cost and EMI', async ({
  newPhone,
}) => {
  const seller = await anOwner();
  await seedMarket(seller);
  await plantListing({ seller, details: FLAT });
  const phone = await newPhone(await aSeeker());
  await phone.tap(/₹50 lakh/);
  await phone.sees(
    'asking prices of 5 similar',
    'Typical: ₹5,200 – ₹6,000/sq ft',
    'Below the typical range',
    '₹53,75,000',
    '₹34,713',
  );
  await phone.text('Typical:').scrollIntoViewIfNeeded();
  await phone.inspect('listing-market');
  await phone.tap('Increase: Years');
  await phone.sees('₹34,090');
  await phone.inspect('listing-emi');
});

test('a seller sees the typical range while pricing', async ({ newPhone }) => {
  const seller = await anOwner();
  await seedMarket(seller);
  const phone = await newPhone(seller);
  await openDashboard(phone);
  await phone.tap('List a property');
  await fillPlace(phone);
  await phone.tap('Next');
  await fillFigures(phone);
  await phone.sees('Typical: ₹5,200 – ₹6,000/sq ft', 'Below the typical range');
});

test("the advisor's search can be saved, alerts once, and can be muted and deleted", async ({
  newPhone,
}) => {
  const phone = await newPhone(await aSeeker());
  await phone.tab('Advisor');
  await phone.tap('2 BHK in Kondapur under 1 crore');
  await phone.tap('Save search');
  await phone.tap('Search saved');
  await phone.inspectRoute('SavedSearches');
  await plantListing({ seller: await anOwner(), details: FLAT });
  await expect(phone.all('push-banner')).toContainText('New match for your saved search');
  await phone.control('switch', 'Notify me').click();
  await expect(phone.control('switch', 'Notify me')).not.toBeChecked();
  await phone.tap('Delete');
  await phone.sees('No saved searches');
});

test('an approved price cut alerts, and is marked on the shortlist', async ({ newPhone }) => {
  const seller = await anOwner();
  const listing = await plantListing({ seller, details: FLAT });
  const phone = await newPhone(await aSeeker());
  await phone.saving(() => phone.tap('Shortlist'));
  await submitListing(seedContext(), seller, {
    ...listing,
    details: { ...listing.details, price: 47_00_000 },
  });
  await decideListing(seedContext(), await aReviewer(), {
    listingId: listing.listingId,
    revision: 2,
    checks: ALL_CLEAR,
    note: '',
    verdict: 'approve',
  });
  await phone.all('push-banner').click();
  await phone.sees('Price history');
  await phone.back();
  await phone.tab('Shortlist');
  await phone.sees('Price cut by ₹3 lakh');
});

test('a visit is proposed, moved, accepted and cancelled, in Indian time', async ({ newPhone }) => {
  const { buyer, seller } = await startConversation(newPhone);
  const proposeTime = async (phone, time) => {
    await phone.control('radiogroup', 'Day').getByRole('radio').nth(1).click();
    await phone.choose(time);
    await phone.inspect('visit-sheet');
    await phone.tap('Propose a visit');
  };
  await buyer.tap('Propose a visit');
  await proposeTime(buyer, /^11:00/);
  await seller.sees(/Site visit proposed: .*11:00\sam IST/);
  await seller.inspect('visit-proposed');
  await seller.tap('Another time');
  await proposeTime(seller, /^5:00/);
  await buyer.tap('Accept');
  await seller.sees(/Site visit confirmed: .*5:00\spm IST/);
  await seller.tap('Cancel visit');
  await buyer.sees('Site visit cancelled');
});

test('a shared link opens its listing after sign-in', async ({ newPhone }) => {
  await plantListing({ seller: await anOwner(), details: { title: 'Bright corner flat' } });
  const sender = await newPhone(await aSeeker());
  await sender.all('listing-card').click();
  const sharedText = sender.page
    .waitForEvent('dialog')
    .then(dialog => dialog.dismiss().then(() => dialog.defaultValue()));
  await sender.tap('Share');
  const [link] = (await sharedText).match(/pakka:\S+/);

  const recipient = await newPhone();
  await recipient.page.goto(`/app.html#${link}`);
  await recipient.page.evaluate(
    number => window.pakka.signIn(number),
    (await aSeeker('Ravi Teja')).phone,
  );
  await recipient.sees('Bright corner flat');
});
