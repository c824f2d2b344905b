import { createOneEuro } from './one-euro';

function smoothed(placeAt: (sample: number) => number) {
  const smooth = createOneEuro({ minCutoffHz: 0.4, beta: 8 });
  return Array.from(
    { length: 60 },
    (_, i) => smooth(Float32Array.of(placeAt(i)), i * 67, 300)[0],
  ).slice(30);
}

test('a still point that flickers by 4 px moves under 1 px', () => {
  const places = smoothed((sample) => (sample % 2) * 4);
  expect(Math.max(...places) - Math.min(...places)).toBeLessThan(1);
});

test('a point moving a body length a second lags under half a sample', () => {
  expect(59 * 20 - smoothed((sample) => sample * 20).at(-1)!).toBeLessThan(10);
});
