import type { Language } from '../../../domain/language';

export type ClipProblem = 'clipTooLong' | 'clipUnreadable' | 'clipSilent';
export type SpeechProblem = ClipProblem | 'voiceUnavailable';
export type Transcripts = Partial<Record<Language, string>>;
export type TranscriptionResult = { transcripts: Transcripts } | { problem: SpeechProblem };

export interface SpeechRecognizer {
  /** Returns a transcript for each of `languages` that has a model. At least one is non-empty. */
  transcribe(clip: Uint8Array, languages: readonly Language[]): Promise<TranscriptionResult>;
}
