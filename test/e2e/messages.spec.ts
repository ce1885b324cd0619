import { seedContext } from '../../dev/seed/plant/context';
import { plantListing } from '../../dev/seed/plant/plantListing';
import { seedThread } from '../../dev/seed/plant/seedThread';
import { deleteListing } from '../../functions/src/services/listings/deleteListing';
import { openConversation, sendMessage, startConversation } from './support/conversations';
import { anOwner, aSeeker, expect, test } from './support/fixtures';
import { openDashboard } from './support/steps';

const readListing = async listingId =>
  (await seedContext().collections.listings.doc(listingId).get()).data();

test('4: a first message pushes to the seller and counts one enquiry @acceptance', async ({
  newPhone,
}) => {
  const { buyer, seller } = await openConversation(newPhone);
  await buyer.inspect('thread-empty');
  await buyer.tap('Is it still available?');
  await expect(seller.all('push-banner')).toContainText('New enquiry: 2 BHK Apartment · Kondapur');
  await seller.inspect('push-banner');
  await seller.tap('Dismiss');

  await seller.tab('1 unread Messages');
  await seller.inspectRoute('Messages');
  await openDashboard(seller);
  await seller.tap('Enquiries: 1');
  await seller.sees('Ananya Rao');
  await seller.inspectRoute('Enquiries');
  await seller.tap(/^Ananya Rao/);
  await expect(buyer.control('img', 'Read')).toBeVisible();
});

test('a reply that asks for an advance arrives with a warning', async ({ newPhone }) => {
  const { buyer, seller } = await startConversation(newPhone, 'ఈ శనివారం చూడవచ్చా? 🙏');
  await sendMessage(seller, 'Yes. Pay a <b>₹10,000</b> advance first.');
  await buyer.sees('Pay a <b>₹10,000</b> advance', 'Pay nothing before you have seen the home');
  await buyer.inspectRoute('Thread');
});

test('a send whose response is lost gives one message, one enquiry and one push after Retry', async ({
  newPhone,
}) => {
  const { buyer, seller, listingId } = await openConversation(newPhone);
  const pushes = [];
  seller.page.on('response', async response => {
    if (response.url().endsWith('/poll')) pushes.push(...(await response.json()));
  });
  const reconnect = await buyer.loseServer();
  await sendMessage(buyer, 'Is there parking?');
  await buyer.sees('Not sent');
  await buyer.inspect('thread-failed');
  await reconnect();
  await buyer.back();
  await buyer.tap('Message seller');

  await buyer.page.route(/documents:commit/, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await buyer.tap('Retry');
  await expect(buyer.control('img', 'Sent')).toBeVisible();
  await expect(seller.all('push-banner')).toBeVisible();
  await expect(buyer.all('bubble')).toHaveCount(1);
  expect((await readListing(listingId)).enquiryCount).toBe(1);
  expect(pushes).toHaveLength(1);
});

test('offline, sending is disabled and the text is kept', async ({ newPhone }) => {
  const { buyer } = await openConversation(newPhone);
  await buyer.type('Write a message', 'Half a question');
  await buyer.setOffline(true);
  await expect(buyer.button('Send')).toBeDisabled();
  await buyer.setOffline(false);
  await buyer.back();
  await buyer.tap('Message seller');
  await expect(buyer.field('Write a message')).toHaveValue('Half a question');
});

test('a thread in the inbox opens offline', async ({ newPhone }) => {
  const buyer = await aSeeker();
  const { listingId } = await plantListing({
    seller: await anOwner(),
    details: { locality: 'Kondapur', bhk: 2 },
  });
  await seedThread({ buyer, listingId, texts: ['Which gate?', 'The second gate.'] });
  const phone = await newPhone(buyer);
  await phone.tab('Messages');
  await phone.sees('Srinivas Reddy');
  await phone.setOffline(true);
  await phone.tap(/^Srinivas Reddy/);
  await expect(phone.all('screen-Thread')).toContainText('2 BHK Apartment · Kondapur');
  await phone.inspect('thread-offline');
});

test('a blocked user cannot write until unblocked', async ({ newPhone }) => {
  const { buyer, seller } = await startConversation(newPhone);
  await seller.tap('More');
  await seller.tap('Block');
  await seller.sees('You have blocked this person.');
  await sendMessage(buyer, 'Hello again');
  await buyer.sees('Not sent');

  await seller.back();
  await seller.tab('Profile');
  await seller.tap('Blocked users');
  await seller.sees('Unblock');
  await seller.inspectRoute('BlockedUsers');
  await seller.tap('Unblock');
  await seller.sees('You have not blocked anyone');
  await buyer.tap('Retry');
  await expect(seller.all('push-banner')).toContainText('Hello again');
});

test('a thread loads earlier messages on demand, also after its listing has gone', async ({
  newPhone,
}) => {
  const [seller, buyer] = [await anOwner(), await aSeeker()];
  const { listingId } = await plantListing({ seller });
  await seedThread({
    buyer,
    listingId,
    texts: Array.from({ length: 25 }, (_, index) => `Message ${index + 1}.`),
  });
  await deleteListing(seedContext(), seller, { listingId });
  const phone = await newPhone(buyer, { viewport: { width: 390, height: 2400 } });
  await phone.tab('Messages');
  await phone.tap(/^Srinivas Reddy/);
  await phone.sees('No longer available', 'Message 6.');
  await phone.lacks('Message 5.');
  await phone.tap('Show earlier messages');
  await expect(phone.all('bubble')).toHaveCount(25);
});
