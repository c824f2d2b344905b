import type { Personality, Point } from '../types';
import { burst, cloud, roundedBox, slab, tremble } from './outlines';
import { CREAM, GELS, INK } from './palette';

/** An SVG path, filled or, given a `pen` width, stroked. It may have an ink `outline`. */
export interface Mark {
  path: string;
  color: string;
  pen?: number;
  outline?: number;
}

/** Lengths are in points, from the body's centre; `half` is its lower right corner. */
export interface BubbleStyle {
  fontSize: number;
  outline: number;
  tiltDegrees: number;
  body: (half: Point) => string;
  /** Points down from its root at the origin. The body hides about the first 24 points. */
  tail: string;
  /** Under the words, and cut to the body. */
  pattern?: (half: Point) => Mark[];
  ornaments?: (half: Point) => Mark[];
}

const LIGHT = `${CREAM}59`;

export const STYLES: Record<Personality, BubbleStyle> = {
  sassy: {
    fontSize: 21,
    outline: 3,
    tiltDegrees: -2.5,
    body: (half) => roundedBox(half, 38, 9),
    tail: 'M-14 14C-19 38 -9 56 13 59C1 50 1 34 14 14Z',
    pattern: ({ x, y }) => [
      { path: `M${7 - x} ${33 - y}a31 31 0 0 1 31 -26h14m9 0h1`, color: CREAM, pen: 3.5 },
    ],
    ornaments: ({ x, y }) => [
      sparkle(x - 1, 3 - y, 14),
      sparkle(x + 10, 24 - y, 6.5),
      sparkle(1 - x, y - 3, 9),
    ],
  },

  shy: {
    fontSize: 17,
    outline: 2,
    tiltDegrees: 0,
    body: tremble,
    tail: 'M-9 14C-10 30 -2 31 -4 39S-3 49 0 54C0 47 4 45 4 38S10 28 10 14Z',
    ornaments: ({ x, y }) => [
      ...blush(12 - x, y - 6),
      ...blush(x - 12, y - 6),
      {
        path: `M${-x - 3} ${13 - y}q3 -9 12 -14m-18 6q2 -6 8 -10
          M${x + 3} ${13 - y}q-3 -9 -12 -14m18 6q-2 -6 -8 -10`,
        color: GELS.shy,
        pen: 2,
        outline: 1.2,
      },
    ],
  },

  dramatic: {
    fontSize: 22,
    outline: 3,
    tiltDegrees: 0,
    body: burst,
    tail: 'M-17 14L-16 28Q-7 42 -2 64Q6 44 17 28V14Z',
    pattern: ({ x, y }) => [{ path: rays(x + y), color: LIGHT }],
  },

  lazy: {
    fontSize: 20,
    outline: 2.5,
    tiltDegrees: 2,
    body: cloud,
    tail: circle(2, 44, 6.5) + circle(-2, 60, 3.5),
    ornaments: ({ x, y }) => [snore(x - 17, 1 - y, 8), snore(x - 1, -y - 15, 12)],
  },

  curious: {
    fontSize: 20,
    outline: 3,
    tiltDegrees: 1.5,
    body: (half) => roundedBox(half, 16),
    tail: 'M-15 12L0 57L15 12Z',
    pattern: (half) => [{ path: graphPaper(half), color: LIGHT, pen: 1 }],
    ornaments: ({ x, y }) => [
      { path: `M${x + 6} ${10 - y}l8 10`, color: GELS.dramatic, pen: 4, outline: 2.5 },
      { path: circle(x - 3, -y - 1, 13), color: CREAM, outline: 3 },
      { path: `M${x - 7} ${-y - 4}c0 -6 8 -6 8 -1c0 3 -4 3 -4 6m0 5v0.1`, color: INK, pen: 2.8 },
    ],
  },

  grumpy: {
    fontSize: 21,
    outline: 4,
    tiltDegrees: 0,
    body: slab,
    tail: 'M-12 12L-8 54L17 16Z',
    ornaments: ({ x, y }) => [
      {
        path: `M${x - 4} ${1 - y}l-4 11h5l-2 10l11 -14h-5l3 -7Z`,
        color: GELS.dramatic,
        outline: 2,
      },
      {
        path: `M${x - 16} ${1 - y}a6 6 0 0 1 1 -12a9 9 0 0 1 17 -3a8 8 0 0 1 7 15Z`,
        color: '#A58FAD',
        outline: 2.5,
      },
    ],
  },
};

function circle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a1 1 0 0 1 ${2 * radius} 0a1 1 0 0 1 ${-2 * radius} 0Z`;
}

function sparkle(x: number, y: number, reach: number): Mark {
  const via = `Q${x} ${y}`;
  return {
    path: `M${x} ${y - reach}${via} ${x + reach} ${y}${via} ${x} ${y + reach}
      ${via} ${x - reach} ${y}${via} ${x} ${y - reach}Z`,
    color: CREAM,
    outline: 2,
  };
}

function blush(x: number, y: number): Mark[] {
  return [
    {
      path: `M${x - 11} ${y}a11 6.5 0 0 1 22 0a11 6.5 0 0 1 -22 0Z`,
      color: '#FFB3D4',
      outline: 1.5,
    },
    { path: `M${x - 5.5} ${y + 2}l2 -4m2.5 4l2 -4m2.5 4l2 -4`, color: '#D63384', pen: 1.6 },
  ];
}

function snore(x: number, y: number, side: number): Mark {
  const path = `M${x} ${y}h${side}l${-side} ${side}h${side}`;
  return { path, color: CREAM, pen: 3, outline: 2.2 };
}

function rays(length: number): string {
  const count = 14;
  const tip = (step: number) => {
    const angle = (step * 2 * Math.PI) / count;
    return `${Math.round(1.6 * length * Math.cos(angle))} ${Math.round(length * Math.sin(angle))}`;
  };
  return Array.from(
    { length: count },
    (_, ray) => `M0 0L${tip(ray - 0.25)}L${tip(ray + 0.25)}Z`,
  ).join('');
}

function graphPaper({ x, y }: Point): string {
  const square = 12;
  const steps = (reach: number) =>
    Array.from({ length: Math.ceil((2 * reach) / square) - 1 }, (_, n) => (n + 1) * square - reach);
  return [
    ...steps(x).map((at) => `M${at} ${-y}V${y}`),
    ...steps(y).map((at) => `M${-x} ${at}H${x}`),
  ].join('');
}
