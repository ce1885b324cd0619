/// <reference path="./sherpaOnnx.d.ts" />

export interface Libraries {
  aac: typeof import('@audio/decode-aac');
  mediabunny: typeof import('mediabunny');
  opus: typeof import('opus-decoder');
  sherpa: typeof import('sherpa-onnx-node').default;
}

/** Imported on first use: all functions share one bundle, and only transcription needs these. */
export async function loadLibraries(): Promise<Libraries> {
  const [aac, mediabunny, opus, { default: sherpa }] = await Promise.all([
    import('@audio/decode-aac'),
    import('mediabunny'),
    import('opus-decoder'),
    import('sherpa-onnx-node'),
  ]);
  return { aac, mediabunny, opus, sherpa };
}
