import type { ComponentType, Ref } from 'react';
import type { Point } from '../../domain/geo';
import type { MediaKind } from '../../domain/listing/submission';
import type { Stop } from './keepWatching';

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
  /** Not every picker keeps to the limit. */
  photos(limit: number): Promise<PickedFile[]>;
  video(): Promise<PickedFile[]>;
  pdf(): Promise<PickedFile[]>;
  /** Opens the phone's own camera app, for when the in-app camera fails. Needs the camera permission. */
  captureMedia(kind: MediaKind): Promise<PickedFile[]>;
}

/** The app's own folder. Files go by name, because the folder moves when the app is updated. */
export interface KeptFiles {
  keep(file: PickedFile): Promise<string>;
  /** Keeps an upright JPEG with no metadata, scaled down to `maxEdge` pixels on its longer side. */
  keepPhoto(file: PickedFile, maxEdge: number): Promise<string>;
  /** Rejects if the file is gone. */
  uriOf(name: string): Promise<string>;
  discard(name: string): Promise<void>;
  /** Removes what the camera left in its temporary place. */
  discardCapture(file: PickedFile): Promise<void>;
  /** Removes every kept file, and every copy that a viewer left in a cache. */
  discardAll(): Promise<void>;
}

export type PermissionName = 'camera' | 'microphone' | 'location';

export interface Permissions {
  /** Whether it is granted, without asking. Null if the user has not decided, or may not have. */
  check(name: PermissionName): Promise<boolean | null>;
  request(name: PermissionName): Promise<boolean>;
  openSettings(): void;
}

export interface Places {
  /** Needs the location permission. Rejects if no position comes in time. */
  locate(): Promise<Point>;
  /** A link that shows the point in a maps app. */
  linkTo(point: Point): string;
}

export interface Recording {
  /** Safe to repeat. */
  stop(): void;
  finished: Promise<PickedFile>;
}

export interface VoiceRecording {
  /** Releases the microphone, deletes the file and resolves to the clip as base64. Safe to repeat. */
  stop(): Promise<string>;
}

export interface Shutter {
  takePhoto(): Promise<PickedFile>;
  record(): Promise<Recording>;
}

export interface CameraViewProps {
  ref: Ref<Shutter>;
  mode: MediaKind;
  facing: 'back' | 'front';
  flash: boolean;
  /** Needs the microphone permission. */
  withSound: boolean;
  onReady: (lens: { hasFlash: boolean }) => void;
  onError: () => void;
}

export interface MapViewProps {
  point: Point;
  /** The point is only the middle of a locality. */
  approximate: boolean;
}

export interface FileViewProps {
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
  permissions: Permissions;
  places: Places;
  /** Opens the share sheet. Resolves if the user cancels. */
  shareText: (text: string) => Promise<unknown>;
  /** Reports each URL that opens the app, starting with the one that launched it. */
  subscribeToUrls: (listener: (url: string) => void) => Stop;
  /** Lets the user choose where to save a PDF. Resolves if they cancel. */
  savePdf: (fileName: string, base64: string) => Promise<void>;
  /**
   * Needs the microphone permission, and `stop` to have been called on the previous recording.
   * There is no duration limit. On Android, `stop` rejects if no audio has been captured yet.
   */
  startVoiceRecording(): Promise<VoiceRecording>;
  /** Each view fills its parent. */
  PdfView: ComponentType<FileViewProps>;
  /** Plays for as long as it is rendered. */
  VideoView: ComponentType<FileViewProps>;
  /** Needs the camera permission. */
  CameraView: ComponentType<CameraViewProps>;
  /** Absent where there are no maps to draw on. */
  MapView?: ComponentType<MapViewProps>;
  /** Open for as long as it is rendered. */
  DayPicker: ComponentType<DayPickerProps>;
}
