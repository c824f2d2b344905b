import fc from 'fast-check';

import { createWindow } from './window';

/** An observation whose one value is its own time, so a row shows the time that it stands for. */
const clockAt = (t: number) => ({ t, values: Float32Array.of(t) });

test('a part-filled window repeats its first observation', () => {
  const slide = createWindow();
  slide(clockAt(1000));
  expect([...slide(clockAt(1067)).rows].map(Math.round)).toEqual([
    1000, 1000, 1000, 1000, 1000, 1000, 1000, 1067,
  ]);
});

test('rows are a sample apart at any frame rate, and none is older than half a second', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 700 }), { minLength: 1 }), (gaps) => {
      const slide = createWindow();
      const times = gaps.map((_, index) => gaps.slice(0, index + 1).reduce((a, b) => a + b));
      const { rows } = times.map((t) => slide(clockAt(t))).at(-1)!;
      const now = times.at(-1)!;
      const oldest = times.find((t) => now - t <= 500)!;
      rows.forEach((t, row) =>
        expect(t).toBeCloseTo(Math.max(oldest, now - ((7 - row) * 1000) / 15), 1),
      );
    }),
  );
});
