import { test as base, type Page } from '@playwright/test';

import { missingForFootage } from '../../support/footage';
import { browserPath, CAMERA_PERMISSIONS } from './browser';
import { CAMERA_SIZE, launchWithCamera, type CameraOptions } from './camera';
import { startServer } from './server';
import { appDist } from './settings';

export { expect } from '@playwright/test';
export { clipPath, sharedPath } from '../../support/footage';
export { appDist, CRASH_COLLECTOR_PORT } from './settings';

export const test = base.extend<CameraOptions & { dist: string; requirements: void }>({
  camera: [undefined, { option: true }],
  cameraSize: [CAMERA_SIZE, { option: true }],
  dist: [appDist, { option: true }],

  requirements: [
    async ({ camera }, provide) => {
      base.skip(!browserPath, 'needs Chrome or Chromium');
      if (camera) requireShared();
      await provide();
    },
    { auto: true },
  ],

  baseURL: async ({ dist }, provide) => {
    if (!browserPath) return provide(undefined);
    const server = await startServer(dist);
    await provide(server.url);
    await server.close();
  },

  permissions: ({ camera }, provide) => provide(camera ? CAMERA_PERMISSIONS : undefined),

  context: async ({ context, camera, cameraSize }, provide) => {
    if (!camera) return provide(context);
    const browser = await launchWithCamera({ camera, cameraSize });
    const withCamera = await browser.newContext();
    await provide(withCamera);
    await withCamera.close();
    await browser.close();
  },
});

/** Skips the file, group or test that calls it on a machine without the real footage. */
export function requireShared(): void {
  test.skip(missingForFootage.length > 0, `needs ${missingForFootage.join(' and ')}`);
}

/** Waits until the app has kept its files. Needs `test.use({ serviceWorkers: 'allow' })`. */
export async function offlineCopyKept(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

export async function goOffline(page: Page): Promise<void> {
  await offlineCopyKept(page);
  await page.context().setOffline(true);
}
