import { seedContext } from '../../dev/seed/plant/context';
import { inventLightListings, plantLightListings } from '../../dev/seed/plant/plantLightListings';
import { plantListing } from '../../dev/seed/plant/plantListing';
import { aBuilder, anOwner, aSeeker, expect, test } from './support/fixtures';

async function plantThree() {
  const seller = await anOwner();
  for (const details of [
    { locality: 'Kondapur', bhk: 2, price: 48_00_000, areaSqft: 1000, pin: null },
    { locality: 'Gachibowli', bhk: 3, price: 1_20_00_000, areaSqft: 3000 },
    { locality: 'Uppal', bhk: 2, price: 55_00_000, areaSqft: 1100 },
  ]) {
    await plantListing({ seller, details });
  }
}

// A recycled list keeps its rows in any order, so they are read from top to bottom.
const pricesOn = phone =>
  phone
    .all('listing-card')
    .evaluateAll(cards =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(card => card.innerText.match(/₹.*/)[0]),
    );
const showsPrices = (phone, ...prices) => expect.poll(() => pricesOn(phone)).toEqual(prices);

test('filters, sorting, chips and recent searches', async ({ newPhone }) => {
  await plantThree();
  const phone = await newPhone(await aSeeker());
  await showsPrices(phone, '₹55 lakh', '₹1.2 crore', '₹48 lakh');
  await phone.tap('Newest first');
  await phone.choose('Lowest price per sq ft');
  await showsPrices(phone, '₹1.2 crore', '₹48 lakh', '₹55 lakh');

  await phone.tap('Filters');
  for (const [typed, name] of [
    ['కొండాపూర్', 'Kondapur'],
    ['gachi bowli', 'Gachibowli'],
  ]) {
    await phone.type('Localities', typed);
    await phone.tap(name);
  }
  await phone.type('Lowest budget', '80L');
  await phone.type('Highest budget', 'rs 50 lacs');
  await phone.sees('₹80,00,000 · ₹80 lakh');
  await phone.tap('Show homes');
  await phone.sees('The highest budget is below the lowest.');
  await phone.inspect('filters');
  await phone.type('Lowest budget', '');
  await phone.tick('2');
  await phone.tick('3');
  await phone.tap('Show homes');
  await showsPrices(phone, '₹48 lakh');
  await phone.inspectRoute('Home');

  await phone.tap('Remove Up to ₹50 lakh');
  await showsPrices(phone, '₹1.2 crore', '₹48 lakh');
  await phone.tick('Villa');
  await phone.tap('Clear filters');
  await expect(phone.all('listing-card')).toHaveCount(3);
  await phone.tap(/Search/);
  await phone.tap('For sale · 2, 3 BHK · Kondapur, Gachibowli · Up to ₹50 lakh');
  await showsPrices(phone, '₹48 lakh');
});

test('scrolling reaches every result, with few cards mounted', async ({ newPhone }) => {
  const listings = inventLightListings(70).map(({ id, details }, index) => ({
    id,
    details: { ...details, mode: 'sale', price: (index + 10) * 1_00_000 },
  }));
  await plantLightListings(listings, { seller: await anOwner() });
  const phone = await newPhone(await aSeeker());
  const seen = new Set();
  await expect
    .poll(
      async () => {
        const prices = await pricesOn(phone);
        expect(prices.length).toBeLessThanOrEqual(30);
        prices.forEach(price => seen.add(price));
        await phone.all('results').evaluate(list => (list.scrollTop += 600));
        return seen.size;
      },
      { intervals: [50] },
    )
    .toBe(70);
});

test('"Near me" shows distances, and goes once location is denied', async ({ newPhone }) => {
  await plantThree();
  const geolocation = { latitude: 17.465, longitude: 78.364 };
  const near = await newPhone(await aSeeker(), { geolocation, permissions: ['geolocation'] });
  await near.tick('Near me');
  await near.sees(/Kondapur · about [\d.]+ km away/);
  await near.lacks('Uppal');

  const denied = await newPhone(await aSeeker(), { permissions: [] });
  await denied.sees('Uppal');
  await denied.lacks('Near me');
});

test('the detail screen shows the facts, zooms, plays its video and counts one view', async ({
  newPhone,
}) => {
  const details = {
    mode: 'rent',
    price: 30_000,
    areaSqft: 1200,
    locality: 'Kondapur',
    facing: null,
    pin: null,
  };
  const { listingId } = await plantListing({ seller: await anOwner(), hasVideo: true, details });
  const phone = await newPhone(await aSeeker());
  await phone.choose('Rent');
  await phone.all('listing-card').click();
  await phone.sees(
    '₹30,000/month',
    '₹25/sq ft/month',
    'Checked on',
    'Srinivas Reddy',
    'Approximate',
  );
  await phone.lacks(/^Facing$/);
  await phone.inspectRoute('Listing');
  await phone.button('Open in Maps').scrollIntoViewIfNeeded();
  await phone.inspect('listing-map');

  await phone.tap('Next picture');
  await phone.sees(/^2 \/ \d/);
  await phone.tap('Enlarge photo 2');
  const widest = () =>
    phone
      .all('zoom')
      .locator('img')
      .evaluateAll(images => Math.max(...images.map(image => image.getBoundingClientRect().width)));
  await expect.poll(widest).toBe(390);
  await phone.inspectRoute('Photos');
  await phone.page.mouse.dblclick(195, 420, { delay: 30 });
  await expect.poll(widest).toBeGreaterThan(700);
  await phone.tap('Close');

  await phone.tap('Play video (0:06)');
  await expect
    .poll(() => phone.page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
  await phone.inspectRoute('Video');
  const stored = async () => (await seedContext().collections.listings.doc(listingId).get()).data();
  await expect.poll(async () => (await stored()).viewCount).toBe(1);
});

test('launches are compared with the best marked, and a fifth is refused', async ({ newPhone }) => {
  const seller = await aBuilder();
  for (const step of [5, 4, 3, 2, 1]) {
    const figures = {
      price: (60 + step) * 1_00_000,
      areaSqft: 1000,
      possessionDate: `${2035 - step}-06-30`,
    };
    await plantListing({
      seller,
      details: { isNewLaunch: true, configurations: [2, 3], ...figures },
    });
  }
  const phone = await newPhone(await aSeeker(), { viewport: { width: 390, height: 2400 } });
  await phone.tab('Shortlist');
  await phone.tap('Compare launches');
  await phone.sees('Add launches to compare.');
  for (const lakhs of [61, 62, 63, 64]) {
    await phone.tap('Find new launches');
    await phone.tap(new RegExp(`₹${lakhs} lakh`));
    await phone.tap('Compare');
  }
  await expect(phone.all('best')).toContainText(['June 2031', '₹6,100/sq ft', '₹61 lakh']);
  await expect(phone.all('best')).toHaveCount(3);
  await phone.back();
  await phone.back();
  await phone.tap(/₹65 lakh/);
  await phone.tap('Compare');
  await phone.sees('Four launches fit side by side.');
  await phone.lacks('₹65 lakh');
  await phone.inspectRoute('Compare');
});
