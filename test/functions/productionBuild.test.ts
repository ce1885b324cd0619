import { execFile } from 'node:child_process';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { HOST } from '../../dev/stack/addresses';
import { offlineCliEnv } from '../../dev/stack/emulatorConfig';
import { currentStack } from '../../dev/stack/environment';
import { localPath, ROOT } from '../../dev/stack/paths';
import { FUNCTIONS_REGION } from '../../domain/calls/contract';
import releaseConfig from '../../firebase.json';

const runProgram = promisify(execFile);
const EMULATORS = ['functions', 'hub', 'logging', 'eventarc', 'tasks'];

test('the production build loads in the emulator and refuses where a vendor is missing', async () => {
  const stack = currentStack();
  const firstPort = stack.ports.web + 10;
  const directory = localPath(stack, 'production');
  await runProgram('npm', ['run', 'bundle', '--workspace', 'functions'], { cwd: ROOT });
  await mkdir(join(directory, 'functions/lib'), { recursive: true });
  for (const file of ['functions/package.json', 'functions/lib/index.js'])
    await copyFile(join(ROOT, file), join(directory, file));
  await writeFile(join(directory, 'functions/.secret.local'), 'SIGN_IN_CODE_KEY=test');
  const emulators = Object.fromEntries(
    EMULATORS.map((name, index) => [name, { host: HOST, port: firstPort + index }]),
  );
  await writeFile(
    join(directory, 'firebase.json'),
    JSON.stringify({
      functions: releaseConfig.functions,
      emulators: { ...emulators, ui: { enabled: false } },
    }),
  );

  const projectId = `demo-pakka-${firstPort}`;
  const url = `http://${HOST}:${firstPort}/${projectId}/${FUNCTIONS_REGION}/requestCode`;
  const request = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { phone: '9876543210', lang: 'en' } }),
  };
  await writeFile(
    join(directory, 'call.mjs'),
    `console.log(await (await fetch('${url}', ${JSON.stringify(request)})).text());`,
  );

  const { stdout } = await runProgram(
    'firebase',
    ['emulators:exec', '--only', 'functions', '--project', projectId, 'node call.mjs'],
    {
      cwd: directory,
      env: { ...process.env, ...(await offlineCliEnv(stack)) },
    },
  );
  expect(stdout).toContain('"details":{"code":"smsUnavailable"}');
}, 120_000);
