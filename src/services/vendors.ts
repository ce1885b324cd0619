import type { Visibility } from '../../domain/files';

export interface Upload {
  uri: string;
  contentType: string;
  visibility: Visibility;
  /** Once this aborts, `put` rejects and the store keeps nothing. */
  signal: AbortSignal;
}

export interface MediaStore {
  /** Stores the file as the signed-in user's, and gives its path. Progress runs from 0 to 1. */
  put(file: Upload, onProgress: (fraction: number) => void): Promise<string>;
  /** Removes one of the user's files that has not been submitted. */
  remove(path: string): Promise<void>;
  /** Where a public file is served. Documents hold paths, so the address is free to change. */
  urlOf(path: string): string;
}

/** A vendor that was not handed in is absent, and its feature says that it is unavailable. */
export interface Vendors {
  mediaStore?: MediaStore;
}
