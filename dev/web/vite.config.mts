import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: here('.'),
  appType: 'mpa',
  // The panel shows which speech models the functions use.
  envPrefix: ['VITE_', 'SPEECH_MODELS_DIRECTORY'],
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  // Pre-bundling would skip the Babel plugin that its worklets need.
  optimizeDeps: {
    exclude: ['react-native-zoom-toolkit'],
    include: ['react-native-worklets'],
  },
  build: {
    outDir: here('../../.local/web'),
    emptyOutDir: true,
    // The app is one bundle on a phone too.
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { input: [here('index.html'), here('app.html')] },
  },
});
