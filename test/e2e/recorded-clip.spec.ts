import { writeFile } from 'node:fs/promises';

import { expectSaved, storedFiles } from '../clips/browser';
import { framesOf } from '../clips/footage';
import { inspect } from '../media/ffmpeg';
import { becomePremium } from './become-premium';
import { expect, test } from './support';
import { seedApp } from './support/app-state';
import { getButton } from './support/controls';

const LOOP_MS = 5000;

/** A white bar grows along the bottom of the footage, so screen and file can be read on one clock. */
const CLOCK = `pad=480:640:0:144[picture];color=white:480x16:30[bar];
  [picture][bar]overlay=x=W*(1000*t/${LOOP_MS}-1):y=H-h:shortest=1`;

test.use({
  camera: {
    edit: [{ clip: 'dog-spaniel-sit', from: 3, to: 4, seconds: LOOP_MS / 1000, filter: CLOCK }],
  },
  cameraSize: { width: 480, height: 640 },
});

/** On a clock that starts again with each loop. Negative if it is earlier. */
const howMuchLater = (ms: number, thanMs: number) =>
  ((ms - thanMs + 1.5 * LOOP_MS) % LOOP_MS) - LOOP_MS / 2;

/** The place of the picture in which the last bubble pops up. */
function lastEntrance(pictures: { bubble?: unknown }[]) {
  const place = pictures.findLastIndex(({ bubble }, i) => bubble && !pictures[i - 1]?.bubble);
  expect(place).toBeGreaterThan(0);
  return place;
}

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
  await becomePremium(page);
  await page.goto('/live');
  await expect(page.getByTestId('caption-bubble').first()).toBeVisible();
  await expect(page.getByTestId('caption-bubble')).toHaveCount(0);

  await getButton(page, 'Record').click();
  const onScreen = await getButton(page, 'Stop recording').evaluate(async (stop: HTMLElement) => {
    const video = document.querySelector('video')!;
    const canvas = new OffscreenCanvas(480, 1).getContext('2d', { willReadFrequently: true })!;
    const pictures: { bottomRow: number; bubble: boolean }[] = [];
    for (const until = performance.now() + 10_000; performance.now() < until;) {
      await new Promise(requestAnimationFrame);
      canvas.drawImage(video, 0, video.videoHeight - 4, video.videoWidth, 1, 0, 0, 480, 1);
      const greens = canvas.getImageData(0, 0, 480, 1).data.filter((_, i) => i % 4 === 1);
      const bottomRow = greens.filter((level) => level > 127).length / 480;
      // The dog holds still, so once the opening bubble has gone, another has to be asked for.
      if (pictures.length > 20 && pictures.slice(-10).every(({ bubble }) => !bubble)) {
        const buttons = [...document.querySelectorAll('button')];
        buttons.find(({ textContent }) => textContent.includes('another line'))?.click();
      }
      pictures.push({
        bottomRow,
        bubble: !!document.querySelector('[data-testid=caption-bubble]'),
      });
    }
    stop.click();
    return pictures;
  });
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

  const seen = lastEntrance(onScreen);
  const frames = await framesOf(clip);
  const burned = frames[lastEntrance(frames)];
  // A busy recorder drops pictures, and the one before is then repeated.
  const filmed = frames.find(
    ({ seconds, bottomRow }) => bottomRow === burned.bottomRow && burned.seconds - seconds < 2,
  )!;
  const burnedMs = burned.bottomRow * LOOP_MS + 1000 * (burned.seconds - filmed.seconds);
  expect(howMuchLater(burnedMs, onScreen[seen].bottomRow * LOOP_MS)).toBeLessThan(100);
  expect(howMuchLater(burnedMs, onScreen[seen - 1].bottomRow * LOOP_MS)).toBeGreaterThan(-100);
});
