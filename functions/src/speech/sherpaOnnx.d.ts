// The package ships no type declarations. These cover the API that the functions call.
declare module 'sherpa-onnx-node' {
  interface OfflineRecognizerConfig {
    featConfig: { sampleRate: number; featureDim: number };
    modelConfig: { nemoCtc: { model: string }; tokens: string };
  }

  interface OfflineStream {
    acceptWaveform(waveform: { samples: Float32Array; sampleRate: number }): void;
  }

  export interface OfflineRecognizer {
    createStream(): OfflineStream;
    decodeAsync(stream: OfflineStream): Promise<{ text: string }>;
  }

  interface LinearResampler {
    flush(samples: Float32Array): Float32Array;
  }

  // Node cannot detect this CommonJS package's named exports, so `import()` needs the default.
  const sherpa: {
    OfflineRecognizer: { createAsync(config: OfflineRecognizerConfig): Promise<OfflineRecognizer> };
    LinearResampler: new (inputSampleRate: number, outputSampleRate: number) => LinearResampler;
  };
  export default sherpa;
}
