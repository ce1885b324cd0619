import { filetypemime } from 'magic-bytes.js';
import type { StoredFile } from '../../functions/src/ports';

type Format = Pick<StoredFile, 'contentType' | 'durationSec'>;

export const UNKNOWN_TYPE = 'application/octet-stream';
const SIGNATURE_BYTES = 100;

async function readVideo(bytes: Uint8Array): Promise<Format> {
  // Loaded on demand: every function's worker imports the media folder, and none of them needs this.
  const { BufferSource, Input, MP4, QTFF, WEBM } = await import('mediabunny');
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4, QTFF, WEBM] });
  if (!(await input.getPrimaryVideoTrack())) throw new Error('The file has no video track.');
  const { mimeType } = await input.getFormat();
  return { contentType: mimeType, durationSec: await input.computeDuration() };
}

/** What the bytes say they are. A video that cannot be read is of no known type. */
export async function readFormat(bytes: Uint8Array): Promise<Format> {
  const [contentType = UNKNOWN_TYPE] = filetypemime(bytes.subarray(0, SIGNATURE_BYTES));
  if (!contentType.startsWith('video/')) return { contentType, durationSec: null };
  return readVideo(bytes).catch(() => ({ contentType: UNKNOWN_TYPE, durationSec: null }));
}
