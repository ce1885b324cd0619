import { DAY } from '../time';
import { DETAIL_FIELDS, type DetailField } from './details';
import type { Submission } from './submission';

export const LISTING_STATUSES = ['draft', 'pending', 'live', 'rejected', 'withdrawn'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const WITHDRAW_REASONS = ['sold', 'let', 'other'] as const;
export type WithdrawReason = (typeof WITHDRAW_REASONS)[number];

interface Transition {
  from: readonly ListingStatus[];
  to: Exclude<ListingStatus, 'draft'>;
}

export const TRANSITIONS = {
  submit: { from: ['draft', 'rejected', 'withdrawn'], to: 'pending' },
  approve: { from: ['pending'], to: 'live' },
  reject: { from: ['pending'], to: 'rejected' },
  reopen: { from: ['live', 'pending'], to: 'pending' },
  takeDown: { from: ['live'], to: 'rejected' },
  withdraw: { from: ['pending', 'live', 'rejected'], to: 'withdrawn' },
} as const satisfies Record<string, Transition>;
export type ListingEvent = keyof typeof TRANSITIONS;

/** The status after the event, or null where the event cannot happen. */
export function statusAfter(status: ListingStatus, event: ListingEvent): Transition['to'] | null {
  const { from, to }: Transition = TRANSITIONS[event];
  return from.includes(status) ? to : null;
}

/** Whether the reviewer checked the field. A new field does not compile until it is decided here. */
const IS_CHECKED: Record<DetailField, boolean> = {
  type: true,
  mode: true,
  isNewLaunch: true,
  locality: true,
  address: true,
  pin: true,
  areaSqft: true,
  areaBasis: true,
  price: true,
  bhk: true,
  configurations: true,
  reraId: true,
  builderName: true,
  possessionDate: true,
  deposit: false,
  furnishing: false,
  floor: false,
  ageYears: false,
  parking: false,
  facing: false,
  title: false,
  description: false,
};

export type CheckedPart = DetailField | 'ownership' | 'papers' | 'media';

const sortedEntries = (value: unknown): unknown =>
  value && typeof value === 'object' ? Object.entries(value).sort() : value;

// Values here are flat, and Firestore does not keep the order of a map's keys.
const differ = (a: unknown, b: unknown): boolean =>
  JSON.stringify(sortedEntries(a)) !== JSON.stringify(sortedEntries(b));

const paperKeys = ({ papers }: Submission): string[] =>
  papers.map(paper => `${paper.kind} ${paper.storagePath}`).sort();

const mediaKeys = ({ media }: Submission): string[] =>
  media.map(item => `${item.storagePath} ${item.thumbPath}`);

/** The parts of an edit that a reviewer must see. With none, a live listing stays live. */
export function checkedChanges(before: Submission, after: Submission): CheckedPart[] {
  const changes: CheckedPart[] = DETAIL_FIELDS.filter(
    field => IS_CHECKED[field] && differ(before.details[field], after.details[field]),
  );
  const reviewedMedia = new Set(mediaKeys(before));
  if (differ(before.ownership, after.ownership)) changes.push('ownership');
  if (differ(paperKeys(before), paperKeys(after))) changes.push('papers');
  if (mediaKeys(after).some(key => !reviewedMedia.has(key))) changes.push('media');
  return changes;
}

/** Both count from a listing's `confirmedAt`. */
export const CONFIRMATION_INTERVAL = 30 * DAY;
export const LISTING_EXPIRY = 45 * DAY;
