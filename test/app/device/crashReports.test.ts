import * as Sentry from '@sentry/react-native';
import { startCrashReports } from '../../../src/device/crashReports';
import { sanitizeCrashEvent } from '../../../src/device/sanitizeCrashEvent';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';

function captureInitOptions() {
  startCrashReports(DSN);
  return Sentry.init.mock.calls[0][0];
}

beforeEach(() => jest.clearAllMocks());

it('does not start Sentry without a DSN', () => {
  expect(startCrashReports('')).toBeUndefined();
  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sanitizes each event that it sends to the DSN', () => {
  expect(captureInitOptions()).toMatchObject({ dsn: DSN, beforeSend: sanitizeCrashEvent });
});

it('disables breadcrumbs in the JavaScript and native SDKs', () => {
  expect(captureInitOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
  });
});

it.each([
  'attachScreenshot',
  'attachViewHierarchy',
  'enableAutoSessionTracking',
  'enableMemoryIntrospection',
  'sendDefaultPii',
])('disables %s', option => {
  expect(captureInitOptions()[option]).toBe(false);
});

// Any sample rate, including 0, installs the integration.
it.each(['replaysOnErrorSampleRate', 'replaysSessionSampleRate', 'tracesSampleRate'])(
  'leaves %s unset',
  option => {
    expect(captureInitOptions()).not.toHaveProperty(option);
  },
);

it('returns a reporter that captures the error', () => {
  const error = new TypeError('render failed');
  const reportError = startCrashReports(DSN);
  reportError(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
