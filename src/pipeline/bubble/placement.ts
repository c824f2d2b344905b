import type { Box, Point, Size } from '../types';
import { RIM, TAIL_ROOT_DEPTH, TAIL_SIZE } from './layers';
import { clamp } from './spring';
import type { Stage } from './stage';

/** The head, in view units. */
export interface Face extends Point {
  radius: number;
}

/** A bubble of `size` points, drawn `scale` times as large, that has to stay inside `clear`. */
export interface Fitting {
  size: Size;
  scale: number;
  clear: Box;
}

/** From the body's edge to the face, in points: what shows of the tail. */
const GAP = TAIL_SIZE.height - TAIL_ROOT_DEPTH;
/** With less of the gap left than this, the tail is on the face. */
const MIN_GAP = 20;
/** A bubble moves only if that wins it this many points, or it would hop between two bad places. */
const WORTH_MOVING = 16;
/** Points of gap that a bubble gives up rather than go one radian round the head. */
const COST_OF_TURNING = 9;
const TURNS = Array.from({ length: 24 }, (_, step) => ((step - 11) * Math.PI) / 12);
/** A bubble that cannot get off the face tries these smaller sizes. */
const SHRINK_STEPS = [1, 0.88, 0.76];

/** The bubble's centre at `bearing`, in radians clockwise from straight above the head. */
export function centreAt(face: Face, bearing: number, { size, scale, clear }: Fitting): Point {
  const across = Math.sin(bearing);
  const down = -Math.cos(bearing);
  const reach = face.radius + (GAP + TAIL_ROOT_DEPTH) * scale;
  const spine = spineOf(size, scale);
  const x = face.x + across * reach + clamp(2 * across, -1, 1) * spine.x;
  const y = face.y + down * reach + clamp(2 * down, -1, 1) * spine.y;
  const halfWidth = (size.width * scale) / 2;
  const halfHeight = (size.height * scale) / 2;
  return {
    x: clamp(x, clear.x + halfWidth, clear.x + clear.w - halfWidth),
    y: clamp(y, clear.y + halfHeight, clear.y + clear.h - halfHeight),
  };
}

/** How far from the bubble's centre the tail's root may lie. */
export function spineOf(size: Size, scale: number): Point {
  const inset = RIM + TAIL_ROOT_DEPTH;
  return { x: (size.width / 2 - inset) * scale, y: (size.height / 2 - inset) * scale };
}

/** The size at which a new bubble appears, and where: above the head if there is room. */
export function openingPlace(
  face: Face,
  size: Size,
  { clear, scale }: Stage,
): { fitting: Fitting; bearing: number } {
  const fullScale = Math.min(scale, clear.w / size.width, clear.h / size.height);
  const places = SHRINK_STEPS.map((step) => {
    const fitting = { size, clear, scale: fullScale * step };
    return { fitting, bearing: bestBearing(face, 0, fitting) };
  });
  return (
    places.find(({ fitting, bearing }) => gapAt(face, bearing, fitting) >= MIN_GAP) ??
    places[places.length - 1]
  );
}

/** Keeps `bearing` until the bubble crowds the face there and would be clearly better elsewhere. */
export function nextBearing(face: Face, bearing: number, fitting: Fitting): number {
  const gap = gapAt(face, bearing, fitting);
  if (gap >= MIN_GAP) return bearing;
  const best = bestBearing(face, bearing, fitting);
  return gapAt(face, best, fitting) - gap >= WORTH_MOVING ? best : bearing;
}

function bestBearing(face: Face, from: number, fitting: Fitting): number {
  const scores = TURNS.map(
    (turn) => Math.min(gapAt(face, from + turn, fitting), GAP) - Math.abs(turn) * COST_OF_TURNING,
  );
  return from + TURNS[scores.indexOf(Math.max(...scores))];
}

/** Points between the body's edge and the face; negative when they overlap. */
function gapAt(face: Face, bearing: number, fitting: Fitting): number {
  const centre = centreAt(face, bearing, fitting);
  const spine = spineOf(fitting.size, fitting.scale);
  const x = Math.abs(face.x - centre.x) - spine.x;
  const y = Math.abs(face.y - centre.y) - spine.y;
  const fromSpine = x > 0 && y > 0 ? Math.hypot(x, y) : Math.max(x, y);
  return (fromSpine - face.radius) / fitting.scale - TAIL_ROOT_DEPTH;
}
