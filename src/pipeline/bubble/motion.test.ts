import fc from 'fast-check';

import { scene } from '@test/support/bubble-scene';

import { sliceTimeline } from '../captions/timeline';
import { PERSONALITIES, type Point, type Timeline } from '../types';
import { RIM, type Sprite } from './layers';
import { bubblesAt } from './motion';
import { exportStage, NO_INSETS, stageOf } from './stage';
import { toView } from './view-mapping';

const view = { width: 390, height: 844 };
const framing = { picture: view, view, fit: 'cover', mirrored: false } as const;
const controls = { top: 100, right: 0, bottom: 160, left: 0 };
const phone = stageOf(framing, controls);
const sizeOf = () => ({ width: 280, height: 130 });
const still = () => ({ x: 0.5, y: 0.6 });

const bubbleAt = (timeline: Timeline, t: number, stage = phone) =>
  bubblesAt(timeline, t, stage, sizeOf)[0];
const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
const share = fc.nat(100).map((n) => n / 100);
const spots = fc.record({ x: share, y: share });

/** The sprites on each frame of a 60 Hz screen, once the entrance is over. */
const framesOf = (timeline: Timeline) =>
  Array.from({ length: 260 }, (_, frame) => bubbleAt(timeline, 1500 + frame * 16.7).sprites);
const stepsOf = (path: Point[]) =>
  path.slice(1).map((point, index) => distance(point, path[index]));

function tipOf({ x, y, height, rotation }: Sprite) {
  return { x: x - (Math.sin(rotation) * height) / 2, y: y + (Math.cos(rotation) * height) / 2 };
}

test('sits above the head with its tail on the crown, mirrored or not', () => {
  const timeline = scene(() => ({ x: 0.4, y: 0.5 }));
  for (const [mirrored, x] of [
    [false, 156],
    [true, 234],
  ] as const) {
    const { front, tail } = bubbleAt(
      timeline,
      2000,
      stageOf({ ...framing, mirrored }, controls),
    ).sprites;
    expect(front).toMatchObject({ x: expect.closeTo(x), ...sizeOf(), rotation: 0 });
    expect(tipOf(tail)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(422 - 39) });
  }
});

test('stays whole and clear of the controls on any screen, wherever the head goes', () => {
  const side = fc.integer({ min: 320, max: 1400 });
  const screens = fc.record({ width: side, height: side });
  fc.assert(
    fc.property(
      screens,
      spots,
      spots,
      share,
      fc.integer({ min: 1500, max: 3000 }),
      fc.constantFrom(1, 2),
      (screen, from, to, radius, t, textScale) => {
        const stage = stageOf({ ...framing, view: screen }, controls, textScale);
        const timeline = scene((at) => ({ ...(at < 1500 ? from : to), radius }));
        const { x, y, width, height } = bubbleAt(timeline, t, stage).sprites.front;
        const spare = [x, screen.width - x]
          .map((room) => room - width / 2)
          .concat(
            [y - controls.top, screen.height - controls.bottom - y].map(
              (room) => room - height / 2,
            ),
          );
        expect(Math.min(...spare)).toBeGreaterThan(-0.01);
      },
    ),
  );
});

test('ends up off the face and pointing at it, wherever the head goes', () => {
  fc.assert(
    fc.property(spots, spots, (from, to) => {
      const { front, tail } = bubbleAt(
        scene((t) => (t < 1000 ? from : to)),
        4000,
      ).sprites;
      const head = toView(to, framing);
      const outside = (offset: number, length: number) =>
        Math.max(Math.abs(offset) - length / 2 + RIM, 0);
      expect(
        Math.hypot(outside(head.x - front.x, front.width), outside(head.y - front.y, front.height)),
      ).toBeGreaterThan(35);
      expect(distance(tail, head) - distance(tipOf(tail), head)).toBeGreaterThan(
        tail.height * 0.48,
      );
    }),
    { numRuns: 500 },
  );
});

