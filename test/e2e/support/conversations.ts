import { plantListing } from '../../../dev/seed/plant/plantListing';
import { anOwner, aSeeker } from './fixtures';

/** Two signed-in phones, with the buyer's on an empty thread about the seller's listing. */
export async function openConversation(newPhone) {
  const owner = await anOwner();
  const { listingId } = await plantListing({
    seller: owner,
    details: { locality: 'Kondapur', bhk: 2 },
  });
  const [buyer, seller] = await Promise.all([newPhone(await aSeeker()), newPhone(owner)]);
  await buyer.all('listing-card').click();
  await buyer.tap('Message seller');
  await buyer.sees('Ask the seller');
  return { buyer, seller, listingId };
}

export async function sendMessage(phone, text) {
  await phone.type('Write a message', text);
  await phone.tap('Send');
}

/** Like `openConversation`, with one message sent and both phones on the thread. */
export async function startConversation(newPhone, text = 'Hello') {
  const conversation = await openConversation(newPhone);
  await sendMessage(conversation.buyer, text);
  await conversation.seller.all('push-banner').click();
  await conversation.seller.all('bubble').waitFor();
  return conversation;
}
