import { gels, palettes, stage } from './tokens';

function luminance(hex: string) {
  const [r, g, b] = [...Buffer.from(hex.slice(1), 'hex')].map((byte) => {
    const level = byte / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const pairs = [
  ...Object.values(palettes).flatMap(({ text, muted, accent, danger, ground, surface }) =>
    [text, muted, accent, danger].flatMap((ink) => [ground, surface].map((paper) => [ink, paper])),
  ),
  ...[...Object.values(gels), stage.cream].map((paper) => [stage.ink, paper]),
  [stage.bulb, stage.velvet],
  ['#FFFFFF', stage.onAir],
];

test.each(pairs)('%s on %s meets WCAG AA', (ink, paper) => {
  const [darker, lighter] = [ink, paper].map(luminance).sort((a, b) => a - b);
  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
});
