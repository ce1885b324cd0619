import { plantApplication } from '../../dev/seed/plant/plantAccount';
import { plantListing } from '../../dev/seed/plant/plantListing';
import { anOwner, aReviewer, aSeeker, expect, test } from './support/fixtures';
import {
  addPaper,
  enterChecks,
  fillFigures,
  fillFiles,
  fillPlace,
  openDashboard,
  openQueue,
} from './support/steps';

const NO_MATCH = 'No verified listings match. Widen budget or locality.';

async function submitFlat(seller) {
  await seller.tap('List a property');
  await fillPlace(seller);
  await seller.tap('Next');
  await fillFigures(seller);
  await seller.tap('Next');
  await seller.type('Title', 'Bright corner flat');
  await seller.tap('Next');
  await fillFiles(seller);
  await seller.tap('Preview');
  await seller.tap('Submit for review');
}

test('1: with no listings, search says so @acceptance', async ({ newPhone }) => {
  const seeker = await newPhone(await aSeeker());
  await seeker.sees(NO_MATCH);
  await seeker.inspectRoute('Tabs');
});

test('2: a submitted flat is pending at ₹5,000/sq ft @acceptance', async ({ newPhone }) => {
  const seller = await newPhone(await anOwner());
  await openDashboard(seller);
  await seller.sees('No listings yet');
  await seller.inspect('dashboard-empty');
  await submitFlat(seller);
  await expect(seller.all('holding')).toHaveCount(1);
  await expect(seller.all('holding')).toContainText('Pending review');
  await expect(seller.all('holding')).toContainText('₹5,000/sq ft');
});

test('3: a restricted site is rejected, with its reason, and stays hidden @acceptance', async ({
  newPhone,
}) => {
  const seller = await newPhone(await anOwner());
  await plantListing({ seller: seller.account, status: 'pending' });
  await openDashboard(seller);

  const reviewer = await newPhone(await aReviewer());
  await openQueue(reviewer);
  await reviewer.tap(/Apartment/);
  await enterChecks(reviewer, { water: 'Restricted' });
  await expect(reviewer.button('Approve')).toBeDisabled();
  await reviewer.inspect('review-checks');
  await reviewer.tap('Reject');
  await reviewer.sees('Nothing is waiting');

  await expect(seller.all('holding')).toContainText('Rejected');
  await seller.sees('Water-body check failed');
  await seller.inspect('dashboard-rejected');
  await (await newPhone(await aSeeker())).sees(NO_MATCH);
});

test('10: editing the price sends a live listing back to review @acceptance', async ({
  newPhone,
}) => {
  const seller = await newPhone(await anOwner());
  await plantListing({ seller: seller.account });
  await openDashboard(seller);
  await expect(seller.all('holding')).toContainText('Live');
  await seller.tap('Edit');
  await seller.tab('Size and price');
  await seller.type('Price', '58.5 lakh');
  await seller.tab('Photos and papers');
  await seller.tap('Preview');
  await seller.sees('You changed: Price. The listing leaves search');
  await seller.inspect('editor-back-to-review');
  await seller.tap('Submit for review');
  await expect(seller.all('holding')).toContainText('Pending review');
  await expect(seller.all('holding')).toContainText('₹58.5 lakh');
});

test('a seeker gets verified, lists a flat, and another user finds it', async ({ newPhone }) => {
  const seller = await newPhone(await aSeeker('Lakshmi Devi'));
  await seller.tab('Profile');
  await seller.choose('Sell or let');
  await seller.sees('Not verified yet');
  await seller.inspectRoute('Profile');
  await seller.tap(/^Seller verification/);
  await seller.tap(/^Type of ID/);
  await seller.choose('PAN card');
  await addPaper(seller, 'Photo ID');
  await seller.inspectRoute('SellerVerification');
  await seller.tap('Send for verification');
  await seller.sees('Waiting for a reviewer');

  const reviewer = await newPhone(await aReviewer());
  await openQueue(reviewer, 'Sellers');
  await reviewer.tap(/^Lakshmi Devi/);
  await reviewer.inspectRoute('ReviewSeller');
  await reviewer.tap('Verify');

  await seller.sees('You are verified');
  await seller.inspect('verification-done');
  await seller.tap('Done');
  await seller.tap('My listings');
  await submitFlat(seller);
  await expect(seller.all('holding')).toContainText('Pending review');

  await reviewer.choose(/^Listings/);
  await reviewer.sees('₹60 lakh');
  await reviewer.inspectRoute('ReviewQueue');
  await reviewer.tap(/₹60 lakh/);
  await reviewer.sees('What the seller says');
  await reviewer.inspectRoute('ReviewListing');
  const deed = reviewer.page.waitForResponse(
    response => response.request().resourceType() === 'image' && response.url().includes('?'),
  );
  await reviewer.tap('Sale deed');
  expect((await deed).status()).toBe(200);
  await reviewer.inspectRoute('Paper');
  await reviewer.back();
  await enterChecks(reviewer, { rera: 'Not applicable' });
  await reviewer.tap('Approve');
  await reviewer.sees('Nothing is waiting');

  const seeker = await newPhone(await aSeeker());
  await expect(seeker.all('listing-card')).toContainText('RERA not applicable');
  await seeker.all('listing-card').click();
  await seeker.sees('Bright corner flat', '₹5,000/sq ft', 'Water-body clear', 'Lakshmi Devi');
});

test('a refused applicant is told why, and can apply again', async ({ newPhone }) => {
  const applicant = await newPhone(await aSeeker('Lakshmi Devi'));
  await plantApplication(applicant.account, 'agent');
  await applicant.tab('Profile');
  await applicant.tap(/^Seller verification/);

  const reviewer = await newPhone(await aReviewer());
  await openQueue(reviewer, 'Sellers');
  await reviewer.tap(/^Lakshmi Devi/);
  await reviewer.tap('Refuse');
  await reviewer.sees('Write the reason');
  await reviewer.type('Reason for the seller', 'The certificate has expired.');
  await reviewer.tap('Refuse');

  await applicant.sees('Not accepted: The certificate has expired.');
  await applicant.choose('Owner');
  await addPaper(applicant, 'Photo ID');
  await applicant.tap('Send for verification');
  await applicant.sees('Waiting for a reviewer');
});
