import { serverTimestamp } from 'firebase/firestore';
import {
  DETAIL_FIELDS,
  detailsSchema,
  MAX_LENGTH,
  type DetailField,
} from '../../domain/listing/details';
import { MEDIA_KINDS } from '../../domain/listing/submission';
import { isOneOf } from '../../domain/lists';
import type { Millis } from '../../domain/time';
import type { Attachment } from './attachments';
import { readDocument, writeDocuments } from './documents';
import type { Firebase } from './firebase';
import type { ListingFormValues } from './listingForm';

/** What Firestore holds of a draft. */
export interface StoredDraft {
  updatedAt: Millis;
  /** Its media and papers, as paths beneath the listing. */
  parts: string[];
}

interface DraftContent {
  listingId: string;
  sellerId: string;
  values: ListingFormValues;
  attachments: Attachment[];
}

const TEXT_LENGTHS: Partial<Record<DetailField, number>> = { ...MAX_LENGTH, reraId: 64 };

/** Text is stored as it was typed. A figure that cannot be read yet stays on the phone alone. */
function storable(details: ListingFormValues['details'], field: DetailField): unknown {
  if (field in TEXT_LENGTHS) return String(details[field]).slice(0, TEXT_LENGTHS[field]);
  try {
    return detailsSchema.validateSyncAt(field, details);
  } catch {
    return null;
  }
}

function partsOfDraft({ listingId, sellerId, attachments }: DraftContent): [string, object][] {
  const uploaded = attachments.filter(({ uploadState }) => uploadState === 'done');
  const media = uploaded.filter(({ kind }) => isOneOf(MEDIA_KINDS, kind));
  return uploaded.map(attachment => {
    const { id, kind, file, thumb, contentType, durationSec, uploadState } = attachment;
    const part = { id, kind, sellerId, storagePath: file.storagePath };
    const order = media.indexOf(attachment);
    const thumbPath = thumb?.storagePath ?? null;
    return order < 0
      ? [`papers/${id}`, { ...part, contentType }]
      : [`media/${id}`, { ...part, listingId, thumbPath, durationSec, order, uploadState }];
  });
}

export async function storeDraft(
  firebase: Firebase,
  draft: DraftContent,
  earlier: StoredDraft | null,
): Promise<StoredDraft> {
  const { listingId: id, sellerId, values } = draft;
  const path = `listings/${id}`;
  const parts = partsOfDraft(draft);
  const beneath: (readonly [string, object | null])[] = [
    ...(earlier?.parts ?? []).map(part => [part, null] as const),
    ...parts,
    ['private/ownership', { ...values.ownership, sellerId }],
  ];
  await writeDocuments(firebase, {
    [path]: {
      ...Object.fromEntries(DETAIL_FIELDS.map(field => [field, storable(values.details, field)])),
      ...(!earlier && { createdAt: serverTimestamp() }),
      id,
      sellerId,
      status: 'draft',
      updatedAt: serverTimestamp(),
    },
    ...Object.fromEntries(beneath.map(([part, data]) => [`${path}/${part}`, data])),
  });
  const stored = await readDocument<StoredDraft>(firebase, path);
  return { updatedAt: stored?.updatedAt ?? 0, parts: parts.map(([part]) => part) };
}
