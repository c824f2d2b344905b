import path from 'node:path';

import { generateSW } from 'workbox-build';

import { BACKEND_PATH, HASHED_FILES } from '../serve/serve-app';

/** Writes the service worker that keeps every file of a built app for use offline. */
export async function writeServiceWorker(dist: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(dist, 'service-worker.js'),
    globDirectory: dist,
    globPatterns: ['**/*'],
    // In place of the default, which would leave out fonts that came from node_modules.
    globIgnores: ['**/*.gz'],
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
    dontCacheBustURLsMatching: HASHED_FILES,
    // Metro adds a query to an asset's address.
    ignoreURLParametersMatching: [/./],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [new RegExp(`^${BACKEND_PATH}/`)],
    // The first visit works offline too, without a reload.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
