import { seedContext } from '../../dev/seed/plant/context';
import { plantListing } from '../../dev/seed/plant/plantListing';
import { withdrawListing } from '../../functions/src/services/listings/withdrawListing';
import { anOwner, aSeeker, expect, test } from './support/fixtures';
import { fillFigures, fillPlace, openDashboard } from './support/steps';

async function openAdvisor(newPhone, options = {}) {
  const seller = await anOwner();
  const listings = [];
  for (const [price, areaSqft] of [
    [48_00_000, 1150],
    [42_00_000, 980],
    [45_50_000, 1020],
    [72_00_000, 1400],
  ]) {
    listings.push(
      await plantListing({ seller, details: { locality: 'Gachibowli', bhk: 2, price, areaSqft } }),
    );
  }
  const phone = await newPhone(await aSeeker(), options);
  await phone.tab('Advisor');
  await phone.sees('Describe the home you want');
  return { phone, seller, listings };
}

async function sendRequest(phone, text) {
  await phone.type('Ask or hold the mic', text);
  await phone.tap('Send');
}

async function pressMic(phone) {
  await phone.button('Hold to talk').hover();
  await phone.page.mouse.down();
}

test('6: a spoken Telugu request gets a Telugu reply within budget @acceptance', async ({
  newPhone,
}) => {
  const { phone } = await openAdvisor(newPhone, { permissions: ['microphone'] });
  await pressMic(phone);
  await phone.sees('0:05 / 1:00');
  await phone.page.mouse.up();
  await phone.sees('యాభై లక్షల లోపు', 'మీరు అడిగింది', 'గరిష్ఠం ₹50 లక్షలు');
  await expect(phone.all('advised-listing')).toHaveText([/₹48 lakh/, /₹42 lakh/, /₹45.5 lakh/]);
  await phone.inspectRoute('Advisor');
  await phone.all('trade-offs').scrollIntoViewIfNeeded();
  await phone.inspect('advisor-table');
});

test('7: with the microphone denied, holding it explains and links to Settings @acceptance', async ({
  newPhone,
}) => {
  const phone = await newPhone(await aSeeker(), { permissions: [] });
  await phone.tab('Advisor');
  await phone.inspect('advisor-empty');
  await pressMic(phone);
  await phone.sees('Voice needs microphone access. Type instead.');
  await expect(phone.button('Open Settings')).toBeVisible();
  await phone.inspect('advisor-denied');
});

test('sliding away cancels a recording', async ({ newPhone }) => {
  const phone = await newPhone(await aSeeker(), { permissions: ['microphone'] });
  const urls = [];
  phone.page.on('request', request => urls.push(request.url()));
  await phone.tab('Advisor');
  await pressMic(phone);
  await phone.sees('0:01 / 1:00');
  await phone.page.mouse.move(300, 740, { steps: 10 });
  await phone.lacks('/ 1:00');
  await phone.page.mouse.up();
  await sendRequest(phone, 'hello');
  await phone.sees('I search Pakka’s verified listings');
  expect(urls.filter(url => url.endsWith('transcribeVoice'))).toEqual([]);
});

test('the suggested change leads to matches', async ({ newPhone }) => {
  const { phone } = await openAdvisor(newPhone);
  await sendRequest(phone, '2bhk in gachibowli under 40L');
  await phone.sees('No verified listing matches');
  await phone.inspect('advisor-no-match');
  await phone.tap('Up to ₹42 lakh');
  await expect(phone.all('advised-listing')).toHaveText([/₹42 lakh/]);
  await sendRequest(phone, 'is there any court case on it?');
  await phone.sees('I cannot give a legal opinion.', 'Ownership checked');
  await phone.inspect('advisor-legal');
});

test('a follow-up to a long reply scrolls into view', async ({ newPhone }) => {
  const { phone } = await openAdvisor(newPhone, { viewport: { width: 320, height: 400 } });
  await sendRequest(phone, '2bhk in gachibowli under 80L');
  await expect(phone.all('advised-listing')).toHaveCount(4);
  await expect(phone.text('2bhk in gachibowli under 80L')).toBeInViewport();
  await sendRequest(phone, 'under 40L');
  await expect(phone.text('No verified listing matches')).toBeInViewport();
});

test('the history survives a restart, marks a withdrawn card, and can be cleared', async ({
  newPhone,
}) => {
  const { phone, seller, listings } = await openAdvisor(newPhone);
  await sendRequest(phone, 'gachibowli mein 50 lakh tak flat chahiye');
  await phone.sees('आपकी माँग');
  await withdrawListing(seedContext(), seller, {
    listingId: listings[0].listingId,
    reason: 'sold',
  });
  await phone.restart();
  await phone.tab('Advisor');
  await phone.sees('No longer available');
  await phone.tap('Clear history');
  await phone.tap('Clear history');
  await phone.sees('Describe the home you want');
});

test('the search bar turns a request into filters', async ({ newPhone }) => {
  const phone = await newPhone(await aSeeker());
  await phone.tap('Search a locality');
  await phone.type('Search a locality', '2bhk under 50L in kondapur');
  await phone.page.keyboard.press('Enter');
  for (const chip of ['Up to ₹50 lakh', '2 BHK', 'Kondapur'])
    await expect(phone.button(`Remove ${chip}`)).toBeVisible();
});

test('the advisor drafts a title and description', async ({ newPhone }) => {
  const phone = await newPhone(await anOwner());
  await openDashboard(phone);
  await phone.tap('List a property');
  await fillPlace(phone);
  await phone.tap('Next');
  await fillFigures(phone);
  await phone.tap('Next');
  await phone.tap('Draft with advisor');
  await phone.type('Your notes (optional)', 'near the metro');
  await phone.inspect('draft-sheet');
  await phone.tap('Write it');
  await expect(phone.field('Title')).toHaveValue('2 BHK Apartment for sale in Kondapur');
  await expect(phone.field('Description (optional)')).toHaveValue(
    /1,200 sq ft\.\s+Near the metro\.$/,
  );
});
