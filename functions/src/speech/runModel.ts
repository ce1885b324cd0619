import type { OfflineRecognizer } from 'sherpa-onnx-node';
import { MODEL_SAMPLE_RATE } from './audioLimits';
import type { ModelFiles } from './findModelFiles';
import { loadLibraries } from './loadLibraries';

const MEL_BIN_COUNT = 80;

const modelsByPath = new Map<string, Promise<OfflineRecognizer>>();

async function loadModel({ modelPath, tokensPath }: ModelFiles): Promise<OfflineRecognizer> {
  const { sherpa } = await loadLibraries();
  return sherpa.OfflineRecognizer.createAsync({
    featConfig: { sampleRate: MODEL_SAMPLE_RATE, featureDim: MEL_BIN_COUNT },
    modelConfig: { nemoCtc: { model: modelPath }, tokens: tokensPath },
  });
}

function getModel(files: ModelFiles): Promise<OfflineRecognizer> {
  const model = modelsByPath.get(files.modelPath) ?? loadModel(files);
  modelsByPath.set(files.modelPath, model);
  return model;
}

/** Returns the transcript of `samples`. Each model is loaded once per process. */
export async function runModel(files: ModelFiles, samples: Float32Array): Promise<string> {
  const model = await getModel(files);
  const stream = model.createStream();
  stream.acceptWaveform({ samples, sampleRate: MODEL_SAMPLE_RATE });
  const { text } = await model.decodeAsync(stream);
  return text.trim();
}
