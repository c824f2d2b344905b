import type { ShownCaption, Timeline } from '../types';

/** How long a bubble stays when no other follows it. */
export const BUBBLE_MS = 6000;

/** The longest line with the longest name, in characters as people count them. */
export const MAX_CAPTION_LENGTH = 90;

/** The place of the last entry at or before `t`, or -1. */
export function indexAt(entries: { t: number }[], t: number): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (entries[middle].t <= t) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export function captionAt({ captions }: Timeline, t: number): ShownCaption | undefined {
  const caption: ShownCaption | undefined = captions[indexAt(captions, t)];
  return caption && t < caption.endT ? caption : undefined;
}

/** A bubble's place depends on the head's path since it appeared, so all of that path is kept. */
export function timelineSince(timeline: Timeline, t: number): Timeline {
  const captions = timeline.captions.filter(({ endT }) => endT > t);
  const firstHead = indexAt(timeline.heads, Math.min(t, captions[0]?.t ?? t));
  return { captions, heads: timeline.heads.slice(Math.max(firstHead, 0)) };
}

/** A copy whose clock starts at `fromT`. A bubble already showing then has a negative `t`. */
export function sliceTimeline(timeline: Timeline, fromT: number, toT: number): Timeline {
  const { captions, heads } = timelineSince(timeline, fromT);
  return {
    captions: captions
      .filter(({ t }) => t <= toT)
      .map((caption) => ({ ...caption, t: caption.t - fromT, endT: caption.endT - fromT })),
    heads: heads.filter(({ t }) => t <= toT).map((head) => ({ ...head, t: head.t - fromT })),
  };
}
