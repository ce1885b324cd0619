import { once } from 'node:events';
import express from 'express';
import { SECOND } from '../../domain/time';
import type { Sms } from '../readInbox';
import { clockOf } from '../standIns/clock';
import { standInRoutes } from '../standIns/routes';
import { HOST, stackAt, type StackAddress } from './addresses';
import { startEmulators } from './emulators';
import { emulatorEnv, webOrigin } from './environment';
import { bundleFunctions, warmSignIn } from './functions';
import { ROOT } from './paths';
import { checkPorts, checkPrograms } from './prerequisites';
import { builtPreview, livePreview } from './preview';
import { prepareFolder } from './savedData';

const KEPT_FOR_TESTS_ROUTE = '/kept-for-tests';

interface StackOptions {
  firstPort: number;
  /** `dev` keeps its data, `keptForTests` lends itself to test commands, and both follow edits. */
  purpose?: 'dev' | 'keptForTests' | 'oneRun';
  /** Each includes the ones before it. */
  upTo?: 'firestore' | 'functions' | 'preview';
  onSms?: (sms: Sms) => void;
}

/**
 * Starts a stack and points this process, and its children, at it. Call it inside `runCommand`,
 * which stops it.
 */
export async function startStack(options: StackOptions): Promise<StackAddress> {
  const { firstPort, purpose = 'oneRun', upTo = 'preview', onSms } = options;
  const stack = stackAt(firstPort);
  const watch = purpose !== 'oneRun';
  const keepData = purpose === 'dev';
  checkPrograms();
  await checkPorts(stack);
  await prepareFolder(stack);
  Object.assign(process.env, emulatorEnv(stack));

  if (upTo === 'firestore') {
    await startEmulators(stack, { only: ['firestore'], keepData });
    return stack;
  }

  clockOf(stack).setOffset(0);
  const app = express().use('/stand-ins', standInRoutes(stack, onSms));
  const server = app.listen(stack.ports.web, HOST);
  await once(server, 'listening');

  const startBackend = async () => {
    await bundleFunctions(stack, { watch });
    await startEmulators(stack, { only: ['auth', 'firestore', 'functions'], keepData });
    await warmSignIn(stack);
  };
  const startPreview = async () =>
    app.use(await (watch ? livePreview(server) : builtPreview(stack)));
  const ready = Promise.all([startBackend(), upTo === 'preview' && startPreview()]);
  if (purpose === 'keptForTests') {
    app.get(KEPT_FOR_TESTS_ROUTE, (_request, response) =>
      ready.then(() => response.type('text').send(ROOT)),
    );
  }
  await ready;
  return stack;
}

/** Whether `npm run test:stack` serves this checkout there. Waits for one that is still starting. */
export function isKeptForTests(stack: StackAddress): Promise<boolean> {
  return fetch(webOrigin(stack) + KEPT_FOR_TESTS_ROUTE, {
    signal: AbortSignal.timeout(90 * SECOND),
  })
    .then(async response => (await response.text()) === ROOT)
    .catch(() => false);
}
