import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST, type StackAddress } from './addresses';
import { SetupError } from './setupError';

const PROGRAMS = {
  firebase: 'the Firebase CLI (npm install -g firebase-tools@14)',
  java: 'Java 17 or later, which the Firestore emulator runs on',
};
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const locate = (program: string) => which.sync(program, { nothrow: true });

export function checkPrograms(): void {
  for (const [program, remedy] of Object.entries(PROGRAMS)) {
    if (!locate(program)) throw new SetupError(`"${program}" is not on PATH. Install ${remedy}.`);
  }
}

export function findChromium(): string {
  const setting = process.env.CHROMIUM_PATH;
  const found = (setting ? [setting] : CHROMIUM_NAMES).map(locate).find(Boolean);
  if (found) return found;
  throw new SetupError(
    setting
      ? `CHROMIUM_PATH is "${setting}", which is not a program.`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
  );
}

export async function checkPorts({ ports }: StackAddress): Promise<void> {
  for (const port of Object.values(ports)) {
    const probe = createServer().listen(port, HOST);
    await once(probe, 'listening').catch(() => {
      throw new SetupError(
        `Port ${port} is taken. Stop what is using it, or set PAKKA_PORT to another first port.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
