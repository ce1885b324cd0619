import { createHash } from 'node:crypto';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { CallInput, CallResult } from '../../../domain/calls/contract';
import { FILE_RULES, type FilePurpose } from '../../../domain/files';
import { MAX_VIDEO_SEC } from '../../../domain/listing/submission';
import { Refusal } from '../../../domain/refusal';
import { MINUTE } from '../../../domain/time';
import type { Attachment } from '../helpers/collections';
import type { Context } from '../helpers/context';
import { logFailure } from '../helpers/failure';
import type { MediaStore, StoredFile } from '../ports';
import type { Member } from './accounts';

export const LINK_LIFETIME = 5 * MINUTE;

export interface FileUse {
  storagePath: string;
  purpose: FilePurpose;
  /** Where the input names the file, so that a refusal can point at it. */
  field: string;
}

/** What the store said of a file that has just been attached. */
export type FileFacts = (storagePath: string) => StoredFile;

async function askStore<Answer>(
  { ports }: Context,
  ask: (store: MediaStore) => Promise<Answer>,
): Promise<Answer> {
  if (!ports.media) throw new Refusal('mediaUnavailable');
  try {
    return await ask(ports.media);
  } catch (error) {
    logFailure('mediaStoreFailed', error);
    throw new Refusal('mediaUnavailable');
  }
}

// A storage path may hold slashes, and a document id may not.
const attachmentOf = ({ collections }: Context, path: string): DocumentReference<Attachment> =>
  collections.attachments.doc(createHash('sha256').update(path).digest('hex'));

function checked(file: StoredFile | null, { purpose, field }: FileUse, userId: string): StoredFile {
  const rule = FILE_RULES[purpose];
  const fits =
    file?.uploaderId === userId &&
    file.visibility === rule.visibility &&
    rule.contentTypes.includes(file.contentType) &&
    file.bytes > 0 &&
    file.bytes <= rule.maxBytes &&
    (purpose !== 'video' || file.durationSec !== null);
  if (!fits) throw new Refusal('fileRefused', { field });
  // Whole seconds, since a camera that is told to stop at the limit runs a few frames over.
  const durationSec = file.durationSec && Math.round(file.durationSec);
  if (durationSec && durationSec > MAX_VIDEO_SEC) throw new Refusal('videoTooLong', { field });
  return { ...file, durationSec };
}

/**
 * Makes `uses` the files of `holder`: new ones are checked, claimed and sealed, and those no
 * longer named are dropped. It reads and then writes, so it goes after a transaction's other reads
 * and checks. Follow the commit with `removeDroppedFiles`.
 */
export async function attachFiles(
  context: Context,
  transaction: Transaction,
  { holder, uploaderId, uses }: { holder: string; uploaderId: string; uses: FileUse[] },
): Promise<FileFacts> {
  const { docs } = await transaction.get(
    context.collections.attachments.where('holder', '==', holder),
  );
  const held = new Map(docs.map(doc => [doc.data().storagePath, doc.data()]));
  const inspect = async (path: string) =>
    held.get(path) ?? askStore(context, store => store.inspect(path));
  const found = await Promise.all(uses.map(use => inspect(use.storagePath)));
  const files = new Map(
    uses.map((use, index) => [use.storagePath, checked(found[index] ?? null, use, uploaderId)]),
  );
  const factsOf: FileFacts = path => {
    const file = files.get(path);
    if (!file) throw new Error('The file is not among those attached');
    return file;
  };

  const added = uses.filter(use => !held.has(use.storagePath));
  if (added.length > 0) {
    const refs = added.map(use => attachmentOf(context, use.storagePath));
    const claims = await transaction.getAll(...refs);
    const taken = added.find((_use, index) => claims[index]?.exists);
    if (taken) throw new Refusal('fileRefused', { field: taken.field });
    await askStore(context, store => Promise.all(added.map(use => store.seal(use.storagePath))));
  }
  for (const { storagePath } of added) {
    const attachment = { ...factsOf(storagePath), storagePath, holder };
    transaction.set(attachmentOf(context, storagePath), attachment);
  }
  for (const doc of docs) {
    if (!files.has(doc.data().storagePath)) transaction.update(doc.ref, { holder: null });
  }
  return factsOf;
}

/**
 * Drops the files at `paths` that `holder` has, and those that its user uploaded for it but never
 * submitted. A draft can name any path, so the rest are left alone. Use it like `attachFiles`.
 */
export async function dropFiles(
  context: Context,
  transaction: Transaction,
  { holder, uploaderId, paths }: { holder: string; uploaderId: string; paths: string[] },
): Promise<void> {
  const files = await Promise.all(
    [...new Set(paths)].map(async storagePath => {
      const attached = (await transaction.get(attachmentOf(context, storagePath))).data();
      if (attached) return attached;
      const loose = await askStore(context, store => store.inspect(storagePath));
      return loose && { ...loose, storagePath, holder };
    }),
  );
  for (const file of files) {
    if (file?.holder !== holder || file.uploaderId !== uploaderId) continue;
    transaction.set(attachmentOf(context, file.storagePath), { ...file, holder: null });
  }
}

/** One user's, or everyone's. Never fails the edit that dropped them: a scheduled task retries. */
export async function removeDroppedFiles(context: Context, uploaderId?: string): Promise<void> {
  const dropped = context.collections.attachments.where('holder', '==', null);
  const { docs } = await (
    uploaderId ? dropped.where('uploaderId', '==', uploaderId) : dropped
  ).get();
  await Promise.allSettled(
    docs.map(async doc => {
      await askStore(context, store => store.remove(doc.data().storagePath));
      await doc.ref.delete();
    }),
  );
}

export async function linkToPaper(
  context: Context,
  user: Member,
  { storagePath }: CallInput<'linkToPaper'>,
): Promise<CallResult<'linkToPaper'>> {
  const attachment = (await attachmentOf(context, storagePath).get()).data();
  const file = attachment ?? (await askStore(context, store => store.inspect(storagePath)));
  const mayReview = user.roles.includes('reviewer') && !!attachment?.holder;
  // One answer for a missing file and for someone else's, so that paths cannot be probed.
  if (file?.visibility !== 'private' || !(file.uploaderId === user.id || mayReview)) {
    throw new Refusal('notFound');
  }
  return { url: await askStore(context, store => store.link(storagePath, LINK_LIFETIME)) };
}
