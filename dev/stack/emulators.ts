import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import type { StackAddress } from './addresses';
import { beforeExit, fail } from './command';
import { offlineCliEnv, writeEmulatorConfig } from './emulatorConfig';
import { needsAttention } from './emulatorOutput';
import { emulatorEnv } from './environment';
import { localPath, ROOT } from './paths';
import { exportFolder, hasSavedData, importFolder } from './savedData';
import { SetupError } from './setupError';

interface Options {
  only: ('auth' | 'firestore' | 'functions')[];
  keepData: boolean;
}

/** Resolves once the emulators are ready. They run until the command ends. */
export async function startEmulators(stack: StackAddress, options: Options): Promise<void> {
  const config = await writeEmulatorConfig(stack);
  const env = { ...process.env, ...emulatorEnv(stack), ...(await offlineCliEnv(stack)) };
  const args = ['--config', config, '--project', stack.projectId, '--only', options.only.join()];
  if (options.keepData) {
    args.push('--export-on-exit', exportFolder(stack));
    if (hasSavedData(stack)) args.push('--import', importFolder(stack));
  }
  const log = localPath(stack, 'emulators.log');
  writeFileSync(log, '');

  const cli = spawn(
    process.execPath,
    [join(__dirname, 'tether.js'), 'firebase', 'emulators:start', ...args],
    { cwd: localPath(stack), env, detached: true, stdio: ['pipe', 'pipe', 'inherit'] },
  );
  let stopping = false;
  const closed = once(cli, 'close').then(() => {
    if (!stopping) fail(new SetupError(`The emulators stopped. See ${relative(ROOT, log)}.`));
  });
  beforeExit(async () => {
    stopping = true;
    cli.stdin.end();
    await closed;
    await rm(config, { force: true });
  });

  await new Promise<void>(ready => {
    createInterface(cli.stdout).on('line', coloured => {
      const line = stripVTControlCharacters(coloured);
      appendFileSync(log, `${line}\n`);
      if (!stopping && needsAttention(line)) console.error(line);
      if (line.includes('All emulators ready')) ready();
    });
  });
}
