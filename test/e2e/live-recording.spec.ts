import type { Page } from '@playwright/test';

import { bubble, readTimerSeconds, saveRecording, tapPet, waitForTimer } from '../live/drive';
import { observe, observed, runningTracks } from '../live/observe';
import { setPageHidden } from '../live/page-visibility';
import { SITTING_DOG } from '../live/sitting-dog';
import { colourAt, difference, ffmpeg, inspect, pictureAt } from '../media/ffmpeg';
import { becomePremium } from './become-premium';
import { expect, test } from './support';
import { seedApp } from './support/app-state';
import { expectAccessible } from './support/axe';
import { getButton } from './support/controls';

/** A blue patch left of the dog, from a quarter to a third of the way across. */
const PATCH = 'drawbox=x=iw/4:y=ih*0.4:w=iw/12:h=ih*0.2:color=blue:t=fill';

test.use({
  camera: { edit: [{ clip: SITTING_DOG.clip, filter: PATCH }] },
  cameraSize: { width: 480, height: 480 },
});

test.beforeEach(async ({ page }) => {
  await seedApp(page);
  await observe(page);
});

async function goLiveWithPremium(page: Page) {
  await becomePremium(page);
  await tapPet(page);
  await expect(bubble(page)).toBeVisible();
}

/** A recorder's WebM states no length to count back from. */
async function lastPicture(file: string) {
  const frames =
    await ffmpeg`-i ${file} -s 64x64 -fps_mode passthrough -f rawvideo -pix_fmt rgb24 -`;
  return { width: 64, height: 64, rgb: frames.subarray(-64 * 64 * 3) };
}

test('acceptance check 7: a free user is taken to Premium, and nothing records', async ({
  page,
}) => {
  await page.goto('/live');
  await expect(bubble(page)).toBeVisible();
  await getButton(page, 'Record with Premium').click();
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await expect.poll(() => runningTracks(page)).toEqual([]);

  await page.goBack();
  await expect(bubble(page)).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
  expect(await page.evaluate(() => window.footage)).toBeUndefined();
});

test('the export gets sound, the zoomed but unmirrored picture, and the bubbles seen', async ({
  page,
}) => {
  await goLiveWithPremium(page);
  await getButton(page, 'Flip camera').click();
  await expect(bubble(page)).toBeVisible();
  await getButton(page, 'Record').click();
  await waitForTimer(page, 1);
  await expect(getButton(page, 'Flip camera')).toBeDisabled();
  await expectAccessible(page);

  const before = (await observed(page)).bubbles.length;
  await page.mouse.click(195, 422);
  await expect.poll(async () => (await observed(page)).bubbles.length).toBeGreaterThan(before);
  await getButton(page, 'Zoom 1×').click();
  await waitForTimer(page, (await readTimerSeconds(page)) + 3);
  await getButton(page, 'Stop recording').click();

  const file = test.info().outputPath('footage.webm');
  const { captions } = await saveRecording(page, file);
  await expect(page).toHaveURL(/\/export/);
  await expect.poll(() => runningTracks(page)).toEqual([]);

  const seen = (await observed(page)).bubbles.map(({ text }) => text);
  expect(captions.map(({ text }) => text)).toEqual(seen.slice(-captions.length));
  expect(captions.at(-1)!.t).toBeGreaterThan(0);
  expect((await inspect(file)).audio).toBeDefined();

  const BLUE = [0, 0, 255];
  const wide = await pictureAt(file, 0.5);
  expect(difference(colourAt(wide, 0.29, 0.5), BLUE)).toBeLessThan(30);
  const zoomed = await lastPicture(file);
  expect(difference(colourAt(zoomed, 0.08, 0.5), BLUE)).toBeLessThan(30);
});

test.describe(() => {
  test.use({ permissions: ['camera'] });

  test('with no microphone it records in silence, and hiding the page keeps it', async ({
    page,
  }) => {
    await goLiveWithPremium(page);
    await getButton(page, 'Record').click();
    await expect(page.getByRole('timer', { name: 'without sound' })).toBeVisible();
    await waitForTimer(page, 2);
    await setPageHidden(page, true);

    const file = test.info().outputPath('footage.webm');
    await saveRecording(page, file);
    expect(await inspect(file)).toMatchObject({ video: { width: 480 }, audio: undefined });
  });
});

test('a recording stops by itself at 60 s', async ({ page }) => {
  await page.clock.install();
  await goLiveWithPremium(page);
  await getButton(page, 'Record').click();
  await waitForTimer(page, 1);
  await page.clock.fastForward(50_000);
  await expect(page.getByRole('timer')).toHaveText(/^0:5\d$/);
  await page.clock.fastForward(9000);
  await expect(page.getByRole('timer')).toBeHidden({ timeout: 5000 });
  await expect(page).toHaveURL(/\/export/);
});
