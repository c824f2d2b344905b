import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { toMatchImageSnapshot } from 'jest-image-snapshot';

import { drawBubble, scene } from '@test/support/bubble-scene';
import { loadSkia } from '@test/support/skia';

import { MAX_CAPTION_LENGTH } from '../captions/timeline';
import { PERSONALITIES, type Personality, type Point } from '../types';
import { bubblesAt } from './motion';
import { exportStage } from './stage';

expect.extend({ toMatchImageSnapshot });

const BASELINES = path.join(__dirname, '../../../test/pictures/bubbles');
const FRAME = { width: 320, height: 300 };
const loading = loadSkia();

const PICTURES: [name: string, Personality, text: string, head: Point][] = [
  ['sassy', 'sassy', 'Horizontal, and still above you.', { x: 0.5, y: 0.7 }],
  ['shy', 'shy', 'Oh… was this your seat? I can sit smaller.', { x: 0.5, y: 0.7 }],
  ['dramatic', 'dramatic', 'I RISE, like a phoenix covered in crumbs!', { x: 0.5, y: 0.7 }],
  ['lazy', 'lazy', 'Always stretch before a serious nap.', { x: 0.5, y: 0.7 }],
  ['curious', 'curious', 'When I sit, do I have a lap?', { x: 0.5, y: 0.7 }],
  [
    'long-german',
    'grumpy',
    'Sonnenstrahlverfolgungsamt. Heute leider geschlossen.',
    { x: 0.5, y: 0.7 },
  ],
  ['japanese', 'shy', 'ポチ🐕、ここに座っていてもいいですか…？', { x: 0.5, y: 0.7 }],
  ['long-name', 'dramatic', `I, ${'W'.repeat(30)}, have risen!`, { x: 0.5, y: 0.7 }],
  ['edge-top', 'curious', 'What is up here?', { x: 0.5, y: 0.05 }],
  ['edge-right', 'sassy', 'Exit, stage left.', { x: 0.95, y: 0.3 }],
  ['edge-bottom', 'lazy', 'Sinking nicely.', { x: 0.1, y: 0.98 }],
  ['edge-left', 'grumpy', 'I’m leaving.', { x: 0.05, y: 0.2 }],
];

// This comes first, before the other tests litter the heap.
test('painting frees the memory that it takes', async () => {
  const { paint } = await loading;
  const [warm, later] = [0, 1].map((round) => {
    for (const personality of PERSONALITIES) paint(`${round} ${'猫'.repeat(40)}`, personality);
    // A block this large fits only above everything that is in use.
    const block = CanvasKit.Malloc(Uint8Array, 30_000_000);
    const { byteOffset } = block;
    CanvasKit.Free(block);
    return byteOffset;
  });
  expect(later - warm).toBeLessThan(1_000_000);
});

test.each(PICTURES)('looks like %s.png', async (name, personality, text, head) => {
  const { skia, paint } = await loading;
  const pictures = paint(text, personality);
  const [placed] = bubblesAt(
    scene(() => head, { personality }),
    2000,
    exportStage(FRAME),
    () => pictures.size,
  );
  const surface = skia.Surface.Make(FRAME.width, FRAME.height)!;
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color('gray'));
  canvas.drawCircle(head.x * FRAME.width, head.y * FRAME.height, 32, skia.Paint());
  drawBubble(skia, canvas, placed, pictures);
  const png = Buffer.from(surface.makeImageSnapshot().encodeToBytes());

  const baseline = path.join(BASELINES, `${name}.png`);
  if (process.env.UPDATE_PICTURES) writeFileSync(baseline, png);
  // Left to itself, the matcher would write a missing baseline and pass.
  expect(existsSync(baseline)).toBe(true);
  expect(png).toMatchImageSnapshot({
    customSnapshotsDir: BASELINES,
    customSnapshotIdentifier: name,
    customDiffDir: 'test-results/bubbles',
    customDiffConfig: { threshold: 0.1 },
    failureThreshold: 10,
  });
});

test.each(PERSONALITIES)(
  'nothing of a %s bubble is cut off by the edge of its pictures',
  async (personality) => {
    const { skia, paint } = await loading;
    for (const text of [
      '',
      'Hi.',
      'One very long line, OK',
      'W'.repeat(30),
      '猫'.repeat(MAX_CAPTION_LENGTH),
    ]) {
      for (const [layer, png] of Object.entries(paint(text, personality).layers)) {
        const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(png))!;
        const [width, height, pixels] = [image.width(), image.height(), image.readPixels()!];
        const alphaAt = (x: number, y: number) => pixels[4 * (y * width + x) + 3];
        const edge = [
          ...Array.from({ length: width }, (_, x) => alphaAt(x, 0) + alphaAt(x, height - 1)),
          ...Array.from({ length: height }, (_, y) => alphaAt(0, y) + alphaAt(width - 1, y)),
        ];
        expect({ text, layer, alpha: Math.max(...edge) }).toEqual({ text, layer, alpha: 0 });
      }
    }
  },
);
