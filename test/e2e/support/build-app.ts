import { runBin } from '@tools/build/run-bin';

import { browserPath } from './browser';
import { appDist, CRASH_COLLECTOR_PORT } from './settings';

/** Brings the build under test up to date, unless a folder or an address was given. */
export default async function buildApp(): Promise<void> {
  if (process.env.E2E_URL || process.env.E2E_DIST || !browserPath) return;
  await runBin('tsx/dist/cli.mjs', ['tools/commands/build.ts', appDist], {
    EXPO_PUBLIC_BACKEND_URL: '/api',
    EXPO_PUBLIC_PRICE: '',
    EXPO_PUBLIC_CURRENCY: '',
    EXPO_PUBLIC_SENTRY_DSN: `http://public@127.0.0.1:${CRASH_COLLECTOR_PORT}/1`,
  });
}
