import { object, type InferType } from 'yup';
import { choiceField, createDateField, problem, textField } from '../fields';
import type { ListingDetails } from '../listing/details';
import { mapKeysTo } from '../lists';
import { DAY, indianDay, type Millis } from '../time';
import { TITLE_CHECKS, type TitleCheck } from './checks';

export const FINDING_RESULTS = ['clear', 'concern', 'serious', 'unverified', 'na'] as const;
export type FindingResult = (typeof FINDING_RESULTS)[number];

export const MAX_FINDING_LENGTH = { note: 600, source: 120 };
export const FINDINGS_LIFETIME = 7 * DAY;

const findingSchema = object({
  result: choiceField(FINDING_RESULTS),
  note: textField(MAX_FINDING_LENGTH.note).when('result', ([result], schema) =>
    result === 'clear' || result === 'na' ? schema : schema.required(problem('required')),
  ),
  source: textField(MAX_FINDING_LENGTH.source).when('result', ([result], schema) =>
    result === 'na' ? schema : schema.required(problem('required')),
  ),
  checkedOn: createDateField().required(problem('choose')),
})
  .exact()
  .required();

export const findingsSchema = object(mapKeysTo(TITLE_CHECKS, () => findingSchema)).exact();

export type Finding = InferType<typeof findingSchema>;
export type Findings = Record<TitleCheck, Finding>;

/** The public facts that a report names its property by. */
export type ReportProperty = Pick<
  ListingDetails,
  'type' | 'bhk' | 'locality' | 'address' | 'areaSqft' | 'reraId'
>;

/** `titleFindings/{listingId}` */
export interface TitleFindings<Time = Millis> {
  listingId: string;
  findings: Findings;
  property: ReportProperty;
  /** A hash of the details and papers that were checked. */
  propertyHash: string;
  reviewerId: string;
  recordedAt: Time;
}

export const isRecentDate = (date: string, now: Millis): boolean =>
  date > indianDay(now - FINDINGS_LIFETIME) && date <= indianDay(now);

export const hasSeriousFinding = (findings: Findings): boolean =>
  TITLE_CHECKS.some(check => findings[check].result === 'serious');
