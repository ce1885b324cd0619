import { getCountries } from 'libphonenumber-js/mobile';
import { formatMobile, parseMobile } from '../../../domain/phone';
import type { Context } from '../helpers/context';
import { unless } from '../helpers/failure';
import { setReviewer, type Member } from '../services/accounts';

async function memberByPhone({ auth, collections }: Context, typed: string): Promise<Member> {
  const phone = parseMobile(typed, getCountries());
  if ('problem' in phone) throw new Error('Give a mobile number, such as 98765 43210.');
  const account = await unless('auth/user-not-found', auth.getUserByPhoneNumber(phone.value));
  const user = account && (await collections.users.doc(account.uid).get()).data();
  if (!user || user.deletedAt) {
    throw new Error(`${formatMobile(phone.value)} has no profile. Ask them to sign in first.`);
  }
  return user;
}

export async function changeReviewer(
  context: Context,
  args: string[],
  isReviewer: boolean,
): Promise<string> {
  // The shell splits a number that was typed with spaces.
  const user = await memberByPhone(context, args.join(' '));
  await setReviewer(context, user.id, isReviewer);
  return `${formatMobile(user.phone)} is ${isReviewer ? 'a' : 'not a'} reviewer now.`;
}