test('comes to rest over a still pet whose points jitter', () => {
  const noise = (t: number) => 0.008 * Math.sin(t * 12.9898);
  const frames = framesOf(
    scene((t) => ({ x: 0.5 + noise(t), y: 0.6 + noise(2 * t) / 2, radius: 0.1 + noise(3 * t) })),
  );
  expect(frames).toEqual(frames.map(() => frames[0]));
});

test('glides evenly between samples after a walking pet', () => {
  const steps = stepsOf(
    framesOf(scene((t) => ({ x: 0.5, y: 0.35 + t / 15_000 }))).map(({ tail }) => tail),
  );
  expect(Math.min(...steps)).toBeGreaterThan(0.9 * Math.max(...steps));
});

test('moves aside once, and does not hop back, when the head hovers where room runs out', () => {
  const bodies = framesOf(scene((t) => ({ x: 0.5, y: 0.3 + 0.06 * Math.cos(t / 600) }))).map(
    ({ front }) => front,
  );
  const sides = bodies.map(({ y }) => (y < 0.3 * view.height ? 'above' : 'below'));
  expect(sides.filter((side, index) => side !== sides[index - 1]).length).toBeLessThanOrEqual(2);
  expect(sides.at(-1)).toBe('below');
  expect(Math.max(...stepsOf(bodies))).toBeLessThan(50);
});

test('fades out at its end, and under the next bubble', () => {
  const timeline = scene(still, { endT: 4000 });
  timeline.captions.push({ ...timeline.captions[0], t: 4000, endT: 5000 });
  const opacitiesAt = (t: number) =>
    bubblesAt(timeline, t, phone, sizeOf).map(({ opacity }) => opacity);
  expect([-1, 3999, 4050, 4200, 5100, 5200].map(opacitiesAt)).toEqual([
    [],
    [1],
    [0.75, 0.5],
    [1],
    [0.5],
    [],
  ]);
});

test.each(PERSONALITIES)(
  'a %s bubble pops in, but with reduced motion only fades',
  (personality) => {
    const timeline = scene(still, { personality });
    const atRest = bubbleAt(timeline, 1500).sprites;
    expect(bubbleAt(timeline, 50).sprites.front.width).toBeLessThan(0.9 * atRest.front.width);
    expect(bubblesAt(timeline, 50, phone, sizeOf, { reducedMotion: true })).toEqual([
      { index: 0, opacity: 0.5, sprites: atRest },
    ]);
  },
);

test('live, replayed and recorded from the middle, it is in the same place', () => {
  const whole = scene((t) => ({ x: 0.5 + 0.3 * Math.sin(t / 700), y: 0.6 - t / 9000 }));
  const soFar = { ...whole, heads: whole.heads.filter(({ t }) => t <= 3210) };
  const replayed = bubbleAt(whole, 3210);
  expect(bubbleAt(soFar, 3210)).toEqual(replayed);
  expect(
    distance(bubbleAt(sliceTimeline(whole, 3000, 5000), 210).sprites.tail, replayed.sprites.tail),
  ).toBeCloseTo(0);
});

test('an export shows what the player showed, enlarged', () => {
  const picture = { width: 1280, height: 720 };
  const player = stageOf(
    { picture, view: { width: 320, height: 500 }, fit: 'contain', mirrored: false },
    NO_INSETS,
  );
  const timeline = scene(() => ({ x: 0.2, y: 0.3 }));
  const seen = bubbleAt(timeline, 2000, player).sprites.front;
  expect(bubbleAt(timeline, 2000, exportStage(picture)).sprites.front).toMatchObject({
    x: expect.closeTo(4 * seen.x),
    y: expect.closeTo(4 * (seen.y - 160)),
    width: expect.closeTo(4 * seen.width),
  });
});

test('a caption with no head yet points at its anchor', () => {
  const { tail } = bubbleAt({ ...scene(still), heads: [] }, 2000).sprites;
  expect(distance(tipOf(tail), toView(still(), framing))).toBeCloseTo(0);
});
