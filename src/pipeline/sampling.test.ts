import fc from 'fast-check';

import { createSampleGate } from './sampling';

const frameTimes = (perSecond: number, seconds: number) =>
  Array.from({ length: perSecond * seconds }, (_, index) => (index * 1000) / perSecond);

test('passes 15 frames a second of a faster camera, and all of a slower one', () => {
  const wobbles = fc.infiniteStream(fc.integer({ min: -2, max: 2 }));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 240 }), wobbles, (perSecond, wobble) => {
      const times = frameTimes(perSecond, 10).map((t) => t + (wobble.next().value as number));
      const passed = times.filter(createSampleGate()).length;
      expect(Math.abs(passed - Math.min(perSecond, 15) * 10)).toBeLessThanOrEqual(1);
    }),
  );
});

test('does not catch up in a burst after a stall', () => {
  const times = [0, ...frameTimes(60, 1).map((t) => t + 5000)];
  expect(times.filter(createSampleGate())).toHaveLength(16);
});

test('keeps its rate when 150 ms of frames are dropped', () => {
  const times = frameTimes(30, 2).filter((t) => t < 500 || t > 650);
  expect(times.filter(createSampleGate())).toHaveLength(30);
});
