import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { join } from 'node:path';
import { ROOT } from './paths';
import { SetupError } from './setupError';

const cleanups: (() => Promise<unknown>)[] = [];
let exiting = false;

/** Runs however the command ends: finished, failed or interrupted. */
export function beforeExit(cleanup: () => Promise<unknown>): void {
  cleanups.push(cleanup);
}

async function exit(code: number): Promise<void> {
  if (exiting) return;
  exiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await cleanup().catch(console.error);
  }
  process.exit(code);
}

export function fail(error: unknown): void {
  if (!exiting) console.error(error instanceof SetupError ? error.message : error);
  void exit(1);
}

/** Runs a command line's work, which gives the exit code, and then stops all that it started. */
export function runCommand(work: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exit(128 + constants.signals[signal]));
  }
  work().then(exit, fail);
}

export const untilInterrupted = (): Promise<never> => new Promise(() => {});

/** Runs an installed package's program in this terminal, and says whether it succeeded. */
export async function runTool(name: string, args: string[]): Promise<boolean> {
  if (exiting) return false;
  const child = spawn(join(ROOT, 'node_modules/.bin', name), args, { cwd: ROOT, stdio: 'inherit' });
  const exited = once(child, 'exit');
  beforeExit(() => {
    child.kill('SIGINT');
    return exited;
  });
  const [code] = await exited;
  return code === 0;
}
