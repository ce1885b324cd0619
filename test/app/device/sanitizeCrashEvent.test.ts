import { sanitizeCrashEvent } from '../../../src/device/sanitizeCrashEvent';

const PRIVATE_TEXT = 'Meet Lakshmi at the gate, call 9876543210, code 481516';
const PRIVATE_PATTERN = /Lakshmi|9876543210|481516/;

const wrapException = exception => ({ exception: { values: [exception] } });

it.each([
  ['an error message', wrapException({ value: PRIVATE_TEXT })],
  [
    'a message line parsed as a frame',
    wrapException({ stacktrace: { frames: [{ filename: `app:///${PRIVATE_TEXT}` }] } }),
  ],
  [
    'mechanism data',
    wrapException({ mechanism: { type: 'generic', data: { url: PRIVATE_TEXT } } }),
  ],
  ['an event message', { message: PRIVATE_TEXT }],
  ['a breadcrumb', { breadcrumbs: [{ category: 'touch', message: PRIVATE_TEXT }] }],
  ['user data', { user: { username: PRIVATE_TEXT } }],
  ['request data', { request: { data: PRIVATE_TEXT } }],
  ['a serialized rejection value', { extra: { __serialized__: { text: PRIVATE_TEXT } } }],
  ['a tag', { tags: { query: PRIVATE_TEXT } }],
  ['the device name', { contexts: { device: { name: PRIVATE_TEXT } } }],
  ['an unknown context', { contexts: { route: { params: PRIVATE_TEXT } } }],
])('removes %s', (_description, event) => {
  expect(JSON.stringify(sanitizeCrashEvent(event))).not.toMatch(PRIVATE_PATTERN);
});

it.each(['app:///index.android.bundle', 'app:///main.jsbundle'])(
  'keeps the error type and the frames of %s',
  filename => {
    const frames = [{ filename, function: 'sendMessage', lineno: 1, colno: 2048 }];
    const event = wrapException({ type: 'TypeError', stacktrace: { frames } });
    expect(sanitizeCrashEvent(event)).toMatchObject(event);
  },
);

it('keeps the fields that mark an error as fatal', () => {
  const event = {
    level: 'fatal',
    ...wrapException({ mechanism: { type: 'onerror', handled: false } }),
  };
  expect(sanitizeCrashEvent(event)).toMatchObject(event);
});

it('keeps the fields that select a source map', () => {
  const event = {
    release: 'com.pakkahomes.app@1.0+1',
    dist: '1',
    debug_meta: {
      images: [{ type: 'sourcemap', code_file: 'app:///main.jsbundle', debug_id: 'a1' }],
    },
  };
  expect(sanitizeCrashEvent(event)).toMatchObject(event);
});

it('keeps the device model and the OS version', () => {
  const contexts = {
    device: { manufacturer: 'Samsung', model: 'SM-A146B' },
    os: { name: 'Android', version: '14' },
  };
  expect(sanitizeCrashEvent({ contexts }).contexts).toEqual(contexts);
});
