import { LANGUAGES } from '../../../domain/language';

/** The computer's microphone, or the sample clip in a language. */
export const MICROPHONE_SOURCES = ['hardware', ...LANGUAGES] as const;
export type MicrophoneSource = (typeof MICROPHONE_SOURCES)[number];

/** The panel and the phones' frames share one tab and origin, and so one sessionStorage. */
const STORAGE_KEY = 'microphoneSource';

export function getMicrophoneSource(): MicrophoneSource {
  const storedSource = sessionStorage.getItem(STORAGE_KEY);
  return MICROPHONE_SOURCES.find(source => source === storedSource) ?? 'hardware';
}

export function setMicrophoneSource(source: MicrophoneSource): void {
  sessionStorage.setItem(STORAGE_KEY, source);
}
