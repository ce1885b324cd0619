import { join } from 'node:path';
import sharp from 'sharp';
import { seedContext } from '../../dev/seed/plant/context';
import { plantAccount } from '../../dev/seed/plant/plantAccount';
import { plantListing } from '../../dev/seed/plant/plantListing';
import { DAY, MINUTE } from '../../domain/time';
import { countView } from '../../functions/src/services/listings/countView';
import { moveClock } from '../support/stack';
import { photoFile } from './support/files';
import { aBuilder, anOwner, aSeeker, expect, test } from './support/fixtures';
import { addPaper, fillFigures, fillFiles, fillPlace, openDashboard } from './support/steps';

const WITH_CAMERA = { permissions: ['camera', 'microphone'] };
const TOO_LONG = 'A video can be at most 3 minutes long.';

const stored = async path =>
  (await seedContext().db.collectionGroup(path).get()).docs.map(doc => doc.data());

async function startListing(phone, step?) {
  await openDashboard(phone);
  await phone.tap('List a property');
  if (step) await phone.tab(step);
}

test('9: a video of 3 min 10 s is refused, from the camera and the gallery @acceptance', async ({
  newPhone,
}) => {
  const phone = await newPhone(await anOwner(), WITH_CAMERA);
  await startListing(phone, 'Photos and papers');
  await phone.tap('Record');
  await phone.tap('Start recording');
  await phone.sees(/0:0[1-9] \/ 3:00/);
  await phone.page.clock.setSystemTime(Date.now() + 160_000);
  await phone.sees(/Finish within \d+ s/);
  await phone.page.clock.setSystemTime(Date.now() + 189_000);
  await phone.sees(/3:1\d \/ 3:00/);
  await phone.tap('Stop recording');
  await phone.sees(TOO_LONG);
  await phone.inspectRoute('Camera');
  await phone.tap('Close');
  await phone.lacks(TOO_LONG);

  await phone.pickFiles('Add a video', join(__dirname, 'support/190-seconds.mp4'));
  await phone.sees(TOO_LONG);
  await expect(phone.button('Remove Video')).toHaveCount(0);
});

test('captures are kept or retaken, and only the kept ones are uploaded', async ({ newPhone }) => {
  const phone = await newPhone(await anOwner(), WITH_CAMERA);
  await startListing(phone, 'Photos and papers');
  await phone.tap('Camera');
  for (const choice of ['Retake', 'Keep']) {
    await phone.tap('Take a photo');
    if (choice === 'Keep') await phone.inspect('capture-review');
    await phone.tap(choice);
  }
  await phone.sees('Photos: 1');
  await phone.choose('Video');
  await phone.tap('Start recording');
  await phone.sees(/0:0[1-9] \/ 3:00/);
  await phone.tap('Stop recording');
  await phone.tap('Keep');
  await phone.sees('Videos: 1');
  await phone.tap('Close');

  await expect.poll(() => stored('media')).toHaveLength(2);
  const video = (await stored('media')).find(({ kind }) => kind === 'video');
  expect((await seedContext().ports.media.inspect(video.storagePath)).durationSec).toBeGreaterThan(
    0.5,
  );
});

test('with the camera denied the gallery works, and a photo is upright, small and untagged', async ({
  newPhone,
}) => {
  const phone = await newPhone(await anOwner(), { permissions: [] });
  await startListing(phone, 'Photos and papers');
  await phone.tap('Camera');
  await phone.sees('The camera is not allowed.');
  await phone.inspect('camera-denied');

  const photo = await photoFile();
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '17/1 27/1 45/1' } };
  const buffer = await sharp(photo.buffer)
    .resize(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge(gps)
    .toBuffer();
  await phone.pickFiles('Open the gallery', { ...photo, buffer });
  await expect.poll(() => stored('media')).toHaveLength(1);
  const [{ storagePath, thumbPath }] = await stored('media');
  const factsOf = async path => {
    const { width, height, exif } = await sharp(seedContext().ports.media.locate(path)).metadata();
    return [width, height, exif];
  };
  expect(await factsOf(storagePath)).toEqual([1440, 1920, undefined]);
  expect(await factsOf(thumbPath)).toEqual([540, 720, undefined]);
});

test('a draft and its uploads wait offline, survive a restart, and reach another phone', async ({
  newPhone,
}) => {
  const account = await plantAccount({ roles: ['seeker', 'seller'] });
  const phone = await newPhone(account, { serviceWorkers: 'allow' });
  await phone.page.evaluate(() => window.pakka.installed);
  await startListing(phone);
  await phone.setOffline(true);
  await fillPlace(phone);
  await phone.tap('Next');
  await fillFigures(phone);
  await phone.tab('Photos and papers');
  await phone.pickFiles('Add photos', [await photoFile('villa'), await photoFile('kitchen')]);
  await expect(phone.text('Waiting to upload')).toHaveCount(2);

  await phone.restart();
  await openDashboard(phone);
  await phone.tap('Continue');
  await phone.tab('Photos and papers');
  await phone.setOffline(false);
  await expect(phone.text(/^Uploaded$/)).toHaveCount(2);
  await phone.sees('Draft saved to your account');

  await moveClock(MINUTE);
  const other = await newPhone(account);
  await openDashboard(other);
  await other.tap('Continue');
  await other.tab('Size and price');
  await other.sees('₹60,00,000 · ₹60 lakh · ₹5,000/sq ft');
  await other.tab('Photos and papers');
  await other.tap('Photo 2');
  await other.saving(() => other.tap('Remove'));
  expect(await stored('media')).toHaveLength(1);
  await other.tap('Preview');
  await other.sees('To submit one, get verified first.');
  await other.inspect('editor-gaps');
  await other.tap(/^Title/);
  await expect(other.page.getByRole('alert')).toHaveText('This is needed.');
  await other.type('Title', 'Written on the other phone');

  await phone.back();
  await phone.sees('Written on the other phone');
});

