import { toAsciiDigits } from './digits';

const GAP = '[ .()_-]{0,3}';
const MOBILE = `[6-9](?:${GAP}\\d){9}`;
const CITY_LANDLINE = '40[ )-]{0,3}\\d{4}[ -]?\\d{4}';
const PHONE_NUMBER = new RegExp(
  `(?<!\\d)(?:(?:(?:\\+|00)?91|0)${GAP})?(?:${MOBILE}|${CITY_LANDLINE})(?!\\d)`,
);

/** Side by side, these can add up to ten digits. None can hide an unbroken mobile number. */
const OTHER_FIGURES = {
  reraNumber: /\b(?:[pa]|rera\D{0,12}[pa] )\d{11}\b/gi,
  areas: /\b\d{2,5}(?:[ -]{1,3}\d{3,4}){0,5} ?(?:sq|sft|yards?\b|yds?\b|gaj|गज|वर्ग|గజ|చదరపు)/gi,
  pinCode: /\b50[0-2]\d{3}\b/g,
  roundPrice: /\b[1-9]\d{2,5}000\b/g,
  roundPair: /\b[1-9]\d\d00[ -]{1,3}[1-9]\d\d00\b/g,
  doorNumber: /\b\d{1,2}-\d{1,2}-\d{3,4}(?:-\d{1,3}){0,3}\b/g,
  surveyNumbers: /\b(?:sy|survey)[ .]{0,2}(?:nos?|numbers?)?(?:[ .:/-]{1,3}\d{1,4}\b){1,8}/gi,
  longitude: /\b7[89]\.\d{8}\b/g,
};

// People leave out the space after a full stop ("lift.in the lane"), so an ending that is also an
// everyday word counts only where no other word follows it.
const WEB_ADDRESS =
  /[a-z\d-]{3}\.(?:(?:com|org|io|ly)\b|(?:in|net|co|app|info|link|site)\b(?![ -]\w))/i;
const LINK_MARK = /https?:\/\/|\bwww\.|\b(?:wa|t)\.me\b|youtu\.be|goo\.gl|\.co\.in\b/i;
const EMAIL = /\w@[a-z][a-z\d-]*\.[a-z]{2}/i;

/** Public text may not carry these: conversations stay in the app, where they can be reported. */
export function findContactDetails(text: string): 'hasPhoneNumber' | 'hasLink' | null {
  const plain = toAsciiDigits(text)
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
  const unexplained = Object.values(OTHER_FIGURES).reduce(
    (rest, figure) => rest.replace(figure, '#'),
    plain,
  );
  if (PHONE_NUMBER.test(unexplained)) return 'hasPhoneNumber';
  return [WEB_ADDRESS, LINK_MARK, EMAIL].some(link => link.test(plain)) ? 'hasLink' : null;
}

const LONG_DIGIT_RUN = /\+?\p{Nd}(?:[\s.()_\p{Pd}\p{Cf}]{0,3}\p{Nd}){9,}/gu;

/** Masks every run of ten or more digits. Hiding a RERA number is better than missing a phone's. */
export const maskPhoneNumbers = (text: string): string =>
  text.replace(LONG_DIGIT_RUN, '••••••••••');
