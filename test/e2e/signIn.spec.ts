import { readInbox } from '../../dev/readInbox';
import { MINUTE } from '../../domain/time';
import { moveClock } from '../support/stack';
import { aSeeker, expect, test } from './support/fixtures';

const codeSentTo = async (origin, phone) => (await readInbox(origin, phone))[0].text.slice(0, 6);
const another = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');

test('a newcomer signs in, in Telugu, and is still signed in after a restart', async ({
  newPhone,
  baseURL,
}) => {
  const phone = await newPhone();
  await phone.inspectRoute('SignIn');
  await phone.tap('Privacy notice');
  await phone.sees('What we keep, and why');
  await phone.inspectRoute('Legal');
  await phone.back();

  await phone.type('Mobile number', '12345');
  await phone.tap('Send code');
  await phone.sees('Enter a 10-digit mobile number.');

  const number = `97${String(Date.now()).slice(-8)}`;
  const inTeluguDigits = number.replace(/\d/g, digit => '౦౧౨౩౪౫౬౭౮౯'[digit]);
  await phone.type('Mobile number', `0 ${inTeluguDigits}`);
  await phone.choose('తెలుగు');
  await phone.inspect('sign-in-te');
  await phone.page.getByRole('textbox').press('Enter');
  await phone.sees(`+91 ${number.slice(0, 5)} ${number.slice(5)}`);
  await phone.inspect('code-te');
  const [sms] = await readInbox(baseURL, `+91${number}`);
  expect(sms.text).toContain('కోడ్');
  await phone.page.getByRole('textbox').fill(sms.text);

  const consent = phone.page.getByRole('checkbox');
  await expect(consent).toBeVisible();
  await phone.page.getByRole('textbox').fill('  లక్ష్మి  దేవి ');
  await phone.page.getByRole('button').last().click();
  await expect(phone.page.getByRole('alert')).toHaveCount(1);
  await phone.inspectRoute('Welcome');
  await consent.click();
  await phone.page.getByRole('button').last().click();
  await phone.sees('లక్ష్మి దేవి');

  await phone.restart();
  await phone.sees('లక్ష్మి దేవి', 'అద్దె');
});

test('wrong and expired codes are explained, and five wrong ones lock the number', async ({
  newPhone,
  baseURL,
}) => {
  const phone = await newPhone();
  const { phone: number } = await aSeeker();
  await phone.page.clock.install();
  await phone.type('Mobile number', number);
  await phone.tap('Send code');
  await expect(phone.button(/^Resend in \d+ s/)).toBeDisabled();

  // As when the app sleeps: the time passes, and its timers do not run.
  await phone.page.clock.fastForward(6 * MINUTE);
  await moveClock(6 * MINUTE);
  await phone.type('6-digit code', await codeSentTo(baseURL, number));
  await phone.sees('That code has expired.');
  await phone.tap('Resend code');
  await expect(phone.button(/^Resend in/)).toBeVisible();

  const code = await codeSentTo(baseURL, number);
  for (const triesLeft of [4, 3, 2, 1]) {
    await phone.type('6-digit code', another(code, triesLeft));
    await phone.sees(`That code is not right. ${triesLeft} tr`);
  }
  await phone.type('6-digit code', another(code, 5));
  await phone.sees('Too many attempts, try later. Wait 15 minutes.');
});

test('signing out leaves nothing of the user', async ({ newPhone }) => {
  const phone = await newPhone(await aSeeker());
  await phone.choose('Rent');
  await phone.tab('Profile');
  await phone.tap('Sign out');
  await phone.sees('Mobile number');
  await phone.signIn(await aSeeker('Imran Khan'));
  await phone.sees('Hello, Imran Khan');
  await expect(phone.control('radio', 'Buy')).toBeChecked();
});

test('a user whose profile does not load can sign out', async ({ newPhone }) => {
  const phone = await newPhone();
  const account = await aSeeker();
  await phone.page.route(/Firestore\/Listen/, route => route.abort());
  await phone.page.evaluate(number => window.pakka.signIn(number), account.phone);
  await phone.setOffline(true);
  await phone.sees('This did not load');
  await phone.inspectRoute('Arrival');
  await phone.tap('Sign out');
  await phone.sees('Mobile number');
});