test('a failed upload shows Retry and holds the submission back', async ({ newPhone }) => {
  const phone = await newPhone(await anOwner());
  await plantListing({ seller: phone.account, status: 'draft' });
  await openDashboard(phone);
  await phone.tap('Continue');
  await phone.tab('Photos and papers');
  await phone.page.route(/media\?visibility/, route => route.abort());
  await phone.pickFiles('Add photos', await photoFile());
  await phone.tap('Preview');
  await phone.sees('Some files have not been uploaded yet.');
  await expect(phone.button('Submit for review')).toBeDisabled();
  await phone.tap(/^Uploads/);
  await phone.sees('Upload failed');
  await phone.inspect('editor-files');
  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await phone.tap('Preview');
  await phone.tap('Submit for review');
  await expect(phone.all('holding')).toContainText('Pending review');
});

test('a launch is asked what fits it, and what is typed is read or explained', async ({
  newPhone,
}) => {
  const phone = await newPhone(await aBuilder());
  await startListing(phone);
  await fillPlace(phone, 'Plot');
  await phone.tick('This is a builder’s new launch');
  await phone.tap(/^Exact pin/);
  await phone.type('Coordinates', `17°27'45.0"N 78°21'27.0"E`);
  await phone.inspect('editor-pin');
  await phone.tap('Done');
  await phone.inspectRoute('ListingEditor');
  await phone.tap('Next');

  await phone.type('Area', '238 sq. Yards');
  await phone.lacks('Bedrooms (BHK)');
  await phone.type('Price', '1.5');
  await phone.type('RERA ID', 'a 0240 0001 234');
  await phone.tap('Next');
  await phone.sees('2,142 sq ft · 238 sq yd', 'Lakh or crore?', 'That is an agent’s number.');
  await phone.inspect('editor-figures');
  await phone.type('Price', 'inr 1.5 cr');
  await phone.type('RERA ID', 'p 9990 0001 234');
  await phone.type('Builder', 'Tangedu Habitats');
  await phone.tap(/^Possession/);
  await phone.page.locator('input[type=date]').fill('2029-06-30');
  await phone.tap('Done');
  await phone.tap('Next');

  await phone.type('Title', 'Corner plot, call 98480 22338');
  await phone.tap('Next');
  await phone.sees('Remove the phone number.');
  await phone.type('Title', 'Corner plot');
  await phone.tap('Next');
  await phone.pickFiles('Add photos', await photoFile('plot'));
  await fillFiles(phone);
  await addPaper(phone, 'RERA certificate');
  await phone.tap('Preview');
  await phone.inspect('editor-preview');
  await phone.tap('Submit for review');
  await expect(phone.all('holding')).toContainText('Pending review');
  expect(await stored('listings')).toMatchObject([
    {
      areaSqft: 2142,
      price: 1_50_00_000,
      bhk: null,
      reraId: 'P99900001234',
      possessionDate: '2029-06-30',
      lat: 17.4625,
      lng: 78.3575,
    },
  ]);
});

test('the dashboard shows views, and reorders, withdraws, relists, duplicates and deletes', async ({
  newPhone,
}) => {
  const phone = await newPhone(await anOwner());
  const { listingId, media } = await plantListing({
    seller: phone.account,
    details: { title: 'Bright corner flat' },
  });
  for (const daysAgo of [9, 2, 0, 0])
    await countView(seedContext(Date.now() - daysAgo * DAY), await aSeeker(), { listingId });
  await openDashboard(phone);
  await expect(phone.control('img', 'Views in 7 days: 0, 0, 0, 0, 1, 0, 2')).toBeVisible();
  await phone.sees('All views: 4');

  await phone.tap('Edit');
  await phone.tab('Photos and papers');
  await phone.tap('Photo 3');
  await phone.tap('Make it the cover');
  await phone.tap('Preview');
  await phone.tap('Save changes');
  await phone.sees('Your listing is still live.');
  expect((await stored('listings'))[0].media[0].id).toBe(media[2].id);

  await phone.tap('More');
  await phone.tap(/^Duplicate/);
  await phone.tab('Photos and papers');
  await expect(phone.button('Photo 1')).toHaveCount(0);
  await phone.back();
  await phone.sees('Bright corner flat', 'Draft · 1');
  await phone.inspectRoute('SellerDashboard');
  await phone.choose('Live · 1');
  await expect(phone.all('holding')).toHaveCount(1);

  await phone.tap('More');
  await phone.tap('Withdraw');
  await phone.inspect('withdraw');
  await phone.tap('Withdraw');
  await phone.sees('Withdrawn · 1');
  await phone.tap('More');
  await phone.tap(/^Relist/);
  await phone.sees('Pending review · 1');

  await phone.tap('More');
  for (const left of [1, 0]) {
    await phone.tap('Delete');
    await phone.sees('This cannot be undone.');
    await phone.tap('Delete');
    await phone.lacks('This cannot be undone.');
    await expect(phone.all('holding')).toHaveCount(left);
  }
  expect(await stored('listings')).toEqual([]);
});
