import { BUBBLE_MS, indexAt } from '@/pipeline/captions/timeline';
import { LOST_AFTER_MS } from '@/pipeline/sampling';
import type { ShownCaption, Timeline } from '@/pipeline/types';

/** By then a bubble has popped up, so it can be read on a paused picture. */
export const POPPED_MS = 450;

/** No caption is added that would last, or would leave another to last, less than this. */
export const MIN_CAPTION_MS = 600;

/** Puts a caption at `t`, in place of any that starts there, or with null takes that one away. */
export interface CaptionEdit {
  t: number;
  caption: ShownCaption | null;
}

/** Edits are kept apart from the pet's own captions, since analysis may still be adding to those. */
export function applyEdits(captions: ShownCaption[], edits: CaptionEdit[]): ShownCaption[] {
  const byStart = new Map(captions.map((caption) => [caption.t, caption]));
  for (const { t, caption } of edits) {
    // Analysis may have ended the caption since it was edited.
    if (caption) byStart.set(t, { ...caption, endT: byStart.get(t)?.endT ?? caption.endT });
    else byStart.delete(t);
  }
  return [...byStart.values()]
    .sort((a, b) => a.t - b.t)
    .map((caption, i, all) => ({
      ...caption,
      endT: Math.min(caption.endT, all[i + 1]?.t ?? Infinity),
    }));
}

export type Opening = Pick<ShownCaption, 't' | 'endT' | 'anchor'>;

/** When a caption added at the playhead would show, or why none can be. */
export function openingAt(
  { captions, heads }: Timeline,
  playheadMs: number,
  durationMs: number,
): Opening | 'no-pet' | 'crowded' {
  const seen = indexAt(heads, playheadMs);
  if (seen < 0 || playheadMs - heads[seen].t >= LOST_AFTER_MS) return 'no-pet';

  // The caption keeps within this one stay of the pet in view.
  const staysAfter = (i: number): boolean => heads[i + 1]?.t - heads[i]?.t < LOST_AFTER_MS;
  let [first, last] = [seen, seen];
  while (staysAfter(first - 1)) first -= 1;
  while (staysAfter(last)) last += 1;

  const t = Math.max(
    heads[first].t,
    Math.min(playheadMs - POPPED_MS, durationMs - 2 * MIN_CAPTION_MS),
  );
  const clearUntil = Math.max(t + MIN_CAPTION_MS, playheadMs);
  if (captions.some((other) => other.t > t - MIN_CAPTION_MS && other.t <= clearUntil)) {
    return 'crowded';
  }

  const { x, y } = heads[seen];
  return { t, endT: Math.min(t + BUBBLE_MS, heads[last].t + LOST_AFTER_MS), anchor: { x, y } };
}
