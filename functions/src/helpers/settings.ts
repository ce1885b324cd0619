import { defineSecret } from 'firebase-functions/params';
import { getCountries, type CountryCode } from 'libphonenumber-js/mobile';
import { number, string } from 'yup';

export const SIGN_IN_CODE_KEY = defineSecret('SIGN_IN_CODE_KEY');

export interface Settings {
  /** Where sign-in codes may be sent. */
  countries: CountryCode[];
  codesPerNumber: { hourly: number; daily: number };
  /** Generous, because a mobile carrier puts many customers behind one address. */
  codesPerAddress: { hourly: number; daily: number };
  /** For everyone together: the most that SMS pumping can cost in a day. */
  codesPerDay: number;
}

/** Plain variables, since the Firebase CLI prompts for a parameter even if it has a default. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const limit = (name: string, usual: number): number =>
    number()
      .label(name)
      .integer()
      .min(1)
      .default(usual)
      .validateSync(env[name] || undefined);
  const country = string<CountryCode>().label('SIGN_IN_COUNTRIES').required().oneOf(getCountries());
  const countries = env.SIGN_IN_COUNTRIES?.toUpperCase().match(/[^\s,]+/g) ?? ['IN'];
  return {
    countries: countries.map(code => country.validateSync(code)),
    codesPerNumber: {
      hourly: limit('CODES_PER_NUMBER_HOURLY', 5),
      daily: limit('CODES_PER_NUMBER_DAILY', 10),
    },
    codesPerAddress: {
      hourly: limit('CODES_PER_ADDRESS_HOURLY', 100),
      daily: limit('CODES_PER_ADDRESS_DAILY', 400),
    },
    codesPerDay: limit('CODES_PER_DAY', 10_000),
  };
}
