import { join, resolve } from 'node:path';
import { ROOT } from '../stack/paths';

export const TEST_MODEL_DIRECTORY = join(ROOT, 'dev/speech/model');

/** A relative SPEECH_MODELS_DIRECTORY is resolved against `functions/`, as in a release. */
export function getSpeechModelsDirectory(): string {
  const configuredDirectory = process.env.SPEECH_MODELS_DIRECTORY;
  return configuredDirectory
    ? resolve(ROOT, 'functions', configuredDirectory)
    : TEST_MODEL_DIRECTORY;
}
