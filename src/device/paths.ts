import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';

/** Pickers give percent-encoded addresses, and the file system library decodes none. */
export const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const fileUri = (path: string): string => `file://${encodeURI(path)}`;

/** A new name with the extension of `original`: iOS tells a file's type by it. */
export const newNameLike = (original: string): string =>
  nanoid() + (/\.\w+$/.exec(original)?.[0] ?? '');

/** Papers and IDs are kept in these folders, so they stay out of iCloud backups. */
export const makeFolder = (path: string): Promise<void> =>
  mkdir(path, { NSURLIsExcludedFromBackupKey: true });

export async function removeIfThere(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) throw error;
  }
}
