import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import type { Millis } from '../../../domain/time';
import { createContext, type Context } from '../../../functions/src/helpers/context';
import { currentStack, emulatorEnv } from '../../stack/environment';
import { standInPorts } from '../../standIns/serverPorts';

let app: App | undefined;

/** The server's own context on the current stack. Given `at`, its clock stands still there. */
export function seedContext(at?: Millis): Context {
  const stack = currentStack();
  if (!app) {
    // Whatever the shell is signed in to, nothing here can reach a real project.
    Object.assign(process.env, emulatorEnv(stack));
    app = initializeApp({ projectId: stack.projectId }, 'seed');
  }
  const ports = standInPorts(stack);
  return createContext(at === undefined ? ports : { ...ports, now: () => at }, { app });
}

export async function closeSeedContext(): Promise<void> {
  if (app) await deleteApp(app);
  app = undefined;
}
