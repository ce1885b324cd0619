import type { ComponentType } from 'react';

/** A file in a temporary place. It may vanish, so whatever matters is kept through `KeptFiles`. */
export interface PickedFile {
  uri: string;
  contentType: string;
  bytes: number;
  /** Null for anything but a video, and for a video whose length cannot be read. */
  durationSec: number | null;
}

/** Each gives no files when the user cancels, and rejects when the picker fails. */
export interface Pickers {
  photos(limit: number): Promise<PickedFile[]>;
  pdf(): Promise<PickedFile[]>;
}

/** The app's own folder. Files go by name, because the folder moves when the app is updated. */
export interface KeptFiles {
  keep(file: PickedFile): Promise<string>;
  /** Keeps an upright JPEG with no metadata, scaled down to `maxEdge` pixels on its longer side. */
  keepPhoto(file: PickedFile, maxEdge: number): Promise<string>;
  /** Rejects if the file is gone. */
  uriOf(name: string): Promise<string>;
  discard(name: string): Promise<void>;
  /** Removes every kept file, and every copy that a viewer left in a cache. */
  discardAll(): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  label: string;
  onError: () => void;
}

export interface DayPickerProps {
  label: string;
  value: Date;
  earliest?: Date;
  onChoose: (day: Date) => void;
  /** Follows a choice too. */
  onClose: () => void;
}

/** What the app needs from the thing that it runs on. An entry point hands it in. */
export interface Device {
  pickers: Pickers;
  files: KeptFiles;
  /** For outcomes only, never for ordinary taps. Never throws. */
  vibrate: (outcome: 'success' | 'warning' | 'error') => void;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  /** Open for as long as it is rendered. */
  DayPicker: ComponentType<DayPickerProps>;
}
