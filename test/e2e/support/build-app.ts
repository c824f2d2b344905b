import { runBin } from '@tools/build/run-bin';

import { browserPath } from './browser';
import { appDist, BUILD_SETTINGS } from './settings';

export function buildForTests(outDir: string, env?: Record<string, string>): Promise<void> {
  return runBin('tsx/dist/cli.mjs', ['tools/commands/build.ts', outDir], {
    ...BUILD_SETTINGS,
    ...env,
  });
}

/** Brings the build under test up to date, unless a folder or an address was given. */
export default async function buildApp(): Promise<void> {
  if (browserPath && !process.env.E2E_URL && !process.env.E2E_DIST) await buildForTests(appDist);
}
