import * as Sentry from "@sentry/react-native";
import type { CrashReporter } from "../crashReporter";

export function createSentryCrashReporter(dsn: string): CrashReporter {
  // HTTP breadcrumbs hold addresses, which can contain search text and signed media links.
  if (dsn) Sentry.init({ dsn, maxBreadcrumbs: 0, enableAutoSessionTracking: false });
  // Sentry sends in the background and discards its own failures; without init it does nothing.
  return { reportError: error => void Sentry.captureException(error) };
}
