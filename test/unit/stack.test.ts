import { once } from 'node:events';
import { createServer } from 'node:net';
import { DEV_PORT, HOST, stackAt, TEST_PORT } from '../../dev/stack/addresses';
import { needsAttention } from '../../dev/stack/emulatorOutput';
import { currentStack, emulatorEnv } from '../../dev/stack/environment';
import { checkPorts, checkPrograms, findChromium } from '../../dev/stack/prerequisites';

const setEnv = env => jest.replaceProperty(process, 'env', env);
afterEach(() => jest.restoreAllMocks());

test('development and tests have different stacks unless PAKKA_PORT names one', () => {
  setEnv({});
  expect(currentStack()).toEqual(stackAt(DEV_PORT));
  expect(currentStack(TEST_PORT)).toEqual(stackAt(TEST_PORT));
  setEnv(emulatorEnv(stackAt(7100)));
  expect(currentStack(TEST_PORT)).toEqual(stackAt(7100));
});

test.each(['web', '80', '70000', '5200.5'])('refuses PAKKA_PORT=%s', PAKKA_PORT => {
  setEnv({ PAKKA_PORT });
  expect(() => currentStack()).toThrow(`not "${PAKKA_PORT}"`);
});

test('names a missing program', () => {
  setEnv({ PATH: __dirname });
  expect(checkPrograms).toThrow('"firebase" is not on PATH');
  expect(findChromium).toThrow('Chromium is not on PATH');
});

test('CHROMIUM_PATH is used only if it is a program', () => {
  setEnv({ CHROMIUM_PATH: process.execPath });
  expect(findChromium()).toBe(process.execPath);
  setEnv({ CHROMIUM_PATH: __filename });
  expect(findChromium).toThrow('not a program');
});

test('names a port that is taken', async () => {
  const server = createServer().listen(0, HOST).unref();
  await once(server, 'listening');
  const { port } = server.address();
  await expect(checkPorts(stackAt(port))).rejects.toThrow(`Port ${port} is taken`);
  server.close();
});

test.each([
  ['>  {"severity":"ERROR","message":"Unhandled error"}', true],
  ['>  a line from console.log', true],
  ['⬢  functions: Failed to load function definition from source', true],
  ['>  {"severity":"DEBUG","message":"Callable request verification passed"}', false],
  ['i  functions: Beginning execution of "asia-south1-requestCode"', false],
  ['⚠  functions: Your requested "node" version "22" doesn\'t match', false],
])('the terminal shows %s: %s', (line, shown) => {
  expect(needsAttention(line)).toBe(shown);
});
