import { object, type InferType } from 'yup';
import { JPEG } from '../../domain/files';
import { DETAIL_FIELDS, detailsSchema } from '../../domain/listing/details';
import type { DraftDetails, ListingMedia, Paper } from '../../domain/listing/listing';
import {
  MEDIA_KINDS,
  ownershipSchema,
  PAPER_KINDS,
  type Ownership,
  type Submission,
} from '../../domain/listing/submission';
import { isOneOf } from '../../domain/lists';
import type { Attachment, FilePart } from './attachments';

/* Converts between a listing as it is stored and as the editor holds it. */

type TypedField =
  | 'locality'
  | 'address'
  | 'areaSqft'
  | 'price'
  | 'reraId'
  | 'builderName'
  | 'deposit'
  | 'floor'
  | 'ageYears'
  | 'parking'
  | 'title'
  | 'description';

/** Typed fields stay as they were typed, so that a draft loses nothing that it cannot yet read. */
export interface ListingFormValues {
  details: Record<TypedField, string> &
    Omit<DraftDetails, TypedField> & { isNewLaunch: boolean; configurations: number[] };
  ownership: Ownership;
}

export const listingFormSchema = object({ details: detailsSchema, ownership: ownershipSchema });
export type ListingFormOutput = InferType<typeof listingFormSchema>;

export const BLANK_FORM: ListingFormValues = {
  details: {
    type: null,
    mode: 'sale',
    isNewLaunch: false,
    locality: '',
    address: '',
    pin: null,
    areaSqft: '',
    price: '',
    bhk: null,
    reraId: '',
    builderName: '',
    possessionDate: null,
    configurations: [],
    deposit: '',
    furnishing: null,
    areaBasis: null,
    floor: '',
    ageYears: '',
    parking: '',
    facing: null,
    title: '',
    description: '',
  },
  ownership: { ownerName: '', surveyNumber: '', doorNumber: '' },
};

export function toFormValues(stored: DraftDetails, ownership: Ownership): ListingFormValues {
  const fields = DETAIL_FIELDS.map(field => {
    const blank = BLANK_FORM.details[field];
    const value = stored[field] ?? blank;
    return [field, typeof blank === 'string' ? String(value) : value];
  });
  return { details: Object.fromEntries(fields), ownership };
}

const inStore = (storagePath: string): FilePart => ({ keptName: null, storagePath });

export function toAttachments(
  formId: string,
  { media, papers, sealed }: { media: ListingMedia[]; papers: Paper[]; sealed: boolean },
): Attachment[] {
  const common = { formId, uploadState: 'done', sealed } as const;
  return [
    ...media.map(({ id, kind, storagePath, thumbPath, durationSec }) => ({
      ...common,
      id,
      kind,
      durationSec,
      contentType: kind === 'photo' ? JPEG : 'video/mp4',
      file: inStore(storagePath),
      thumb: thumbPath ? inStore(thumbPath) : null,
    })),
    ...papers.map(({ id, kind, storagePath, contentType }) => ({
      ...common,
      id,
      kind,
      durationSec: null,
      contentType,
      file: inStore(storagePath),
      thumb: null,
    })),
  ];
}

/** The attachments that have reached the store, as a submission lists them. */
export function toSubmittedFiles(attachments: Attachment[]): Pick<Submission, 'media' | 'papers'> {
  const files: Pick<Submission, 'media' | 'papers'> = { media: [], papers: [] };
  for (const { id, kind, file, thumb, uploadState } of attachments) {
    const { storagePath } = file;
    if (uploadState !== 'done' || !storagePath) continue;
    if (isOneOf(PAPER_KINDS, kind)) files.papers.push({ id, kind, storagePath });
    if (isOneOf(MEDIA_KINDS, kind)) {
      files.media.push({ id, kind, storagePath, thumbPath: thumb?.storagePath ?? null });
    }
  }
  return files;
}
