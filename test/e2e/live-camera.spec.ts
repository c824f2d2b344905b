import type { Page } from '@playwright/test';

import { bubble, leaveCamera, tapPet } from '../live/drive';
import { observe, runningTracks } from '../live/observe';
import { setPageHidden } from '../live/page-visibility';
import { SITTING_DOG } from '../live/sitting-dog';
import { expect, test } from './support';
import { seedApp } from './support/app-state';
import { expectAccessible } from './support/axe';
import { getButton } from './support/controls';

const heading = (page: Page, name: string) => page.getByRole('heading', { name });

test.beforeEach(async ({ page }) => {
  await seedApp(page);
  await observe(page);
});

test('with no camera the album is still within reach', async ({ page }) => {
  await page.goto('/live');
  await expect(heading(page, 'No camera found')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expectAccessible(page);

  const picker = page.waitForEvent('filechooser');
  await getButton(page, 'Caption an album video').click();
  await picker;
  await expect(page).toHaveURL('/video');
});

test.describe('with a camera', () => {
  test.use({ camera: SITTING_DOG.clip });

  test.describe(() => {
    test.use({ permissions: [] });

    test('acceptance check 11: denied, it explains and offers the settings', async ({ page }) => {
      await page.goto('/live');
      await expect(heading(page, 'Camera access is off')).toBeVisible();
      await expectAccessible(page);
      await getButton(page, 'Open settings').click();
      await expect(page.getByText('set Camera to Allow')).toBeVisible();

      await page.context().grantPermissions(['camera']);
      await expect(bubble(page)).toBeVisible();
    });
  });

  test('one that is busy, or is unplugged, can be tried again', async ({ page }) => {
    // Chromium's file camera is never busy, so its first answer is replaced by a busy webcam's.
    await page.addInitScript(() => {
      const { getUserMedia } = navigator.mediaDevices;
      navigator.mediaDevices.getUserMedia = async () => {
        navigator.mediaDevices.getUserMedia = getUserMedia;
        throw new DOMException('Device in use', 'NotReadableError');
      };
    });
    await page.goto('/live');
    await expect(heading(page, 'The camera is busy')).toBeVisible();
    await getButton(page, 'Try again').click();
    await expect(bubble(page)).toBeVisible();

    await page.evaluate(() => window.tracks[0].dispatchEvent(new Event('ended')));
    await expect(heading(page, 'The camera stopped')).toBeVisible();
    await getButton(page, 'Try again').click();
    await expect(bubble(page)).toBeVisible();
  });

  for (const file of ['keypoints.tflite', 'litert_*.wasm', 'reader.worker.js']) {
    test(`if ${file} will not load, the camera stops until a retry`, async ({ page, context }) => {
      await context.route(`**/generated/${file}`, (route) => route.abort());
      await page.goto('/live');
      await expect(heading(page, 'Couldn’t load the pet reader')).toBeVisible();
      await expect.poll(() => runningTracks(page)).toEqual([]);

      await context.unrouteAll();
      await getButton(page, 'Try again').click();
      await expect(bubble(page)).toBeVisible();
    });
  }

  test('it runs only while its screen shows, with one worker throughout', async ({ page }) => {
    const expectRunning = (kinds: string[]) =>
      expect.poll(() => runningTracks(page)).toEqual(kinds);
    let workers = 0;
    page.on('worker', () => workers++);
    await page.goto('/');
    await tapPet(page);
    await expect(bubble(page)).toBeVisible();
    await expectAccessible(page);

    await getButton(page, 'Flip camera').click({ clickCount: 7 });
    await expect(bubble(page)).toBeVisible();
    await expectRunning(['video']);

    await setPageHidden(page, true);
    await expectRunning([]);
    await setPageHidden(page, false);
    await expectRunning(['video']);

    await leaveCamera(page);
    await expectRunning([]);
    await tapPet(page);
    await expect(bubble(page)).toBeVisible();
    expect(workers).toBe(1);
  });

  test.describe(() => {
    test.use({ hasTouch: true });

    test('a pinch zooms in as far as it can, and the zoom button goes back', async ({ page }) => {
      await page.goto('/live');
      await expect(bubble(page)).toBeVisible();

      const touchscreen = await page.context().newCDPSession(page);
      for (let gap = 20; gap <= 180; gap += 20) {
        await touchscreen.send('Input.dispatchTouchEvent', {
          type: gap === 20 ? 'touchStart' : 'touchMove',
          touchPoints: [-gap, gap].map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
        });
      }
      await touchscreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await expect(page.locator('video')).toHaveCSS('transform', 'matrix(3, 0, 0, 3, 0, 0)');

      await getButton(page, 'Zoom 3×').click();
      await expect(page.locator('video')).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
    });
  });
});
