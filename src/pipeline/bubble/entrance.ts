import type { Personality } from '../types';

interface Entrance {
  popMs: number;
  /** The wobble that follows: its first swing in radians, one full swing's time, and its length. */
  swing: number;
  periodMs: number;
  lastsMs: number;
}

/** Every wobble dies away, so that a bubble over a still pet is still. */
const ENTRANCES: Record<Personality, Entrance> = {
  sassy: { popMs: 240, swing: -0.11, periodMs: 620, lastsMs: 900 },
  shy: { popMs: 340, swing: 0.035, periodMs: 120, lastsMs: 1400 },
  dramatic: { popMs: 160, swing: 0.1, periodMs: 200, lastsMs: 650 },
  lazy: { popMs: 350, swing: 0.06, periodMs: 1400, lastsMs: 1400 },
  curious: { popMs: 220, swing: 0.12, periodMs: 900, lastsMs: 900 },
  grumpy: { popMs: 150, swing: 0.05, periodMs: 140, lastsMs: 420 },
};

const OPENING_GROWTH = 0.3;

/** How far a bubble has grown out of the head, up to 1, and how it is turned, at an age in ms. */
export function entranceAt(
  personality: Personality,
  ageMs: number,
): { growth: number; rotation: number } {
  const { popMs, swing, periodMs, lastsMs } = ENTRANCES[personality];
  const popLeft = Math.max(1 - ageMs / popMs, 0);
  const wobbleLeft = Math.max(1 - ageMs / lastsMs, 0);
  return {
    growth: 1 - (1 - OPENING_GROWTH) * popLeft ** 3,
    rotation: wobbleLeft && swing * wobbleLeft ** 2 * Math.sin((2 * Math.PI * ageMs) / periodMs),
  };
}
