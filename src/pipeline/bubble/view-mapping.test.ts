import fc from 'fast-check';

import { boxToView, toView } from './view-mapping';

const side = fc.integer({ min: 100, max: 4000 });
const size = fc.record({ width: side, height: side });
const framings = fc.record({
  picture: size,
  view: size,
  fit: fc.constantFrom('cover', 'contain'),
  mirrored: fc.boolean(),
});
const share = fc.nat(1000).map((n) => n / 1000);
const points = fc.record({ x: share, y: share });

test.each([
  ['cover', false, { x: -200, y: 200 }],
  ['cover', true, { x: 600, y: 200 }],
  ['contain', false, { x: 100, y: 350 }],
  ['contain', true, { x: 300, y: 350 }],
] as const)(
  'an off-centre point of a wide picture in a tall view: %s, mirrored %s',
  (fit, mirrored, expected) => {
    const [picture, view] = [
      { width: 200, height: 100 },
      { width: 400, height: 800 },
    ];
    expect(toView({ x: 0.25, y: 0.25 }, { picture, view, fit, mirrored })).toEqual(expected);
  },
);

test('mirroring reflects a point about the middle of the view', () => {
  fc.assert(
    fc.property(framings, points, (framing, point) => {
      const [plain, flipped] = [false, true].map((mirrored) =>
        toView(point, { ...framing, mirrored }),
      );
      expect(flipped).toEqual({ x: expect.closeTo(framing.view.width - plain.x), y: plain.y });
    }),
  );
});

test('a square stays square, round its own centre', () => {
  fc.assert(
    fc.property(framings, points, (framing, centre) => {
      const [w, h] = [50 / framing.picture.width, 50 / framing.picture.height];
      const box = boxToView({ x: centre.x - w / 2, y: centre.y - h / 2, w, h }, framing);
      expect(box.w).toBeCloseTo(box.h);
      expect(toView(centre, framing)).toEqual({
        x: expect.closeTo(box.x + box.w / 2),
        y: expect.closeTo(box.y + box.h / 2),
      });
    }),
  );
});

test('`cover` leaves no bar and `contain` cuts nothing off', () => {
  fc.assert(
    fc.property(framings, (framing) => {
      const { x, y } = boxToView({ x: 0, y: 0, w: 1, h: 1 }, framing);
      expect(framing.fit === 'cover' ? Math.max(x, y) : Math.min(x, y)).toBeCloseTo(0);
    }),
  );
});
