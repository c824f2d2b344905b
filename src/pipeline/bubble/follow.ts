import { indexAt } from '../captions/timeline';
import type { Head, Point, ShownCaption, Size, Timeline } from '../types';
import { centreAt, nextBearing, openingPlace, type Face } from './placement';
import { advance, springAt, tug } from './spring';
import type { Stage } from './stage';
import { pictureBox, toView } from './view-mapping';

interface Temper {
  lagMs: number;
  /** Movement that is ignored, in head radii. */
  slack: number;
}

/** The tail keeps up with the head. The body hangs back, because moving words are hard to read. */
const TAIL: Temper = { lagMs: 90, slack: 0.12 };
const BODY: Temper = { lagMs: 220, slack: 0.25 };
/** Keypoint noise does not shrink with a far pet's head, so slack has a floor: this many points. */
const MIN_SLACK_RADIUS = 32;
const TURN_LAG_MS = 160;
const MIN_MS_BETWEEN_TURNS = 800;

export interface Following {
  centre: Point;
  /** What the tail points at. */
  aim: Point;
  scale: number;
}

/**
 * Where a caption's bubble has got to by `t`. It replays the head's path from the caption's start
 * and never looks ahead, so the live view, a scrubbed video and an export all agree.
 */
export function follow(
  caption: ShownCaption,
  heads: Timeline['heads'],
  t: number,
  size: Size,
  stage: Stage,
): Following {
  const pictureWidth = pictureBox(stage.framing).w;
  const faceOf = (head: Head): Face => {
    const { x, y } = toView(head, stage.framing);
    return { x, y, radius: head.radiusX * pictureWidth };
  };

  const first = indexAt(heads, caption.t);
  const opening = faceOf(heads[first] ?? { ...caption.anchor, radiusX: 0, radiusY: 0 });
  const { fitting, bearing: openingBearing } = openingPlace(opening, size, stage);
  const tail = createFollower(opening, TAIL, stage.scale);
  const body = createFollower(opening, BODY, stage.scale);
  const bearing = springAt(openingBearing);
  let reachedT = caption.t;
  let turnedT = -Infinity;

  function advanceTo(nextT: number): void {
    tail.advance(nextT - reachedT);
    body.advance(nextT - reachedT);
    advance(bearing, nextT - reachedT, TURN_LAG_MS);
    reachedT = nextT;
  }

  for (const head of heads.slice(first + 1, indexAt(heads, t) + 1)) {
    advanceTo(head.t);
    const face = faceOf(head);
    tail.tug(face);
    body.tug(face);
    if (head.t - turnedT < MIN_MS_BETWEEN_TURNS) continue;
    const next = nextBearing(body.face('target'), bearing.target, fitting);
    if (next !== bearing.target) turnedT = head.t;
    bearing.target = next;
  }
  advanceTo(t);

  return {
    centre: centreAt(body.face('value'), bearing.value, fitting),
    aim: tail.face('value'),
    scale: fitting.scale,
  };
}

interface Follower {
  advance(elapsedMs: number): void;
  tug(towards: Face): void;
  /** Where it is, or where it is going. */
  face(part: 'value' | 'target'): Face;
}

function createFollower(start: Face, temper: Temper, scale: number): Follower {
  const [x, y, radius] = [start.x, start.y, start.radius].map(springAt);
  return {
    advance(elapsedMs) {
      advance(x, elapsedMs, temper.lagMs);
      advance(y, elapsedMs, temper.lagMs);
      advance(radius, elapsedMs, temper.lagMs);
    },
    tug(towards) {
      const slack = temper.slack * Math.max(towards.radius, MIN_SLACK_RADIUS * scale);
      tug(x, towards.x, slack);
      tug(y, towards.y, slack);
      tug(radius, towards.radius, slack);
    },
    face: (part) => ({ x: x[part], y: y[part], radius: radius[part] }),
  };
}
