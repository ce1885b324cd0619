import { HOST, DEV_PORT, stackAt, type StackAddress } from './addresses';
import { SetupError } from './setupError';

const LOWEST_PORT = 1024;
const HIGHEST_PORT = 65000;

/** The stack that PAKKA_PORT names. The test runner always sets it. */
export function currentStack(defaultPort = DEV_PORT): StackAddress {
  const setting = process.env.PAKKA_PORT;
  const port = setting ? Number(setting) : defaultPort;
  if (!Number.isInteger(port) || port < LOWEST_PORT || port > HIGHEST_PORT) {
    throw new SetupError(
      `PAKKA_PORT must be a number from ${LOWEST_PORT} to ${HIGHEST_PORT}, not "${setting}".`,
    );
  }
  return stackAt(port);
}

/** The variables that point the Admin SDK, and `currentStack`, at a stack. */
export function emulatorEnv({ projectId, ports }: StackAddress): Record<string, string> {
  return {
    PAKKA_PORT: String(ports.web),
    GCLOUD_PROJECT: projectId,
    GOOGLE_CLOUD_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Where a stack serves the preview and the stand-ins' routes. */
export const webOrigin = ({ ports }: StackAddress): string => `http://${HOST}:${ports.web}`;
