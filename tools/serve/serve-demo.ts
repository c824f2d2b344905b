import envPaths from 'env-paths';

import { name } from '../../package.json';
import { openDemoBackend } from '../../server/demo';
import { serveApp } from './serve-app';

/** "PETS" on a keypad. On a port that other projects use, our service worker would answer for them. */
const DEFAULT_PORT = '7387';

/** Outside the package, so that restore codes outlive an update. */
export const DEMO_DATA_DIR: string =
  process.env.PET_CAMERA_DATA || envPaths(name, { suffix: '' }).data;

/** Serves a built app on `PORT` with the backend in demo mode, and prints its address. */
export async function serveDemo(dist: string): Promise<void> {
  const port = process.env.PORT || DEFAULT_PORT;
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${port}".`);
  }
  const backend = await openDemoBackend(DEMO_DATA_DIR);
  const { url } = await serveApp({ dist, port: Number(port), backend: backend.app }).catch(
    (cause: Error) => {
      throw new Error(`Can't serve on port ${port}; set PORT to another. (${cause.message})`);
    },
  );
  console.log(`Pet Camera is running at ${url}`);
  console.log('Premium is in demo mode: subscribing is free. Press Ctrl+C to stop.');
}
