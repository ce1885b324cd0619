import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { StackAddress } from './addresses';
import { localPath } from './paths';

export const exportFolder = (stack: StackAddress): string => localPath(stack, 'data');
const seededMarker = (stack: StackAddress) => localPath(stack, 'seeded');

export const markSeeded = (stack: StackAddress): Promise<void> =>
  writeFile(seededMarker(stack), '');

/** True only if an earlier run both finished seeding and was able to save on its way out. */
export const hasSavedData = (stack: StackAddress): boolean =>
  existsSync(seededMarker(stack)) &&
  existsSync(join(exportFolder(stack), 'firebase-export-metadata.json'));

/** Clears what a test run or an interrupted first run left behind. Saved data stays. */
export async function prepareFolder(stack: StackAddress): Promise<void> {
  if (!hasSavedData(stack)) await rm(localPath(stack), { recursive: true, force: true });
  await mkdir(localPath(stack), { recursive: true });
}
