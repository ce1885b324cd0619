import * as Sentry from '@sentry/react-native';
import type { Services } from '../services/services';
import { sanitizeCrashEvent } from './sanitizeCrashEvent';

/** Starts Sentry and returns the reporter for caught errors. An empty `dsn` starts nothing. */
export function startCrashReports(dsn: string): Services['reportError'] {
  if (!dsn) return undefined;

  Sentry.init({
    dsn,
    beforeSend: sanitizeCrashEvent,

    // Native crashes bypass `beforeSend`, so these options stop the data from being collected.
    // Breadcrumbs would record URLs, console output and the labels of tapped views.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableMemoryIntrospection: false,
    sendDefaultPii: false,

    // Session tracking would report every launch, not only crashes.
    enableAutoSessionTracking: false,
  });

  return error => {
    Sentry.captureException(error);
  };
}
