import { existsSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { exportSizeOf } from '@/media/export-size';
import { MAX_VIDEO_MS } from '@/media/types';
import { openEngine } from '../media/browser-engine';
import { colourAt, difference, ffmpeg, inspect, pictureAt, type Picture } from '../media/ffmpeg';
import { NO_OVERLAY } from '../media/overlay';
import { compareSound } from '../media/sound-lag';
import { clipPath, expect, requireShared, sharedPath, test } from './support';

interface Format {
  file: string;
  traits: string[];
  displayWidth: number;
  displayHeight: number;
  durationMs: number;
  hasAudio: boolean;
}

const formatPath = (file: string) => sharedPath('formats', file);
const scratch = (name: string) => test.info().outputPath(name);
const DOG = clipPath('dog-kelpie-down-sit-stand');
const LIST = formatPath('files.jsonl');
const formats = (existsSync(LIST) ? readFileSync(LIST, 'utf8').trim().split('\n') : []).map(
  (line) => JSON.parse(line) as Format,
);

const REFUSALS: Record<string, object> = {
  'audio-only.mp4': { reason: 'no-picture' },
  'h263.3gp': { reason: 'unsupported-codec', detail: 'H.263' },
};

/** What any MP4 has. The time is that of the export. */
const HARMLESS_TAGS =
  /^(\w+_brands?|minor_version|creation_time|language|handler_name|vendor_id|encoder)$/;

const near = (value: number, slack: number) => expect.closeTo(value, -Math.log10(2 * slack));

requireShared();

for (const { file, traits, displayWidth, displayHeight, durationMs, hasAudio } of formats) {
  test(`${file} opens and exports, or says why not`, async ({ page }) => {
    test.slow(durationMs > MAX_VIDEO_MS);
    const engine = await openEngine(page);
    const source = formatPath(file);
    const probed = await engine.probe(source);

    const { supported: hasHevc } = await page.evaluate(() =>
      VideoDecoder.isConfigSupported({ codec: 'hvc1.2.4.L123.B0' }),
    );
    const refusal =
      traits.includes('hevc') && !hasHevc
        ? { reason: 'unsupported-codec', detail: 'HEVC' }
        : REFUSALS[file];
    if (refusal) return expect(probed).toEqual(refusal);

    const picture = { width: displayWidth, height: displayHeight };
    expect.soft(probed).toEqual({ ...picture, durationMs: near(durationMs, 50), hasAudio });

    const clip = scratch('clip.mp4');
    await engine.export(source, NO_OVERLAY, clip);
    const exported = await inspect(clip);
    const usedMs = Math.min(durationMs, MAX_VIDEO_MS);
    expect.soft(exported.durationMs).toEqual(near(usedMs, 100));
    expect(exported.streams.map((stream) => stream.codec_name)).toEqual(
      hasAudio ? ['h264', 'aac'] : ['h264'],
    );
    expect.soft(exported.video).toMatchObject({
      ...exportSizeOf(picture),
      pix_fmt: 'yuv420p',
      color_range: 'tv',
      color_transfer: expect.not.stringMatching(/smpte2084|arib-std-b67/),
    });
    expect(exported.video, 'no rotation or mirroring').not.toHaveProperty('side_data_list');

    const tags = [exported.format, ...exported.streams].flatMap(({ tags }) =>
      Object.entries(tags ?? {}),
    );
    expect.soft(tags.filter(([name]) => !HARMLESS_TAGS.test(name))).toEqual([]);

    // ffmpeg does not map HDR tones here, so it is no judge of those files' colours.
    if (!traits.some((trait) => trait.startsWith('hdr'))) {
      const atS = Math.min(usedMs / 2000, 2);
      const [before, after] = await Promise.all([source, clip].map((f) => pictureAt(f, atS)));
      expect.soft(difference(before.rgb, after.rgb)).toBeLessThan(12);
    }

    if (hasAudio) {
      const { lagMs, likeness, silent } = await compareSound(source, clip);
      expect(Math.abs(lagMs)).toBeLessThan(25);
      expect(silent || likeness > 0.8).toBe(true);
    }
  });
}

test('an empty, a foreign and a truncated file are each refused for what they are', async ({
  page,
}) => {
  const engine = await openEngine(page);
  async function copyOfDog(name: string, options: string[]) {
    await ffmpeg`-i ${DOG} -c copy ${options} ${scratch(name)}`;
    return readFile(scratch(name));
  }
  const cut = (bytes: Buffer, share: number) => bytes.subarray(0, bytes.length * share);
  const indexFirst = await copyOfDog('first.mp4', ['-movflags', 'faststart']);
  const cases: [string, string | Buffer, string][] = [
    ['empty', '', 'empty'],
    ['one byte', 'x', 'not-a-video'],
    ['text', 'A shopping list\n'.repeat(1000), 'not-a-video'],
    ['photo', await ffmpeg`-i ${DOG} -frames:v 1 -f mjpeg -`, 'not-a-video'],
    ['header alone', indexFirst.subarray(0, 40), 'damaged'],
    ['cut in its index', indexFirst.subarray(0, 900), 'damaged'],
    ['cut after its index', cut(indexFirst, 0.5), 'damaged'],
    ['cut near its end', cut(indexFirst, 0.97), 'damaged'],
    ['cut before its index', cut(await copyOfDog('last.mp4', []), 0.5), 'damaged'],
    ['cut Matroska', cut(await copyOfDog('dog.mkv', []), 0.5), 'damaged'],
  ];
  for (const [name, bytes, reason] of cases) {
    await writeFile(scratch(`${name}.mp4`), bytes);
    expect.soft(await engine.probe(scratch(`${name}.mp4`)), name).toEqual({ reason });
  }
});

test('a video that is broken in the middle fails as damaged', async ({ page }) => {
  const bytes = await readFile(DOG);
  const middle = Math.floor(bytes.length / 2);
  await writeFile(scratch('broken.mp4'), bytes.fill(0xff, middle, middle + 20_000));
  const engine = await openEngine(page);
  await expect(
    engine.export(scratch('broken.mp4'), NO_OVERLAY, scratch('clip.mp4')),
  ).rejects.toThrow('damaged');
});

test('8K exports, and a larger picture is refused', async ({ page }) => {
  const engine = await openEngine(page);
  for (const size of ['8192x4320', '8208x64']) {
    await ffmpeg`-f lavfi -i ${`color=red:${size}`} -frames:v 2 -preset ultrafast ${scratch(`${size}.mp4`)}`;
  }
  expect(await engine.probe(scratch('8208x64.mp4'))).toEqual({
    reason: 'too-large',
    detail: '8208 × 64',
  });
  await engine.export(scratch('8192x4320.mp4'), NO_OVERLAY, scratch('clip.mp4'));
  expect(
    difference(colourAt(await pictureAt(scratch('clip.mp4'), 0), 0.5, 0.5), [255, 0, 0]),
  ).toBeLessThan(15);
});

test("an HDR phone video's colours do not come out pale", async ({ page }) => {
  // The same 10-bit HLG pixels, in a codec that every Chromium decodes.
  const source = scratch('hlg.mp4');
  await ffmpeg`-i ${formatPath('android-hevc-hlg.mp4')} -frames:v 2 -an -vf scale=640:360
    -c:v libvpx-vp9 -pix_fmt yuv420p10le -color_primaries bt2020 -colorspace bt2020nc
    -color_trc arib-std-b67 ${source}`;
  await (await openEngine(page)).export(source, NO_OVERLAY, scratch('clip.mp4'));
  const [unmapped, chart] = [await pictureAt(source, 0), await pictureAt(scratch('clip.mp4'), 0)];

  const patch = (picture: Picture, column: number, row: number) =>
    colourAt(picture, 0.155 + column * 0.128, 0.13 + row * 0.225);
  const saturation = (rgb: number[]) => 1 - Math.min(...rgb) / Math.max(...rgb);
  // The chart's third row starts blue, green, red, and its fourth runs from white to black.
  for (const column of [0, 1, 2]) {
    const colour = patch(chart, column, 2);
    expect(colour.indexOf(Math.max(...colour))).toBe(2 - column);
    expect(saturation(colour)).toBeGreaterThan(saturation(patch(unmapped, column, 2)) + 0.05);
  }
  const greys = [0, 1, 2, 3, 4, 5].map((column) => patch(chart, column, 3)[1]);
  expect(greys).toEqual([...new Set(greys)].sort((a, b) => b - a));
  expect(greys[0] - greys[5]).toBeGreaterThan(180);
});

test('the AAC track is exported when a spatial track comes first', async ({ page }) => {
  const stereo = formatPath('h264-60fps-short-audio-gps.mp4');
  const source = scratch('spatial.mov');
  await ffmpeg`-i ${stereo} -f lavfi -i sine=d=1 -map 0:v -map 1:a -map 0:a -c copy -c:a:0 alac
    -disposition:a:0 default -disposition:a:1 0 -metadata:s:a:1 title=MyPhone ${source}`;
  await writeFile(source, (await readFile(source, 'latin1')).replaceAll('alac', 'apac'), 'latin1');

  const clip = scratch('clip.mp4');
  await (await openEngine(page)).export(source, NO_OVERLAY, clip);
  expect((await inspect(clip)).streams.map((stream) => stream.codec_name)).toEqual(['h264', 'aac']);
  expect((await compareSound(stereo, clip)).likeness).toBeGreaterThan(0.9);
  expect((await readFile(clip)).includes('MyPhone')).toBe(false);
});

for (const file of ['iphone-dolby-vision-gps.mov', 'iphone-dolby-vision-trimmed.mov']) {
  test(`the sound of ${file} is copied in step, and its tags are not`, async ({ page }) => {
    const source = scratch('h264.mov');
    await ffmpeg`-i ${formatPath(file)} -vf scale=90:160,format=yuv420p -c:a copy
      -movflags use_metadata_tags -metadata location=+48.8584+002.2945/ ${source}`;
    const clip = scratch('clip.mp4');
    await (await openEngine(page)).export(source, NO_OVERLAY, clip);

    expect(await compareSound(source, clip)).toMatchObject({ lagMs: 0, likeness: near(1, 0.05) });
    const telling = /\+48\.8584|iPhone|com\.apple/;
    expect(telling.test(await readFile(source, 'latin1'))).toBe(true);
    expect(telling.test(await readFile(clip, 'latin1'))).toBe(false);
  });
}

test('a mono microphone is encoded at a rate that cannot hang the encoder', async ({ page }) => {
  const [source, clip] = [scratch('mono.mov'), scratch('clip.mp4')];
  await ffmpeg`-f lavfi -i color=gray:64x64:d=1 -f lavfi -i anoisesrc=d=1:r=48000:c=pink:seed=1
    -c:a pcm_s16le ${source}`;
  await (await openEngine(page)).export(source, NO_OVERLAY, clip);

  const { audio } = await inspect(clip);
  expect(Number(audio?.bit_rate) / Number(audio?.channels)).toBeLessThan(80_000);
  expect((await compareSound(source, clip)).likeness).toBeGreaterThan(0.9);
});
