import type { Ports } from './ports';
import { createSpeechRecognizer } from './speech/createSpeechRecognizer';

const { SPEECH_MODELS_DIRECTORY } = process.env;

/** An operator's vendors go here. docs/deploy.md says what each must guarantee. */
export const releasePorts: Ports = {
  now: Date.now,
  speech: SPEECH_MODELS_DIRECTORY ? createSpeechRecognizer(SPEECH_MODELS_DIRECTORY) : undefined,
};
