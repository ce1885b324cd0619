import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Language } from '../../../domain/language';

export interface ModelFiles {
  modelPath: string;
  tokensPath: string;
}

/** In order of preference: the quantized model needs less memory. */
const MODEL_FILE_NAMES = ['model.int8.onnx', 'model.onnx'];

function findFilesInDirectory(directory: string): ModelFiles | null {
  const modelPath = MODEL_FILE_NAMES.map(name => join(directory, name)).find(existsSync);
  const tokensPath = join(directory, 'tokens.txt');
  return modelPath && existsSync(tokensPath) ? { modelPath, tokensPath } : null;
}

/** A model in the subdirectory of `language` takes precedence over the one at the root. */
export function findModelFiles(modelsDirectory: string, language: Language): ModelFiles | null {
  return (
    findFilesInDirectory(join(modelsDirectory, language)) ?? findFilesInDirectory(modelsDirectory)
  );
}
