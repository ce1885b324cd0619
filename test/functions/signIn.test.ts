import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import { refusalOf, testBackend } from '../support/backend';

const { call, callerWith, clock, sms, auth, logs, newPhone, readAll } = testBackend();

const request = (phone, lang = 'en') => call('requestCode', { phone, lang });
const verify = (phone, code = sms.codeFor(phone)) => call('verifyCode', { phone, code });
const guessWrong = phone =>
  refusalOf(verify(phone, sms.codeFor(phone) === '000000' ? '000001' : '000000'));
const userIdIn = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
const atOnce = (count, work) => Promise.all(Array.from({ length: count }, work));

async function phoneWithCode() {
  const phone = newPhone();
  await request(phone);
  return phone;
}

describe('a code', () => {
  test('signs one person in to one account, however the number is typed', async () => {
    const ids = new Set();
    for (const typed of [
      '98480 22338',
      '098480-22338',
      '+91 9848022338',
      '९८४८०२२३३८',
      '౯౮౪౮౦౨౨౩౩౮',
    ]) {
      expect(await request(typed)).toEqual({ phone: '+919848022338' });
      ids.add(userIdIn(await verify(typed, sms.codeFor('+919848022338'))));
    }
    expect([...ids]).toEqual([(await auth.getUserByPhoneNumber('+919848022338')).uid]);
  });

  test('gives a new id to a number whose account was deleted', async () => {
    const phone = await phoneWithCode();
    const first = userIdIn(await verify(phone));
    await auth.deleteUser(first);
    await request(phone);
    expect(userIdIn(await verify(phone))).not.toBe(first);
  });

  test('does not open a disabled account', async () => {
    const phoneNumber = await phoneWithCode();
    await auth.createUser({ phoneNumber, disabled: true });
    expect(await refusalOf(verify(phoneNumber))).toEqual({ code: 'forbidden' });
  });

  test.each([
    ['en', /is your Pakka code/, 160],
    ['hi', /आपका Pakka कोड/, 70],
    ['te', /మీ Pakka కోడ్/, 70],
  ])('arrives in %s, in one SMS segment', async (lang, wording, segment) => {
    const phone = newPhone();
    await request(phone, lang);
    expect(sms.textsTo(phone)).toEqual([expect.stringMatching(wording)]);
    expect(sms.textsTo(phone)[0].length).toBeLessThanOrEqual(segment);
  });

  test('lasts five minutes', async () => {
    const [inTime, late] = [await phoneWithCode(), await phoneWithCode()];
    clock.advance(5 * MINUTE - 1);
    expect(await refusalOf(verify(inTime))).toBeNull();
    clock.advance(1);
    expect(await refusalOf(verify(late))).toEqual({ code: 'codeExpired' });
  });

  test('works once, even when it is used twice at once', async () => {
    const phone = await phoneWithCode();
    const outcomes = await atOnce(2, () => refusalOf(verify(phone)));
    expect(outcomes.filter(Boolean)).toEqual([{ code: 'codeExpired' }]);
  });

  test('is replaced by a resend', async () => {
    const phone = await phoneWithCode();
    const first = sms.codeFor(phone);
    clock.advance(30 * SECOND);
    await request(phone);
    expect(await refusalOf(verify(phone, first))).toEqual({ code: 'codeWrong', triesLeft: 4 });
    expect(await refusalOf(verify(phone))).toBeNull();
  });

  test('that was never sent is refused', async () => {
    expect(await refusalOf(verify(newPhone(), '123456'))).toEqual({ code: 'codeExpired' });
  });

  test('is kept, like its number and address, only under the secret key', async () => {
    const phone = newPhone();
    await call('requestCode', { phone, lang: 'en' }, { forwardedFor: '203.0.113.9' });
    await guessWrong(phone);
    const kept = JSON.stringify([await readAll('signInCodes'), logs]);
    expect(kept).not.toMatch(new RegExp(`${phone.slice(3)}|\\b${sms.codeFor(phone)}\\b|203\\.0`));

    jest.replaceProperty(process.env, 'SIGN_IN_CODE_KEY', 'another key');
    expect(await refusalOf(verify(phone))).toEqual({ code: 'codeExpired' });
  });

  test('is not sent without the secret key', async () => {
    jest.replaceProperty(process.env, 'SIGN_IN_CODE_KEY', '');
    const phone = newPhone();
    expect(await refusalOf(request(phone))).toEqual({ code: 'unexpected' });
    expect(sms.textsTo(phone)).toEqual([]);
  });
});

describe('wrong codes', () => {
  test('lock the number for 15 minutes at the fifth, and a resend does not reset them', async () => {
    const phone = await phoneWithCode();
    for (const triesLeft of [4, 3, 2, 1]) {
      expect(await guessWrong(phone)).toEqual({ code: 'codeWrong', triesLeft });
    }
    clock.advance(10 * MINUTE);
    await request(phone);
    expect(await guessWrong(phone)).toEqual({ code: 'tryLater', retryAfterSec: 900 });

    clock.advance(MINUTE);
    expect(await refusalOf(verify(phone))).toEqual({ code: 'tryLater', retryAfterSec: 840 });
    expect(await refusalOf(request(phone))).toEqual({ code: 'tryLater', retryAfterSec: 840 });

    clock.advance(14 * MINUTE);
    await request(phone);
    expect(await guessWrong(phone)).toEqual({ code: 'codeWrong', triesLeft: 4 });
    expect(await refusalOf(verify(phone))).toBeNull();
  });

  test('are counted exactly when ten race', async () => {
    const phone = await phoneWithCode();
    const refusals = await atOnce(10, () => guessWrong(phone));
    expect(refusals.map(({ code, triesLeft }) => triesLeft ?? code).sort()).toEqual([
      ...[1, 2, 3, 4],
      ...Array(6).fill('tryLater'),
    ]);
    expect(await refusalOf(verify(phone))).toMatchObject({ code: 'tryLater' });
  });

  test.each([
    ['a sign-in', verify],
    ['a quiet day', () => clock.advance(DAY)],
  ])('are forgotten after %s', async (_name, pass) => {
    const phone = await phoneWithCode();
    await guessWrong(phone);
    await pass(phone);
    await request(phone);
    expect(await guessWrong(phone)).toEqual({ code: 'codeWrong', triesLeft: 4 });
  });
});

