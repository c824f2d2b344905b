import type { Personality } from '../types';

/** Each personality's lighting gel. `INK` is legible on all of them. */
export const GELS: Record<Personality, string> = {
  sassy: '#FF7AB8',
  shy: '#C4B5FF',
  dramatic: '#FFC53D',
  lazy: '#8FD3FF',
  curious: '#6FE3B4',
  grumpy: '#FF9466',
};

export const INK = '#26092E';
export const CREAM = '#FFF5E6';
