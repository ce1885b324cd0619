import { problem } from '../../domain/fields';
import { FILE_RULES, JPEG, type FilePurpose } from '../../domain/files';
import type { UploadState } from '../../domain/listing/listing';
import {
  MAX_PAPERS,
  MAX_PHOTOS,
  MAX_VIDEO_SEC,
  MAX_VIDEOS,
  type MediaKind,
  type PaperKind,
} from '../../domain/listing/submission';
import { Refusal } from '../../domain/refusal';
import type { ProofKind } from '../../domain/sellerApplication';
import type { KeptFiles, PickedFile } from './device';

export type AttachmentKind = MediaKind | PaperKind | ProofKind;

/** One file: kept on the phone, in the store, or both. */
export interface FilePart {
  keptName: string | null;
  storagePath: string | null;
}

/** A photo, video or paper of a form that has not been sent yet. */
export interface Attachment {
  id: string;
  /** The listing's id, or `APPLICATION`. */
  formId: string;
  kind: AttachmentKind;
  contentType: string;
  durationSec: number | null;
  file: FilePart;
  thumb: FilePart | null;
  uploadState: UploadState;
  /** Part of an earlier submission, so only the server may remove it. */
  sealed: boolean;
}

export const APPLICATION = 'application';

const LONGER_EDGE = { thumb: 720, photo: 1920, paper: 2560 };

export const purposeOf = (kind: AttachmentKind): FilePurpose =>
  kind === 'photo' || kind === 'video' ? kind : 'paper';

export const partsOf = ({ file, thumb }: Attachment): FilePart[] =>
  thumb ? [file, thumb] : [file];

const unsent = (keptName: string): FilePart => ({ keptName, storagePath: null });

export function checkVideoLength({ durationSec }: PickedFile): void {
  // Whole seconds, as on the server. A length that cannot be read here is left to the server.
  if (Math.round(durationSec ?? 0) > MAX_VIDEO_SEC) throw new Refusal('videoTooLong');
}

const MOST = { photo: MAX_PHOTOS, video: MAX_VIDEOS, paper: MAX_PAPERS };

export const roomFor = (purpose: FilePurpose, attached: Attachment[]): number =>
  MOST[purpose] - attached.filter(({ kind }) => purposeOf(kind) === purpose).length;

export function checkRoom(purpose: FilePurpose, attached: Attachment[]): void {
  if (roomFor(purpose, attached) <= 0)
    throw new Refusal('invalid', { problem: problem(`${purpose}Count`) });
}

/** Copies a picked file into the app's own folder, in the form in which it will be uploaded. */
export async function keepForUpload(
  files: KeptFiles,
  picked: PickedFile,
  kind: AttachmentKind,
): Promise<Pick<Attachment, 'contentType' | 'durationSec' | 'file' | 'thumb'>> {
  const purpose = purposeOf(kind);
  if (purpose !== 'video' && picked.contentType.startsWith('image/')) {
    const file = unsent(await files.keepPhoto(picked, LONGER_EDGE[purpose]));
    const thumb =
      kind === 'photo' ? unsent(await files.keepPhoto(picked, LONGER_EDGE.thumb)) : null;
    return { contentType: JPEG, durationSec: null, file, thumb };
  }
  checkVideoLength(picked);
  const { contentType, bytes } = picked;
  const durationSec = picked.durationSec && Math.round(picked.durationSec);
  const rule = FILE_RULES[purpose];
  if (!rule.contentTypes.includes(contentType) || bytes > rule.maxBytes) {
    throw new Refusal('fileRefused');
  }
  return { contentType, durationSec, file: unsent(await files.keep(picked)), thumb: null };
}
