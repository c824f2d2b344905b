import type { Box } from '../types';

export function boxFromCorners(corners: ArrayLike<number>, first: number): Box {
  const x = corners[first];
  const y = corners[first + 1];
  return { x, y, w: Math.max(corners[first + 2] - x, 0), h: Math.max(corners[first + 3] - y, 0) };
}

export function areaOf(box: Box): number {
  return box.w * box.h;
}

export function intersect(a: Box, b: Box): Box {
  const right = Math.min(a.x + a.w, b.x + b.w);
  const bottom = Math.min(a.y + a.h, b.y + b.h);
  return boxFromCorners([Math.max(a.x, b.x), Math.max(a.y, b.y), right, bottom], 0);
}

/** Intersection over union. */
export function overlapOf(a: Box, b: Box): number {
  const shared = areaOf(intersect(a, b));
  return shared && shared / (areaOf(a) + areaOf(b) - shared);
}
