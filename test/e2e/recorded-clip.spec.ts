import { writeFile } from 'node:fs/promises';

import { expectSaved, storedFiles } from '../clips/browser';
import { framesOf } from '../clips/footage';
import { bubble, readRecordedTimeline, readTimerSeconds, waitForTimer } from '../live/drive';
import { observe, observed } from '../live/observe';
import { inspect } from '../media/ffmpeg';
import { becomePremium } from './become-premium';
import { expect, test } from './support';
import { seedApp } from './support/app-state';
import { getButton } from './support/controls';

/**
 * `framesOf` finds a bubble only once it is opaque, which takes 100 ms. On any machine an exported
 * frame lasts at most 75 ms, and `framesOf` rounds its time by at most 17 ms.
 */
const MAX_DETECTION_DELAY_MS = 100 + 75 + 17;

test.use({
  camera: {
    edit: [{ clip: 'dog-spaniel-sit', from: 3, to: 4, seconds: 5, filter: 'pad=480:640:0:144' }],
  },
  cameraSize: { width: 480, height: 640 },
});

// The `live-recording` benchmark measures the timeline's drift from the screen.
test('acceptance 8: ten recorded seconds have the bubbles that were seen, and are shared', async ({
  page,
}) => {
  // Chromium on Linux has no share sheet.
  const shared: unknown[] = [];
  await page.exposeFunction('onShare', (file: unknown) => shared.push(file));
  await page.addInitScript(`
    navigator.canShare = ({ files }) => files.length === 1;
    navigator.share = ({ files: [{ name, type, size }] }) =>
      onShare({ name, type, size, pressed: navigator.userActivation.isActive });`);
  await seedApp(page);
  await observe(page);
  await becomePremium(page);
  await page.goto('/live');
  await expect(bubble(page)).toBeVisible();
  await expect(bubble(page)).toBeHidden();

  await getButton(page, 'Record').click();
  await expect(bubble(page)).toBeVisible();
  await expect(bubble(page)).toBeHidden();
  await page.getByRole('button', { name: /another line/ }).click();
  await expect(bubble(page)).toBeVisible();
  const elapsedSeconds = await readTimerSeconds(page);
  await waitForTimer(page, Math.max(10, elapsedSeconds + 2));
  const seenTexts = (await observed(page)).bubbles.map(({ text }) => text);
  await getButton(page, 'Stop recording').click();
  await expectSaved(page);

  await getButton(page, 'Share').click();
  await expect.poll(() => shared).toHaveLength(1);
  await getButton(page, 'Clips').click();
  await expect(page.getByRole('button', { name: /^Biscuit, .*0:1\d/ })).toBeVisible();

  const [path, contents] = Object.entries(await storedFiles(page)).find(([name]) =>
    name.endsWith('.mp4'),
  )!;
  expect(shared).toEqual([
    { name: path.replace('clips/', ''), type: 'video/mp4', size: contents.length, pressed: true },
  ]);
  const clip = test.info().outputPath('clip.mp4');
  await writeFile(clip, contents);
  expect(await inspect(clip)).toMatchObject({
    video: { codec_name: 'h264' },
    audio: { codec_name: 'aac' },
  });

  const timeline = await readRecordedTimeline(page);
  const captions = timeline.captions.filter(({ endT }) => endT > 0);
  expect(captions.map(({ text }) => text)).toEqual(seenTexts.slice(1));
  const frames = await framesOf(clip);
  const entranceFrames = frames.filter((frame, i) => frame.bubble && !frames[i - 1]?.bubble);
  expect(entranceFrames).toHaveLength(2);
  for (const [index, { seconds }] of entranceFrames.entries()) {
    const delayMs = seconds * 1000 - captions[index].t;
    expect(delayMs).toBeGreaterThan(0);
    expect(delayMs).toBeLessThan(MAX_DETECTION_DELAY_MS);
  }
});
