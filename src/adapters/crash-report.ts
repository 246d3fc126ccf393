import * as Sentry from '@sentry/react-native';

/** Reports errors, and only while the member has turned crash reports on. */
export interface CrashReportAdapter {
  setEnabled(isEnabled: boolean): void;
  reportError(error: unknown): void;
}

/** Rebuilds an event from an allow-list. Exception messages are left out, as they can quote members' text. */
function sanitizeEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const exceptions = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames?.map((frame) => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  }));
  const { type, event_id, timestamp, level, platform, release, environment, sdk, debug_meta } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    debug_meta,
    exception: { values: exceptions },
  };
}

/** Creates the Sentry reporter. The SDK starts when reports are first enabled, and sends nothing without a `dsn`. */
export function createSentryCrashReport(options: { dsn?: string; release: string }): CrashReportAdapter {
  let isEnabled = false;
  let isInitialized = false;

  return {
    setEnabled(value) {
      isEnabled = value;
      if (!isEnabled || isInitialized) return;
      isInitialized = true;
      Sentry.init({
        ...options,
        // The native SDKs attach an installation id and keep events on disk.
        enableNative: false,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        integrations: (defaults) => defaults.filter(({ name }) => name !== 'Breadcrumbs'),
        beforeSend: (event) => (isEnabled ? sanitizeEvent(event) : null),
      });
    },
    reportError(error) {
      if (isEnabled) Sentry.captureException(error);
    },
  };
}
