import { toAsciiDigits } from './digits';

// Ten digits that start as an Indian mobile does, however they are spaced, or a city landline.
const PHONE_NUMBER =
  /(?<!\d)(?:(?:(?:\+|00)?91|0)[\s.()-]{0,3})?(?:[6-9](?:[\s.()-]{0,3}\d){9}|40[\s)-]{0,2}\d{4}[\s-]?\d{4})(?!\d)/g;

// Figures that merely look like a number when their separators are ignored: "65000-70000".
const ROUND_RANGE = /^\d{2,3}00+\s?-\s?\d{2,3}000?$/;

// A sentence typed without a space ("lift.In the lane") must not count, so endings are lower case.
const WEB_ADDRESS = /[a-zA-Z\d-]{3,}\.(?:com|in|net|org|co|io|app|info|ly|link|site|COM)\b/;
const LINK_MARK = /https?:\/\/|\bwww\.|\b(?:wa|t)\.me\b|youtu\.be|goo\.gl|\w@[a-z\d-]+\.[a-z]{2}/i;

/** Public text may not carry these: conversations stay in the app, where they can be reported. */
export function findContactDetails(text: string): 'hasPhoneNumber' | 'hasLink' | null {
  const plain = toAsciiDigits(text);
  if (plain.match(PHONE_NUMBER)?.some(found => !ROUND_RANGE.test(found))) return 'hasPhoneNumber';
  return LINK_MARK.test(plain) || WEB_ADDRESS.test(plain) ? 'hasLink' : null;
}
