import type { Clip } from '@/features/clips/store';
import type { Overlay, VideoInfo } from '@/media/types';
import { bubblesAt } from '@/pipeline/bubble/motion';
import { clamp } from '@/pipeline/bubble/spring';
import { exportStage } from '@/pipeline/bubble/stage';
import { indexAt } from '@/pipeline/captions/timeline';
import type { ShownCaption } from '@/pipeline/types';

/** A bubble has stopped wobbling by this age. */
const SETTLED_MS = 1200;

/** Takes the thumbnail from the caption that shows longest, and crops it to a square. */
export function coverOf(
  { timeline, bubbles }: Overlay,
  video: VideoInfo,
): { atMs: number; cover?: Clip['cover'] } {
  const shownMs = ({ t, endT }: ShownCaption) => Math.min(endT, video.durationMs) - Math.max(t, 0);
  const caption = [...timeline.captions].sort((a, b) => shownMs(b) - shownMs(a)).at(0);
  if (!caption || shownMs(caption) <= 0) return { atMs: video.durationMs / 2 };

  const atMs = Math.max(caption.t, 0) + Math.min(SETTLED_MS, shownMs(caption) / 2);
  const head = timeline.heads.at(indexAt(timeline.heads, atMs));
  const bubble = bubblesAt(timeline, atMs, exportStage(video), (_, i) => bubbles[i].size).at(-1)
    ?.sprites.front;
  if (!head || !bubble) return { atMs };

  const side = Math.min(video.width, video.height);
  const x = cropAlong(video.width, side, head.x * video.width, [bubble.x, bubble.width]);
  const y = cropAlong(video.height, side, head.y * video.height, [bubble.y, bubble.height]);
  return { atMs, cover: { text: caption.text, x, y } };
}

/** From 0 to 1: as near to centred on the head as keeps the bubble whole. */
function cropAlong(
  length: number,
  side: number,
  head: number,
  [bubble, span]: [number, number],
): number {
  const slack = Math.max(side - span, 0) / 2;
  const centre = clamp(head, bubble - slack, bubble + slack);
  return length === side ? 0 : clamp((centre - side / 2) / (length - side), 0, 1);
}
