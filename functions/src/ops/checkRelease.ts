import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { parseEnv } from 'node:util';
import type { Ports } from '../ports';

const APP_VENDORS = ['mediaStore', 'pushService', 'billing'];
const SERVER_PORTS = ['sms', 'media', 'push', 'billing'] as const;

/** What the checkout at `rootDirectory` still lacks for a release. It contacts no Firebase project. */
export function listReleaseProblems(rootDirectory: string, ports: Ports): string[] {
  const loadModule = createRequire(join(rootDirectory, 'package.json'));
  const readText = (path: string): string =>
    existsSync(join(rootDirectory, path)) ? readFileSync(join(rootDirectory, path), 'utf8') : '';

  const settings = loadModule('./release.json');
  const settingProblems: string[] = loadModule('./releaseSchema').listSettingProblems(settings);
  const optionalProblems = ['googleMapsKey', 'sentryDsn']
    .filter(key => !settings[key])
    .map(key => `${key} is empty (optional)`);
  const appEntry = readText('index.js').replace(/\/\/.*/g, '');
  const { SPEECH_MODELS_DIRECTORY: modelsDirectory } = parseEnv(
    readText('functions/.env'),
  ) as NodeJS.Dict<string>;
  const hasModels =
    modelsDirectory && existsSync(resolve(rootDirectory, 'functions', modelsDirectory));

  return [
    ...[...settingProblems, ...optionalProblems].map(text => `release.json: ${text}`),
    ...APP_VENDORS.filter(name => !appEntry.includes(name)).map(
      name => `index.js: vendors.${name} is missing`,
    ),
    ...SERVER_PORTS.filter(name => !ports[name]).map(
      name => `functions/src/releasePorts.ts: ${name} is missing`,
    ),
    ...(hasModels ? [] : ['functions/.env: SPEECH_MODELS_DIRECTORY names no directory']),
  ];
}
