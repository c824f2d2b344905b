import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { POPPED_MS } from '@/features/video/caption-edits';
import { STALL_SECONDS } from '@/media/session';

import { analysed, expectSaved, openVideo, pick, saveToAlbum } from '../clips/browser';
import { filmVisit, framesOf, VISIT } from '../clips/footage';
import { inspect } from '../media/ffmpeg';
import { becomePremium } from './become-premium';
import { clipPath, expect, goOffline, requireShared, sharedPath, test } from './support';
import { seedApp } from './support/app-state';
import { expectAccessible } from './support/axe';
import { getButton } from './support/controls';

const NETWORK_EMPTY = 0;

requireShared();

test.beforeEach(({ page }) => seedApp(page));

const visit = () => filmVisit(test.info().outputPath('visit.mp4'));

async function scrubTo(page: Page, seconds: number) {
  const { width } = (await page.getByRole('slider').boundingBox())!;
  await page
    .getByRole('slider')
    .click({ position: { x: (width * seconds) / VISIT.length, y: 22 } });
}

async function openPaused(page: Page) {
  await openVideo(page, await visit());
  await analysed(page);
  await page.getByRole('slider').press('End');
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 6: an album video is captioned in airplane mode', async ({ page }) => {
    await page.goto('/');
    await goOffline(page);
    await page.goto('/live');
    await pick(page, await visit(), 'Caption an album video');

    await expect(page.getByTestId('caption-bubble')).toBeVisible({ timeout: 120_000 });
    await analysed(page);
    await expect(page.getByTestId('span-sitting').first()).toBeVisible();
    await expect(page.locator('video')).toHaveJSProperty('muted', false);
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:08 of 0:08');
  });
});

test('leaving the screen stops the player from reading the file', async ({ page }) => {
  await openVideo(page, await visit());
  const player = await page.locator('video').elementHandle();

  await getButton(page, 'Back').click();

  await expect
    .poll(() => player!.evaluate((video: HTMLVideoElement) => video.networkState))
    .toBe(NETWORK_EMPTY);
});

test('a model download longer than the stall timeout does not fail the analysis', async ({
  page,
}) => {
  let delayedRequestCount = 0;
  await page.context().route('**/keypoints*.tflite', async (route) => {
    delayedRequestCount += 1;
    await setTimeout((STALL_SECONDS + 3) * 1000);
    await route.continue();
  });
  await openVideo(page, await visit());
  await expect(page.getByTestId('caption-bubble')).toBeVisible({ timeout: 120_000 });
  expect(delayedRequestCount).toBeGreaterThan(0);
});

test('the exported file has its sound, and the bubble above the head while the dog is there', async ({
  page,
}) => {
  await becomePremium(page);
  await openVideo(page, await visit());
  await analysed(page);
  await getButton(page, 'Export captioned clip').click();
  await expectSaved(page);
  await expectAccessible(page);
  const clip = await saveToAlbum(page);

  const found = await inspect(clip);
  expect(found).toMatchObject({ video: { codec_name: 'h264' }, audio: { codec_name: 'aac' } });
  expect(found.durationMs / 1000).toBeCloseTo(VISIT.length, 0);
  expect(JSON.stringify(found)).not.toContain('48.85');

  const frames = (await framesOf(clip)).filter(({ bubble }) => bubble);
  expect(frames[0].seconds).toBeGreaterThan(VISIT.from);
  expect(frames[0].seconds).toBeLessThan(VISIT.from + 1);
  // The bubble outstays the pet by two seconds.
  expect(frames.at(-1)!.seconds).toBeCloseTo(VISIT.to + 2, 0);
  for (const { seconds, bubble } of frames) {
    if (seconds < frames[0].seconds + 0.3 || seconds >= VISIT.to) continue;
    expect(bubble!.y).toBeLessThan(VISIT.head.top);
    expect(bubble!.y).toBeGreaterThan(VISIT.head.top - 0.2);
    expect(Math.abs(bubble!.x - VISIT.head.x)).toBeLessThan(0.15);
  }
});

