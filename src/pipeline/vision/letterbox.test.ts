import fc from 'fast-check';

import { dropAlpha, letterboxOf } from './letterbox';

test('any picture is centred, fills one side and keeps its shape', () => {
  const side = fc.integer({ min: 1, max: 8192 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const { x, y, w, h } = letterboxOf({ width, height });
      expect(Math.max(w, h)).toBe(640);
      expect(Math.abs(x + w / 2 - 320) + Math.abs(y + h / 2 - 320)).toBeLessThanOrEqual(0.5);
      expect(Math.abs(w * height - h * width)).toBeLessThanOrEqual(Math.max(width, height));
    }),
  );
});

test('dropping alpha keeps every other byte in order', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 48, maxLength: 48 }), (rgba) => {
      const rgb = new Uint8Array(36);
      dropAlpha(rgba, rgb);
      expect([...rgb]).toEqual([...rgba].filter((_, index) => index % 4 !== 3));
    }),
  );
});
