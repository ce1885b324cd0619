/** Listing photos and videos are public. Papers and IDs open only through a short-lived link. */
export type Visibility = 'public' | 'private';

export type FilePurpose = 'photo' | 'video' | 'paper';

interface FileRule {
  visibility: Visibility;
  contentTypes: readonly string[];
  maxBytes: number;
}

const MEGABYTE = 1024 * 1024;
export const JPEG = 'image/jpeg';
export const PDF = 'application/pdf';

/** The app re-encodes every picture as a JPEG before it is stored. */
export const FILE_RULES: Record<FilePurpose, FileRule> = {
  photo: { visibility: 'public', contentTypes: [JPEG], maxBytes: 5 * MEGABYTE },
  video: {
    visibility: 'public',
    contentTypes: ['video/mp4', 'video/quicktime', 'video/webm'],
    maxBytes: 500 * MEGABYTE,
  },
  paper: { visibility: 'private', contentTypes: [JPEG, PDF], maxBytes: 25 * MEGABYTE },
};

export const toPdfDataUri = (base64: string): string => `data:${PDF};base64,${base64}`;
