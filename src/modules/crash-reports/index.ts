import { config } from '@/shared/config';
import { isStorageFull } from '@/shared/storage-full';

async function start(dsn: string): Promise<typeof import('@sentry/react-native')> {
  const sentry = await import('@sentry/react-native');
  sentry.init({
    dsn,
    // Addresses hold sign-in codes and media tokens, so no trail of them is sent.
    maxBreadcrumbs: 0,
    beforeSend: (event) => ({ ...event, request: undefined }),
  });
  return sentry;
}

// Starts as this module loads, which the app's entry does first. With no DSN nothing is loaded.
const started = config.sentryDsn ? start(config.sentryDsn) : null;

export function tagReportsWith(uid: string | null): void {
  void started?.then((sentry) => sentry.setUser(uid === null ? null : { id: uid }));
}

export function reportFault(error: unknown): void {
  // That is no fault of the app's, and the screen says it.
  if (isStorageFull(error)) return;
  if (started) void started.then((sentry) => sentry.captureException(error));
  else console.error(error);
}
