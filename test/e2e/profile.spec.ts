import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { seedContext } from '../../dev/seed/plant/context';
import { plantApplication, readMember } from '../../dev/seed/plant/plantAccount';
import { plantListing } from '../../dev/seed/plant/plantListing';
import { currentStack } from '../../dev/stack/environment';
import { localPath } from '../../dev/stack/paths';
import { MINUTE } from '../../domain/time';
import { moveClock, runScheduledFunction } from '../support/stack';
import { sendMessage, startConversation } from './support/conversations';
import { anOwner, expect, test } from './support/fixtures';

async function deleteOwnAccount(phone) {
  await phone.tab('Profile');
  await phone.tap('Delete account');
  await expect(phone.button('Delete for ever')).toBeDisabled();
  await phone.inspectRoute('DeleteAccount');
  await phone.type('Type DELETE to confirm', 'DELETE');
  const finished = phone.page.waitForResponse(/deleteAccount/);
  await phone.tap('Delete for ever');
  await finished;
}

async function dumpDocuments(parent) {
  const lines = [];
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      lines.push(
        `${ref.path} ${JSON.stringify((await ref.get()).data())}`,
        ...(await dumpDocuments(ref)),
      );
    }
  }
  return lines;
}

async function dumpMediaEntries() {
  const directory = localPath(currentStack(), 'media');
  const paths = (await readdir(directory, { recursive: true })).filter(path =>
    path.endsWith('entry.json'),
  );
  return Promise.all(paths.map(path => readFile(join(directory, path), 'utf8')));
}

const expectSignedOut = phone => expect(phone.field('Mobile number')).toBeVisible();

test('11: deleting an account signs out, hides its listings and frees the number @acceptance', async ({
  newPhone,
}) => {
  const seller = await anOwner();
  await plantListing({ seller });
  const phone = await newPhone(seller);
  await moveClock(MINUTE);
  const otherPhone = await newPhone(seller);
  await phone.saving(() => phone.tap('Shortlist'));
  await deleteOwnAccount(phone);
  await expectSignedOut(phone);
  await expectSignedOut(otherPhone);

  await moveClock(2 * MINUTE);
  await phone.page.evaluate(number => window.pakka.signIn(number), seller.phone);
  await phone.type('Your name', 'Someone New');
  await phone.tick(/^I /);
  await phone.tap('Continue');
  await phone.sees('Hello, Someone New', 'No verified listings match.');
  await phone.tab('Shortlist');
  await phone.sees('Nothing shortlisted yet');
});

test('after deletion and purge, no document or file holds the name or number', async ({
  newPhone,
}) => {
  const { buyer, seller } = await startConversation(newPhone);
  const { id, name, phone } = seller.account;
  const context = seedContext();
  await sendMessage(seller, `Call me on ${phone}`);
  await buyer.sees(phone);
  await seller.back();
  await plantListing({ seller: seller.account, status: 'draft' });
  await context.collections.users.doc(id).update({ sellerVerified: false });
  await plantApplication(seller.account, 'owner');
  const findTraces = async () => [
    ...(await dumpDocuments(context.db)).filter(
      line => line.includes(name) || line.includes(phone.slice(3)),
    ),
    ...(await dumpMediaEntries()).filter(entry => entry.includes(id)),
  ];
  expect(await findTraces()).not.toEqual([]);

  await deleteOwnAccount(seller);
  await buyer.sees('Deleted user', 'Call me on ••••••••••');
  await buyer.inspect('thread-deleted');
  await runScheduledFunction('runDailyTasks');
  expect(await findTraces()).toEqual([]);
});

test('a new name and a muted topic reach the server', async ({ newPhone }) => {
  const phone = await newPhone(await anOwner());
  await phone.tab('Profile');
  await phone.saving(() => phone.control('switch', 'Messages and visits').click());
  await phone.inspect('profile-settings');
  await phone.tap('Change name');
  await phone.type('Name', '  Srinu   Reddy ');
  await phone.saving(() => phone.tap('Save'));
  expect(await readMember(phone.account.id)).toMatchObject({
    name: 'Srinu Reddy',
    mutedTopics: ['messages'],
  });
});

test('contact details open before sign-in', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.tap('Contact');
  await phone.sees('care@pakka.example');
  await phone.inspect('contact');
});
