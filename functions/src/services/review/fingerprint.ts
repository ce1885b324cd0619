import { toAsciiDigits } from '../../../../domain/digits';
import type { Submission } from '../../../../domain/listing/submission';
import type { Fingerprint } from '../../helpers/collections';
import { deriveId } from '../../helpers/deriveId';

export const normalizeName = (text: string): string =>
  toAsciiDigits(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\d]/gu, '');

/** "Sy. No. 41/A" and "41-a" are the same number. */
const normalizeNumber = (text: string): string =>
  normalizeName(
    text.replace(
      /\b(?:sy|survey|h|d|house|door|flat|plot)?\.? ?(?:no|number)\b|\b(?:sy|survey|flat|plot)\b/gi,
      '',
    ),
  );

export function createFingerprint(
  { details, ownership }: Submission,
  photoHashes: string[],
): Fingerprint {
  const { locality, type, bhk, floor, areaSqft } = details;
  const address = normalizeName(details.address);
  const surveyNumber = normalizeNumber(ownership.surveyNumber);
  const doorNumber = normalizeNumber(ownership.doorNumber);
  const size = [type, bhk, Math.round(areaSqft)].join();

  const identities = [
    ['owner', normalizeName(ownership.ownerName), size],
    ['address', address, size, String(floor)],
    ['door', address, doorNumber],
    ['survey', surveyNumber, doorNumber],
  ];
  return {
    propertyHashes: identities
      .filter(parts => parts.every(Boolean))
      .map(parts => deriveId(locality, ...parts)),
    photoHashes,
  };
}