describe('sending', () => {
  const requestFrom = (limited, forwardedFor) =>
    refusalOf(limited('requestCode', { phone: newPhone(), lang: 'en' }, { forwardedFor }));

  test('serves Indian mobiles, unless more countries are set', async () => {
    const dubai = { phone: '+971 50 123 4567', lang: 'en' };
    expect(await refusalOf(request('12345'))).toEqual({ code: 'phoneInvalid' });
    expect(await refusalOf(call('requestCode', dubai))).toEqual({ code: 'phoneNotIndian' });
    const wider = callerWith({ env: { SIGN_IN_COUNTRIES: 'in, AE' } });
    expect(await wider('requestCode', dubai)).toEqual({ phone: '+971501234567' });
  });

  test('waits 30 seconds between codes, also when requests race', async () => {
    const phone = newPhone();
    await atOnce(3, () => refusalOf(request(phone)));
    clock.advance(10 * SECOND);
    expect(await refusalOf(request(phone))).toEqual({ code: 'tryLater', retryAfterSec: 20 });
    expect(sms.textsTo(phone)).toHaveLength(1);
  });

  test('gives a number five codes an hour and ten a day', async () => {
    const phone = newPhone();
    async function refusalAfterFive() {
      for (let sent = 0; sent < 5; sent++) {
        await request(phone);
        clock.advance(MINUTE);
      }
      return refusalOf(request(phone));
    }
    expect(await refusalAfterFive()).toEqual({ code: 'tryLater', retryAfterSec: 55 * 60 });
    clock.advance(55 * MINUTE);
    expect(await refusalAfterFive()).toEqual({ code: 'tryLater', retryAfterSec: (1440 - 65) * 60 });
    clock.advance(DAY - 65 * MINUTE);
    expect(await refusalOf(request(phone))).toBeNull();
  });

  test('limits an address by the hour and by the day', async () => {
    const limited = callerWith({
      env: { CODES_PER_ADDRESS_HOURLY: '1', CODES_PER_ADDRESS_DAILY: '2' },
    });
    expect(await requestFrom(limited, '203.0.113.1')).toBeNull();
    expect(await requestFrom(limited, '203.0.113.1')).toMatchObject({ retryAfterSec: 3600 });
    expect(await requestFrom(limited, '203.0.113.2')).toBeNull();
    clock.advance(HOUR);
    expect(await requestFrom(limited, '203.0.113.1')).toBeNull();
    expect(await requestFrom(limited, '203.0.113.1')).toMatchObject({ retryAfterSec: 23 * 3600 });
  });

  test.each([
    ['203.0.113.1', '198.51.100.7, 203.0.113.1'],
    ['203.0.113.1', '::ffff:203.0.113.1'],
    ['2001:db8:0:1::5', '2001:DB8:0:1:a:b:c:d'],
  ])('counts %s and %s as one address', async (first, second) => {
    const limited = callerWith({ env: { CODES_PER_ADDRESS_HOURLY: '1' } });
    await requestFrom(limited, first);
    expect(await requestFrom(limited, second)).toMatchObject({ code: 'tryLater' });
    expect(await requestFrom(limited, '2001:db8:0:2::5')).toBeNull();
  });

  test('never passes the total for a day, also when requests race', async () => {
    const limited = callerWith({ env: { CODES_PER_DAY: '3' } });
    const outcomes = await atOnce(6, (_, index) => requestFrom(limited, `203.0.113.${index}`));
    expect(outcomes.filter(Boolean)).toEqual(
      Array(3).fill({ code: 'tryLater', retryAfterSec: 86_400 }),
    );
    clock.advance(DAY);
    expect(await requestFrom(limited)).toBeNull();
  });

  test('says so when there is no SMS vendor', async () => {
    expect(await requestFrom(callerWith({ sms: undefined }))).toEqual({ code: 'smsUnavailable' });
  });

  test('that fails keeps the earlier code, can be retried at once and logs no number', async () => {
    const phone = await phoneWithCode();
    clock.advance(MINUTE);
    jest.spyOn(sms, 'send').mockRejectedValue(new Error(`No route to\n    at ${phone}`));
    expect(await refusalOf(request(phone))).toEqual({ code: 'smsUnavailable' });
    expect(await refusalOf(request(phone))).toEqual({ code: 'smsUnavailable' });
    expect(await refusalOf(verify(phone))).toBeNull();
    expect(JSON.stringify(logs)).toContain('smsFailed');
    expect(JSON.stringify(logs)).not.toContain(phone);
  });
});

test.each([{ CODES_PER_DAY: 'many' }, { CODES_PER_DAY: '0' }, { SIGN_IN_COUNTRIES: 'India' }])(
  'the setting %j stops the server, by name',
  env => expect(() => callerWith({ env })).toThrow(Object.keys(env)[0]),
);
