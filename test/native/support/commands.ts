import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { resolvePath, ROOT } from './project';

export function runCommand(program, args) {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  assert.ifError(error);
  assert(status === 0, `${[program, ...args].join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}

export function runReactNative(command, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  const cliPath = resolvePath('node_modules/react-native/cli.js');
  return runCommand(process.execPath, [cliPath, command, ...flags]);
}
