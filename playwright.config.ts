import { defineConfig } from '@playwright/test';
import { TEST_PORT } from './dev/stack/addresses';
import { currentStack, webOrigin } from './dev/stack/environment';
import { findChromium } from './dev/stack/prerequisites';
import { MINUTE, SECOND } from './domain/time';

export default defineConfig({
  testDir: 'test/e2e',
  // Every test uses the same emulators.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 2 * MINUTE,
  // The first call to each function waits for the emulator to start a worker.
  expect: { timeout: 12 * SECOND },
  use: {
    baseURL: webOrigin(currentStack(TEST_PORT)),
    viewport: { width: 390, height: 844 },
    actionTimeout: 12 * SECOND,
    // Only a test that restarts offline needs the preview's worker, which hides requests from routes.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${__dirname}/dev/speech/clips/te.wav%noloop`,
      ],
    },
  },
});
