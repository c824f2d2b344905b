import fc from 'fast-check';
import { pace } from './pace';

async function paced(timestamps: number[], endS: number, stopAfter = Infinity) {
  const given: { timestamp: number; close: jest.Mock }[] = [];
  async function* decode() {
    for (const timestamp of timestamps) {
      given.push({ timestamp, close: jest.fn() });
      yield given[given.length - 1];
    }
  }
  const frames = [];
  for await (const { picture, atS, durationS } of pace(decode(), endS)) {
    expect(picture.close).not.toHaveBeenCalled();
    if (frames.push({ from: picture.timestamp, atS, durationS }) >= stopAfter) break;
  }
  given.forEach(({ close }) => expect(close).toHaveBeenCalledTimes(1));
  return frames;
}

const secondAt = (rate: number) => Array.from({ length: rate }, (_, index) => index / rate);

test.each([15, 24, 30, 60])('%i frames a second keep their own times', async (rate) => {
  const frames = await paced(secondAt(rate), 1);
  expect(frames.map(({ atS }) => atS)).toEqual(secondAt(rate));
  expect(frames.map(({ from }) => from)).toEqual(secondAt(rate));
});

test.each([120, 240])('%i frames a second are thinned to 60', async (rate) => {
  expect(await paced(secondAt(rate), 1)).toHaveLength(60);
});

test('any timing becomes gapless frames of under 100 ms, from the start to the end', async () => {
  const times = fc.array(fc.integer({ min: -40, max: 2999 }), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(times, async (ms) => {
      let reachedS = 0;
      const timestamps = ms.sort((a, b) => a - b).map((t) => t / 1000);
      for (const { atS, durationS } of await paced(timestamps, 3)) {
        expect(atS).toBeCloseTo(reachedS, 9);
        expect(durationS).toBeGreaterThan(0);
        expect(durationS).toBeLessThan(0.1);
        reachedS = atS + durationS;
      }
      expect(reachedS).toBeCloseTo(3, 9);
    }),
    { numRuns: 40 },
  );
});

test('stopping early still closes every picture', async () => {
  expect(await paced(secondAt(30), 1, 3)).toHaveLength(3);
});
