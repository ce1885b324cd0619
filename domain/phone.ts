import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/mobile';
import { withoutSeparators } from './digits';

const MAX_LENGTH = 64;
const INDIAN_MOBILE = /^\+91(\d{5})(\d{5})$/;

/** Reads a mobile number into E.164. One typed without a country code is taken as Indian. */
export function parseMobile(
  text: string,
  countries: readonly CountryCode[] = ['IN'],
): { value: string } | { problem: 'phoneInvalid' | 'phoneNotIndian' } {
  if (text.length > MAX_LENGTH) {
    return { problem: 'phoneInvalid' };
  }
  const dialled = withoutSeparators(text);
  // Left to itself, the library accepts extensions and picks a number out of a sentence.
  const phone = /^\+?\d+$/.test(dialled) ? parsePhoneNumberFromString(dialled, 'IN') : undefined;
  if (!phone?.isValid()) {
    return { problem: 'phoneInvalid' };
  }
  return phone.country && countries.includes(phone.country)
    ? { value: phone.number }
    : { problem: 'phoneNotIndian' };
}

export function formatMobile(e164: string): string {
  // The library groups a few mobile series, such as 7397, as if they were landlines.
  if (INDIAN_MOBILE.test(e164)) {
    return e164.replace(INDIAN_MOBILE, '+91 $1 $2');
  }
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
