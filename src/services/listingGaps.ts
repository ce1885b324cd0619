import { ValidationError } from 'yup';
import type { DetailField } from '../../domain/listing/details';
import {
  PAPER_KINDS,
  papersMissing,
  type Ownership,
  type PaperKind,
  type Submission,
} from '../../domain/listing/submission';
import { isOneOf } from '../../domain/lists';
import type { SellerKind } from '../../domain/user';
import type { Attachment } from './attachments';
import { listingFormSchema, toSubmittedFiles, type ListingFormValues } from './listingForm';

export const STEPS = ['place', 'figures', 'words', 'files'] as const;
export type Step = (typeof STEPS)[number];

export type FormField = DetailField | keyof Ownership;

// prettier-ignore
export const FIELDS_OF = {
  place: ['mode', 'type', 'isNewLaunch', 'locality', 'address', 'pin'],
  figures: [
    'bhk', 'areaSqft', 'price', 'deposit', 'furnishing', 'reraId', 'builderName', 'possessionDate',
    'configurations', 'areaBasis', 'facing', 'floor', 'ageYears', 'parking',
  ],
  words: ['title', 'description'],
  files: ['ownerName', 'surveyNumber', 'doorNumber'],
} satisfies Record<Step, FormField[]>;

/** What stands between a draft and its submission. */
export interface Gaps {
  fields: { field: FormField; step: Step; problem: string }[];
  lacksPhoto: boolean;
  /** Any one paper of each group will do. */
  papers: PaperKind[][];
  isUploading: boolean;
}

function faultsIn(values: ListingFormValues): ValidationError[] {
  try {
    listingFormSchema.validateSync(values, { abortEarly: false });
    return [];
  } catch (error) {
    if (ValidationError.isError(error)) return error.inner;
    throw error;
  }
}

export function findGaps(
  values: ListingFormValues,
  attached: Attachment[],
  sellerKind: SellerKind | null,
): Gaps {
  const faults = faultsIn(values);
  const papers = attached.flatMap(({ kind }) => (isOneOf(PAPER_KINDS, kind) ? { kind } : []));
  return {
    fields: STEPS.flatMap(step =>
      FIELDS_OF[step].flatMap(field => {
        const fault = faults.find(({ path }) => path?.endsWith(`.${field}`));
        return fault ? { field, step, problem: fault.message } : [];
      }),
    ),
    lacksPhoto: !attached.some(({ kind }) => kind === 'photo'),
    papers: papersMissing(values.details, sellerKind, papers),
    isUploading: attached.some(({ uploadState }) => uploadState !== 'done'),
  };
}

/** Null while there are gaps. */
export function toSubmission(
  values: ListingFormValues,
  attached: Attachment[],
  gaps: Gaps,
): Submission | null {
  if (gaps.fields.length > 0 || gaps.papers.length > 0 || gaps.lacksPhoto || gaps.isUploading)
    return null;
  return { ...listingFormSchema.validateSync(values), ...toSubmittedFiles(attached) };
}
