import { toAsciiDigits } from './digits';
import type { Point } from './geo';

const MAX_LENGTH = 2000;
const DECIMALS = 6;

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
/** In a maps link, the place itself comes before the middle of the view. */
const IN_LINKS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[=:]${DECIMAL}(?:,|%2C)\\+?${DECIMAL}`,
  `@${DECIMAL},${DECIMAL}`,
].map(pattern => new RegExp(pattern, 'i'));
const ANGLE =
  /(-?\d{1,3}(?:\.\d+)?)\s*(?:[°º]\s*(?:(\d{1,2}(?:\.\d+)?)\s*['′’]\s*(?:(\d{1,2}(?:\.\d+)?)\s*["″”])?)?)?\s*([NSEW]\b)?/gi;

function anglesIn(text: string): number[] {
  const inLink = IN_LINKS.map(pattern => pattern.exec(text)).find(Boolean);
  if (inLink) return inLink.slice(1).map(Number);
  return [...text.matchAll(ANGLE)].map(([, degrees = '', minutes, seconds, side = '']) => {
    // A whole degree is 110 km, and "17,46" may be a decimal comma: neither is a pin.
    if (!minutes && !degrees.includes('.')) return NaN;
    const angle = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
    return /[SW]/i.test(side) ? -angle : angle;
  });
}

/** Reads coordinates as maps apps copy them: decimals, degrees and minutes, or a long link. */
export function parsePin(text: string): Point | null {
  const angles = text.length > MAX_LENGTH ? [] : anglesIn(toAsciiDigits(text));
  // Everywhere in India the latitude is the smaller, so the order does not matter.
  const [lat = NaN, lng = NaN, ...others] = angles
    .map(angle => Number(angle.toFixed(DECIMALS)))
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  return others.length === 0 && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export const formatPin = ({ lat, lng }: Point): string =>
  `${lat.toFixed(DECIMALS)}, ${lng.toFixed(DECIMALS)}`;
