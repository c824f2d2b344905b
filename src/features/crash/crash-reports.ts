import { buildSettings } from '@/config/build-settings';
import { useSettings } from '@/features/settings/store';

import { emptyOutbox } from './outbox';

type Report = (error: unknown) => void;

let reporting: { consent: AbortController; started: Promise<Report | undefined> } | undefined;

async function start(dsn: string, consent: AbortSignal): Promise<Report | undefined> {
  // Sentry is large, and most people never switch it on.
  const { startSentry } = await import('./sentry');
  return consent.aborted ? undefined : startSentry(dsn, consent);
}

function follow({ crashReports }: { crashReports: boolean }): void {
  if (crashReports && !reporting && buildSettings.sentryDsn) {
    const consent = new AbortController();
    // If a browser cannot fetch Sentry, the app goes on without it.
    const started = start(buildSettings.sentryDsn, consent.signal).catch(() => undefined);
    reporting = { consent, started };
  } else if (!crashReports && reporting) {
    reporting.consent.abort();
    reporting = undefined;
    void emptyOutbox();
  }
}

/** Starts and stops reports as the setting changes. It is no hook, since it must outlive a crash. */
export function followCrashReportSetting(): void {
  follow(useSettings.getState());
  useSettings.subscribe(follow);
}

/** Does nothing unless crash reports are on. */
export function reportCaught(error: unknown): void {
  void reporting?.started.then((report) => report?.(error));
}
