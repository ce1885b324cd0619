const DEVANAGARI_ZERO = 0x0966;
const TELUGU_ZERO = 0x0c66;

/** Rewrites Hindi, Telugu and full-width digits as 0-9, and drops invisible direction marks. */
export function toAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[०-९]/g, digit => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[౦-౯]/g, digit => String(digit.charCodeAt(0) - TELUGU_ZERO));
}

/** An identifier without the spaces, dashes, stops and brackets that people break it up with. */
export function withoutSeparators(text: string): string {
  return toAsciiDigits(text).replace(/[\s().\u2010-\u2015\u2212-]/g, '');
}
