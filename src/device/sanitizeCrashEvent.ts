import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE_FILENAMES = ['app:///index.android.bundle', 'app:///main.jsbundle'];

/** `Error.stack` includes the message, whose lines Sentry can misparse as frames. */
function isBundleFrame({ filename = '' }: StackFrame): boolean {
  return BUNDLE_FILENAMES.includes(filename);
}

function sanitizeException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    // An error message can quote user input, and no pattern recognises free text.
    value: '[redacted]',
    // The SDK reads these two fields to store a fatal error before the process exits.
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isBundleFrame) },
  };
}

/** Copies the allow-listed fields of `event`, so a field that a later SDK adds is not sent. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  const { device, os } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(sanitizeException) },
    contexts: {
      device: { manufacturer: device?.manufacturer, model: device?.model },
      os: { name: os?.name, version: os?.version },
    },
  };
}
