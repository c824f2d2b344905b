import fc from 'fast-check';

import { bubblesAt } from '@/pipeline/bubble/motion';
import { exportStage } from '@/pipeline/bubble/stage';
import { scene } from '@test/support/bubble-scene';

import { coverOf } from './cover';

const size = { width: 180, height: 90 };
const bubbles = [{ size, layers: { back: '', tail: '', front: '' } }];
const share = fc.integer({ min: 5, max: 95 }).map((percent) => percent / 100);

test.each([
  [1280, 720],
  [720, 1280],
  [720, 720],
])('the tile of a %i by %i clip shows its whole bubble, wherever the pet is', (width, height) => {
  const video = { width, height, durationMs: 5000, hasAudio: false };
  fc.assert(
    fc.property(share, share, (x, y) => {
      const timeline = scene(() => ({ x, y }));
      const { atMs, cover } = coverOf({ timeline, bubbles }, video);
      const { front } = bubblesAt(timeline, atMs, exportStage(video), () => size)[0].sprites;
      const offCentre = {
        x: Math.abs(front.x - cover!.x * (width - 720) - 360),
        y: Math.abs(front.y - cover!.y * (height - 720) - 360),
      };
      expect(offCentre.x + front.width / 2).toBeLessThan(361);
      expect(offCentre.y + front.height / 2).toBeLessThan(361);
    }),
  );
});

test('a clip with no caption is shown by its middle', () => {
  const video = { width: 720, height: 720, durationMs: 5000, hasAudio: false };
  expect(coverOf({ timeline: { captions: [], heads: [] }, bubbles: [] }, video)).toEqual({
    atMs: 2500,
  });
});
