import { array, object, type InferType } from 'yup';
import { choiceField, idField, problem, storagePathField, textField } from '../fields';
import type { SellerKind } from '../user';
import { detailsSchema, type ListingShape } from './details';

export const MIN_PHOTOS = 1;
export const MAX_PHOTOS = 30;
export const MAX_VIDEOS = 3;
export const MAX_VIDEO_SEC = 180;
export const MAX_PAPERS = 20;

export const MEDIA_KINDS = ['photo', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const PAPER_KINDS = [
  'saleDeed',
  'earlierDeed',
  'encumbranceCertificate',
  'taxReceipt',
  'approval',
  'ownerAuthority',
  'reraCertificate',
  'developmentAgreement',
] as const;
export type PaperKind = (typeof PAPER_KINDS)[number];

/** The least that a reviewer needs. Any one paper of each group will do. */
export function papersNeeded(shape: ListingShape, sellerKind: SellerKind | null): PaperKind[][] {
  const authority: PaperKind[][] = sellerKind === 'agent' ? [['ownerAuthority']] : [];
  if (shape.mode === 'rent') return [['saleDeed', 'taxReceipt'], ...authority];
  return shape.isNewLaunch
    ? [['reraCertificate'], ['saleDeed', 'developmentAgreement'], ...authority]
    : [['saleDeed'], ...authority];
}

export function papersMissing(
  shape: ListingShape,
  sellerKind: SellerKind | null,
  papers: readonly { kind: PaperKind }[],
): PaperKind[][] {
  return papersNeeded(shape, sellerKind).filter(
    group => !papers.some(paper => group.includes(paper.kind)),
  );
}

export const MAX_OWNERSHIP_LENGTH = { ownerName: 160, surveyNumber: 60, doorNumber: 60 } as const;

/** `listings/{id}/private/ownership`: read only by the seller and reviewers. */
export const ownershipSchema = object({
  ownerName: textField(MAX_OWNERSHIP_LENGTH.ownerName).required(problem('required')),
  surveyNumber: textField(MAX_OWNERSHIP_LENGTH.surveyNumber),
  doorNumber: textField(MAX_OWNERSHIP_LENGTH.doorNumber),
}).exact();
export type Ownership = InferType<typeof ownershipSchema>;

const mediaItem = object({
  id: idField(),
  kind: choiceField(MEDIA_KINDS),
  storagePath: storagePathField(),
  /** A photo's small version, for cards. A video has none. */
  thumbPath: storagePathField()
    .nullable()
    .when('kind', ([kind], schema) =>
      kind === 'photo' ? schema.required() : schema.oneOf([null]),
    ),
}).exact();

const paperItem = object({
  id: idField(),
  kind: choiceField(PAPER_KINDS),
  storagePath: storagePathField(),
}).exact();

const countOf = (kind: MediaKind, items: readonly ({ kind: MediaKind } | null)[]): number =>
  items.filter(item => item?.kind === kind).length;

const areDistinct = (items: readonly ({ id: string; storagePath: string } | null)[]): boolean =>
  new Set(items.map(item => item?.id)).size === items.length &&
  new Set(items.map(item => item?.storagePath)).size === items.length;

/** Everything that a seller hands in. Media is in display order; the first photo is the cover. */
export const submissionSchema = object({
  details: detailsSchema.required(),
  ownership: ownershipSchema.required(),
  media: array(mediaItem)
    .required()
    .test('photos', problem('photoCount'), media => {
      const photos = countOf('photo', media);
      return photos >= MIN_PHOTOS && photos <= MAX_PHOTOS;
    })
    .test('videos', problem('videoCount'), media => countOf('video', media) <= MAX_VIDEOS)
    .test('distinct', problem('fileRepeated'), areDistinct),
  papers: array(paperItem)
    .required()
    .max(MAX_PAPERS, problem('paperCount'))
    .test('distinct', problem('fileRepeated'), areDistinct),
});
export type Submission = InferType<typeof submissionSchema>;