test('scrubbing always finds the same caption, and edits reach the exported file', async ({
  page,
}) => {
  const bubble = page.getByTestId('caption-bubble');
  await becomePremium(page);
  await openPaused(page);

  await scrubTo(page, 3);
  const first = (await bubble.getAttribute('aria-label'))!;
  await scrubTo(page, 0.5);
  await expect(bubble).toBeHidden();
  await getButton(page, 'Add').click();
  await expect(page.getByText('Move to a moment with your pet in view.')).toBeVisible();
  await getButton(page, 'Next caption').click();
  await expect(bubble).toHaveAccessibleName(first);

  await page.getByRole('switch', { name: 'Show what the camera sees' }).click();
  await expect(page.getByTestId('skeleton')).toContainText(/Sitting\s*\d+%/);
  await expectAccessible(page);

  await getButton(page, 'Swap').click();
  await expectAccessible(page);
  const other = page.getByRole('radio', { checked: false }).first();
  const swapped = await other.innerText();
  await other.click();
  await expect(bubble).toHaveAccessibleName(swapped);

  await getButton(page, 'Remove').click();
  await expect(bubble).toBeHidden();
  await scrubTo(page, 4);
  await getButton(page, 'Add').click();
  await getButton(page, 'Reword').click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('<b>Mine</b> {name} 🐕');
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(bubble).toHaveAccessibleName('<b>Mine</b> {name} 🐕');

  await getButton(page, 'Export captioned clip').click();
  await expectSaved(page);
  const frames = await framesOf(await saveToAlbum(page));
  const shownMs = 1000 * frames.find((frame) => frame.bubble)!.seconds;
  expect(Math.abs(shownMs - (4000 - POPPED_MS))).toBeLessThan(100);
});

test('with analysis slower than playback, the video waits at its edge', async ({ page }) => {
  // Every decoded frame has to be closed, so this holds the engine to half of real time.
  page.on('worker', (worker) =>
    worker.evaluate(`{
      const { close } = VideoFrame.prototype;
      VideoFrame.prototype.close = function () {
        for (const until = performance.now() + 66; performance.now() < until; );
        close.call(this);
      };
      null;
    }`),
  );
  await openVideo(page, await visit());
  await expect(page.getByRole('slider')).toBeVisible();

  const moments = await page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    const seen = [];
    while (video.currentTime < 2) {
      const percent = document.querySelector('[aria-label="Reading postures"]')?.ariaValueNow;
      const waits = document.querySelector('[aria-label="Waiting for captions"]') !== null;
      seen.push({
        played: video.currentTime / video.duration,
        read: Number(percent ?? 100) / 100,
        waits,
      });
      await new Promise(requestAnimationFrame);
    }
    return seen;
  });

  expect(moments.find(({ played }) => played > 0)!.read).toBeLessThan(0.3);
  expect(moments.some(({ played, waits }) => played > 0.1 && waits)).toBe(true);
  expect(moments.filter(({ played, read }) => played > read + 0.03)).toEqual([]);
});

test('a six-minute video is cut to three, with a notice', async ({ page }) => {
  await openVideo(page, sharedPath('formats/h264-six-minutes.mp4'));
  await expect(page.getByText('Only the first 3 minutes are used.')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', '180');
});

test('a video with no pet says so', async ({ page }) => {
  await openVideo(page, clipPath('none-empty-flat'));
  await analysed(page);
  await expect(page.getByText('No cat or dog was found in this video.')).toBeVisible();
  await expect(page.getByTestId('caption-mark')).toHaveCount(0);
});

test('files that cannot be opened each give their cause', async ({ page }) => {
  const whole = await readFile(clipPath('dog-spaniel-sit'));
  const causes: [string, Buffer, string][] = [
    ['empty.mp4', Buffer.alloc(0), 'The file is empty.'],
    ['half.mp4', whole.subarray(0, whole.length / 2), 'damaged or incomplete'],
    ['notes.txt', Buffer.from('Walk the dog. '.repeat(99)), 'not a video'],
    ['song.mp4', await readFile(sharedPath('formats/audio-only.mp4')), 'no picture'],
    ['old.3gp', await readFile(sharedPath('formats/h263.3gp')), "can't play"],
  ];

  await page.goto('/video');
  await expectAccessible(page);
  for (const [i, [name, buffer, cause]] of causes.entries()) {
    await pick(page, { name, buffer, mimeType: '' }, i > 0 ? 'Choose another video' : undefined);
    await expect(page.getByText(cause)).toBeVisible();
    await expect(page.getByRole('heading', { name: "This video can't be opened" })).toBeVisible();
  }
  await expectAccessible(page);

  await pick(page, { name: 'no extension', buffer: whole, mimeType: '' }, 'Choose another video');
  await expect(page.getByTestId('caption-bubble').first()).toBeVisible();
});
