import { indexAt } from '../captions/timeline';
import type { ShownCaption, Size, Timeline } from '../types';
import { entranceAt } from './entrance';
import { follow, type Following } from './follow';
import { TAIL_SIZE, type Layer, type Sprite } from './layers';
import { spineOf } from './placement';
import { clamp } from './spring';
import type { Stage } from './stage';

const FADE_IN_MS = 100;
const FADE_OUT_MS = 200;
/** The root goes only this share of the way to the head, so the tail swings as well as slides. */
const ROOT_FOLLOWING = 0.65;
const AT_REST = { growth: 1, rotation: 0 };

export interface PlacedBubble {
  /** Of its caption in the timeline. */
  index: number;
  /** Of the three layers together. */
  opacity: number;
  sprites: Record<Layer, Sprite>;
}

/**
 * The bubbles to draw at `t`, back to front: at most one that is leaving and one that is showing.
 * `sizeOf` gives a caption's painted size, or nothing to leave it out.
 */
export function bubblesAt(
  { captions, heads }: Timeline,
  t: number,
  stage: Stage,
  sizeOf: (caption: ShownCaption, index: number) => Size | undefined,
  { reducedMotion = false } = {},
): PlacedBubble[] {
  const latest = indexAt(captions, t);
  return [latest - 1, latest].flatMap((index) => {
    if (index < 0) return [];
    const caption = captions[index];
    const ageMs = t - caption.t;
    const endT = Math.min(caption.endT, captions[index + 1]?.t ?? Infinity);
    const size = t < endT + FADE_OUT_MS && sizeOf(caption, index);
    if (!size) return [];

    const entrance = reducedMotion ? AT_REST : entranceAt(caption.personality, ageMs);
    return {
      index,
      opacity: Math.min(ageMs / FADE_IN_MS, 1, 1 - (t - endT) / FADE_OUT_MS),
      sprites: spritesOf(follow(caption, heads, t, size, stage), size, entrance),
    };
  });
}

function spritesOf(
  { centre, aim, scale }: Following,
  size: Size,
  { growth, rotation }: typeof AT_REST,
): Record<Layer, Sprite> {
  const spine = spineOf(size, scale);
  const rootX = clamp((aim.x - centre.x) * ROOT_FOLLOWING, -spine.x, spine.x);
  const rootY = clamp((aim.y - centre.y) * ROOT_FOLLOWING, -spine.y, spine.y);
  const root = {
    x: centre.x + rootX * Math.cos(rotation) - rootY * Math.sin(rotation),
    y: centre.y + rootX * Math.sin(rotation) + rootY * Math.cos(rotation),
  };
  const heading = Math.atan2(aim.y - root.y, aim.x - root.x);
  const alongTail = (share: number) => ({
    x: root.x + Math.cos(heading) * TAIL_SIZE.height * scale * share,
    y: root.y + Math.sin(heading) * TAIL_SIZE.height * scale * share,
  });

  const tip = alongTail(1);
  const grownFromTip = (sprite: Sprite): Sprite => ({
    x: sprite.x + (tip.x - sprite.x) * (1 - growth),
    y: sprite.y + (tip.y - sprite.y) * (1 - growth),
    width: sprite.width * scale * growth,
    height: sprite.height * scale * growth,
    rotation: sprite.rotation,
  });
  const body = grownFromTip({ ...centre, ...size, rotation });
  const tail = grownFromTip({ ...alongTail(0.5), ...TAIL_SIZE, rotation: heading - Math.PI / 2 });
  return { back: body, tail, front: body };
}
