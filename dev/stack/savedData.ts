import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { StackAddress } from './addresses';
import { localPath } from './paths';

// The emulators export whenever they stop, even half started or half seeded. So an export goes to
// a folder of its own, and replaces the saved data only if its run had got as far as `markWhole`.
export const importFolder = (stack: StackAddress): string => localPath(stack, 'data');
export const exportFolder = (stack: StackAddress): string => localPath(stack, 'export');
const wholeMarker = (stack: StackAddress) => localPath(stack, 'whole');

const remove = (path: string) => rm(path, { recursive: true, force: true });

export const markWhole = (stack: StackAddress): Promise<void> => writeFile(wholeMarker(stack), '');

export const hasSavedData = (stack: StackAddress): boolean => existsSync(importFolder(stack));

/** Keeps what the last whole run saved, and clears what a test run or an interrupted start left. */
export async function prepareFolder(stack: StackAddress): Promise<void> {
  const exported = existsSync(join(exportFolder(stack), 'firebase-export-metadata.json'));
  if (exported && existsSync(wholeMarker(stack))) {
    await remove(importFolder(stack));
    await rename(exportFolder(stack), importFolder(stack));
  }
  const leftovers = hasSavedData(stack)
    ? [wholeMarker(stack), exportFolder(stack)]
    : [localPath(stack)];
  await Promise.all(leftovers.map(remove));
  await mkdir(localPath(stack), { recursive: true });
}
