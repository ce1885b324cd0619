import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { UserRecord } from 'firebase-admin/auth';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import type { CallInput, CallResult } from '../../../domain/calls/contract';
import { parseMobile } from '../../../domain/phone';
import { Refusal } from '../../../domain/refusal';
import {
  CODE_LENGTH,
  CODE_LIFETIME,
  LOCK_DURATION,
  MAX_WRONG_CODES,
  RESEND_DELAY,
} from '../../../domain/signInCode';
import { DAY, HOUR, type Millis } from '../../../domain/time';
import { signInMessage } from '../../../domain/wording/signInMessage';
import type { SignInRecord } from '../helpers/collections';
import type { Context } from '../helpers/context';
import { logFailure, unless } from '../helpers/failure';
import { SIGN_IN_CODE_KEY } from '../helpers/settings';
import { allowance, tryLater, type Allowance } from '../helpers/throttle';
import { deleteAuthUser } from './deletion/deletionSteps';

function keyedHash(...parts: string[]): string {
  const key = SIGN_IN_CODE_KEY.value();
  if (!key) throw new Error('SIGN_IN_CODE_KEY is not set');
  return createHmac('sha256', key).update(parts.join(' ')).digest('hex');
}

function readPhone({ settings }: Context, typed: string): string {
  const phone = parseMobile(typed, settings.countries);
  if ('problem' in phone) throw new Refusal(phone.problem);
  return phone.value;
}

const recordOf = ({ collections }: Context, phone: string): DocumentReference<SignInRecord> =>
  collections.signInCodes.doc(keyedHash(phone));

/** The earliest time at which the number may be sent another code. */
function nextSendAt({ settings }: Context, { code, sendTimes, lockedUntil }: SignInRecord): Millis {
  const roomAt = (limit: number, window: Millis) => (sendTimes.at(-limit) ?? -Infinity) + window;
  return Math.max(
    lockedUntil,
    code ? code.sentAt + RESEND_DELAY : 0,
    roomAt(settings.codesPerNumber.hourly, HOUR),
    roomAt(settings.codesPerNumber.daily, DAY),
  );
}

function sharedAllowances(context: Context, network: string): Allowance[] {
  const { codesPerAddress, codesPerDay } = context.settings;
  const addressKey = `${keyedHash(network)}_codes`;
  return [
    allowance(context, addressKey, codesPerAddress.hourly, HOUR),
    allowance(context, addressKey, codesPerAddress.daily, DAY),
    allowance(context, 'everyone_codes', codesPerDay, DAY),
  ];
}

/** Stores a new code if every limit has room. Returns the record as it was. */
function reserveCode(
  context: Context,
  ref: DocumentReference<SignInRecord>,
  hash: string,
  network: string,
): Promise<SignInRecord | undefined> {
  return context.db.runTransaction(async transaction => {
    const now = context.ports.now();
    const allowances = sharedAllowances(context, network);
    const before = (await transaction.get(ref)).data();
    const used = await transaction.getAll(...allowances.map(shared => shared.ref));
    const wait = Math.max(
      before ? nextSendAt(context, before) - now : 0,
      ...allowances.map((shared, index) => shared.waitAfter(used[index]?.data())),
    );
    if (wait > 0) throw tryLater(wait);

    allowances.forEach(shared => transaction.set(shared.ref, shared.oneUse, { merge: true }));
    transaction.set(ref, {
      code: { hash, sentAt: now },
      sendTimes: [...(before?.sendTimes ?? []).filter(time => time > now - DAY), now],
      wrongTries: before && before.expiresAt.toMillis() > now ? before.wrongTries : 0,
      lockedUntil: 0,
      expiresAt: Timestamp.fromMillis(now + DAY),
    });
    return before;
  });
}

export async function requestCode(
  context: Context,
  { network }: { network: string },
  input: CallInput<'requestCode'>,
): Promise<CallResult<'requestCode'>> {
  const phone = readPhone(context, input.phone);
  const { sms } = context.ports;
  if (!sms) throw new Refusal('smsUnavailable');

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hash = keyedHash(phone, code);
  const ref = recordOf(context, phone);
  const before = await reserveCode(context, ref, hash, network);
  try {
    await sms.send(phone, signInMessage(code, input.lang));
  } catch (error) {
    logFailure('smsFailed', error);
    // A message that never left costs the number neither its earlier code nor a turn.
    await context.db.runTransaction(async transaction => {
      if ((await transaction.get(ref)).data()?.code?.hash !== hash) return;
      transaction.update(ref, { code: before?.code ?? null, sendTimes: before?.sendTimes ?? [] });
    });
    throw new Refusal('smsUnavailable');
  }
  return { phone };
}

/** Returns its refusal, because throwing would roll back the count of wrong tries. */
function spendCode(context: Context, phone: string, code: string): Promise<Refusal | null> {
  const ref = recordOf(context, phone);
  return context.db.runTransaction(async transaction => {
    const record = (await transaction.get(ref)).data();
    const now = context.ports.now();
    if (record && now < record.lockedUntil) return tryLater(record.lockedUntil - now);
    if (!record?.code || now >= record.code.sentAt + CODE_LIFETIME) {
      return new Refusal('codeExpired');
    }
    if (timingSafeEqual(Buffer.from(record.code.hash), Buffer.from(keyedHash(phone, code)))) {
      transaction.update(ref, { code: null, wrongTries: 0 });
      return null;
    }
    const wrongTries = record.wrongTries + 1;
    if (wrongTries < MAX_WRONG_CODES) {
      transaction.update(ref, { wrongTries });
      return new Refusal('codeWrong', { triesLeft: MAX_WRONG_CODES - wrongTries });
    }
    transaction.update(ref, { code: null, wrongTries: 0, lockedUntil: now + LOCK_DURATION });
    return tryLater(LOCK_DURATION);
  });
}

async function findOrCreateAccount(context: Context, phoneNumber: string): Promise<UserRecord> {
  const account = await unless(
    'auth/user-not-found',
    context.auth.getUserByPhoneNumber(phoneNumber),
  );
  if (account) {
    const profile = (await context.collections.users.doc(account.uid).get()).data();
    if (!profile?.deletedAt) return account;
    // An interrupted deletion still holds the number.
    await deleteAuthUser(context, account.uid);
  }
  return context.auth.createUser({ phoneNumber });
}

export async function verifyCode(
  context: Context,
  input: CallInput<'verifyCode'>,
): Promise<CallResult<'verifyCode'>> {
  const phoneNumber = readPhone(context, input.phone);
  const refusal = await spendCode(context, phoneNumber, input.code);
  if (refusal) throw refusal;

  const account = await findOrCreateAccount(context, phoneNumber);
  if (account.disabled) throw new Refusal('forbidden');
  return { token: await context.auth.createCustomToken(account.uid) };
}
