import fc from 'fast-check';
import { exportSizeOf } from './export-size';
import { MAX_PICTURE_SIDE } from './types';

test.each([
  [1080, 1920, 720, 1280],
  [7680, 4320, 1280, 720],
  [161, 121, 960, 720],
  [1170, 2532, 592, 1280],
  [500, 500, 720, 720],
])('%i × %i is exported at %i × %i', (width, height, exportWidth, exportHeight) => {
  expect(exportSizeOf({ width, height })).toEqual({ width: exportWidth, height: exportHeight });
});

test('any picture comes out in whole macroblocks, within 720p', () => {
  const side = fc.integer({ min: 1, max: MAX_PICTURE_SIDE });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (picture) => {
      const { width, height } = exportSizeOf(picture);
      expect([width % 16, height % 16]).toEqual([0, 0]);
      expect(width * height).toBeGreaterThan(0);
      expect(width * height).toBeLessThanOrEqual(1280 * 720);
    }),
  );
});
