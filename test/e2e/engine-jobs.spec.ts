import { readFile, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { VideoError } from '@/media';
import { openEngine } from '../media/browser-engine';
import { difference, ffmpeg, inspect, pictureAt } from '../media/ffmpeg';
import { findMarker, HEAD, markerOverlay, NO_OVERLAY } from '../media/overlay';
import { clipPath, expect, requireShared, sharedPath, test } from './support';

const DOG = clipPath('dog-kelpie-down-sit-stand');
const scratch = (name: string) => test.info().outputPath(name);

const temporaryFiles = (page: Page) =>
  page.evaluate(async () => {
    const { list } = window.app.files;
    return (await Promise.all((await list('tmp')).map(list))).flat();
  });

requireShared();

test('a pet stored at each rotation is read the same, 15 times a second', async ({ page }) => {
  const engine = await openEngine(page);
  const turns = { 0: 'null', 90: 'transpose=clock', 180: 'hflip,vflip', 270: 'transpose=cclock' };
  const readings = [];
  for (const [degrees, filter] of Object.entries(turns)) {
    const [turned, tagged] = [scratch('turned.mp4'), scratch(`${degrees}.mp4`)];
    await ffmpeg`-i ${DOG} -vf ${filter} -preset ultrafast -crf 4 -an ${turned}`;
    await writeFile(tagged, withRotation(await readFile(turned), Number(degrees)));
    readings.push((await engine.analyse(tagged)).samples);
  }

  const [upright, ...others] = readings;
  expect(upright.map(({ t }) => t)).toEqual(
    Array.from({ length: 137 }, (_, index) => expect.closeTo((index * 1000) / 15)),
  );
  expect(upright.filter(({ posture }) => posture).length).toBeGreaterThan(upright.length / 2);
  for (const samples of others) {
    const agreeing = samples.filter(({ posture, pose }, index) => {
      const drift = Math.abs((pose?.bbox.x ?? 0) - (upright[index].pose?.bbox.x ?? 0));
      return posture === upright[index].posture && drift < 0.05;
    });
    expect(agreeing.length / upright.length).toBeGreaterThan(0.9);
  }
});

/** Sets the track's matrix to turn the picture anticlockwise. ffmpeg's option for it changed in 6. */
function withRotation(mp4: Buffer, degrees: number) {
  const [cos, sin] = [Math.cos, Math.sin].map((f) => Math.round(f((degrees * Math.PI) / 180)));
  const matrix = mp4.lastIndexOf('tkhd') + 44;
  [cos, -sin, 0, sin, cos].forEach((value, i) => mp4.writeInt32BE(value << 16, matrix + i * 4));
  return mp4;
}

test('analysis streams the first three minutes of a longer video', async ({ page }) => {
  test.slow();
  const long = scratch('long.mp4');
  await ffmpeg`-f lavfi -i color=gray:64x64:r=1:d=200 ${long}`;
  const { batches, samples } = await (await openEngine(page)).analyse(long);

  expect(samples).toHaveLength(2700);
  expect(batches[0].analysedMs).toBeLessThan(500);
  expect(batches.at(-1)?.analysedMs).toBe(180_000);
  expect(batches.every((batch) => batch.samples.every(({ t }) => t < batch.analysedMs))).toBe(true);
});

for (const [name, source] of Object.entries({
  'real footage': async () => DOG,
  'a mirrored video': async () => sharedPath('formats/h264-mirrored.mp4'),
  'a video on its side': async () => sharedPath('formats/h264-rotate-270.mp4'),
  'a see-through video': async () => {
    await ffmpeg`-f lavfi -i color=gray@0:64x64:d=2,format=yuva420p ${scratch('clear.webm')}`;
    return scratch('clear.webm');
  },
  'a tiny video of one long frame': async () => {
    await ffmpeg`-f lavfi -i color=gray:48x64:r=0.5:d=2 ${scratch('still.mp4')}`;
    return scratch('still.mp4');
  },
})) {
  test(`bubbles are above the head, unmirrored and on time over ${name}`, async ({ page }) => {
    const clip = scratch('clip.mp4');
    const overlay = await markerOverlay([200, 800], [1400, 2000]);
    await (await openEngine(page)).export(await source(), overlay, clip);

    for (const seconds of [0.15, 1.1, 1.35]) {
      expect(findMarker(await pictureAt(clip, seconds)), `at ${seconds} s`).toBeNull();
    }
    for (const seconds of [0.38, 0.78, 1.58, 1.9]) {
      const marker = findMarker(await pictureAt(clip, seconds));
      expect(marker, `at ${seconds} s`).not.toBeNull();
      const { left, right } = marker!;
      expect(left.x).toBeLessThan(right.x);
      expect(Math.abs((left.x + right.x) / 2 - HEAD.x)).toBeLessThan(0.15);
      expect(left.y).toBeLessThan(HEAD.y - HEAD.radiusY);
    }
  });
}

test('a thumbnail is the upright picture at that time', async ({ page }) => {
  const engine = await openEngine(page);
  const jpeg = scratch('thumbnail.jpg');
  for (const [source, atMs] of [
    [DOG, 4000],
    [sharedPath('formats/h264-rotate-90.mp4'), 1000],
  ] as const) {
    await engine.thumbnail(source, atMs, jpeg);
    const { video } = await inspect(jpeg);
    expect(Math.max(Number(video?.width), Number(video?.height))).toBe(480);
    const [shown, saved] = [await pictureAt(source, atMs / 1000), await pictureAt(jpeg, 0)];
    expect(difference(shown.rgb, saved.rgb)).toBeLessThan(5);
  }
});

test('cancelled jobs fall silent, leave no file, and spare the others', async ({ page }) => {
  await (await openEngine(page)).pick(DOG);
  const outcome = await page.evaluate(async (overlay) => {
    const { videoEngine, picked } = window.app;
    let reports = 0;
    const cancelOnReport = (controller = new AbortController()) => {
      const report = () => controller.abort(reports++);
      return { signal: controller.signal, onSamples: report, onProgress: report };
    };
    const jobs = await Promise.allSettled([
      videoEngine.analyse(picked(), cancelOnReport()),
      videoEngine.export(picked(), { overlay, ...cancelOnReport() }),
      videoEngine.export(picked(), { overlay, signal: AbortSignal.abort() }),
      videoEngine.export(picked(), { overlay }),
    ]);
    return {
      endings: jobs.map((job) => (job.status === 'rejected' ? (job.reason as Error).name : 'done')),
      reports,
    };
  }, NO_OVERLAY);

  expect(outcome).toEqual({
    endings: ['AbortError', 'AbortError', 'AbortError', 'done'],
    reports: 2,
  });
  expect(await temporaryFiles(page)).toHaveLength(1);
});

test('a full disk fails an export with that cause and leaves no file', async ({
  page,
  baseURL,
}) => {
  const engine = await openEngine(page);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 400_000 });

  await expect(engine.export(DOG, NO_OVERLAY, scratch('clip.mp4'))).rejects.toThrow('no-space');
  expect(await temporaryFiles(page)).toEqual([]);
});

test('an engine or a model that fails to download is tried afresh', async ({ page, context }) => {
  await (await openEngine(page)).pick(sharedPath('formats/h264-rotate-90.mp4'));
  const analyse = () =>
    page.evaluate(() =>
      window.app.videoEngine.analyse(window.app.picked(), { onSamples() {} }).then(
        () => 'done',
        ({ reason }: VideoError) => reason,
      ),
    );

  for (const file of ['engine.worker.js', 'posture.tflite']) {
    await context.route(`**/${file}`, (route) => route.abort());
    expect(await analyse(), `without ${file}`).toBe('interrupted');
    await context.unrouteAll();
  }
  expect(await analyse()).toBe('done');
});
