import type { Box, Size } from '../types';
import { pictureBox, type Framing } from './view-mapping';

/** Footage of this size shows a bubble at its natural size. */
const NATURAL_FOOTAGE: Size = { width: 390, height: 360 };
/** A camera preview that fills a desktop window is still read from arm's length. */
const MAX_PREVIEW_SCALE = 1.5;

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Where bubbles are shown: a screen's view or an exported frame. */
export interface Stage {
  framing: Framing;
  /** The part of the view that shows footage and no controls. */
  clear: Box;
  /** View units to one point of a bubble. */
  scale: number;
}

/** `textScale` is the user's text size setting. */
export function stageOf(framing: Framing, controls: Insets, textScale = 1): Stage {
  const footage = footageWithin(framing, NO_INSETS);
  const scale = Math.min(
    footage.w / NATURAL_FOOTAGE.width,
    footage.h / NATURAL_FOOTAGE.height,
    framing.fit === 'cover' ? MAX_PREVIEW_SCALE : Infinity,
  );
  return { framing, clear: footageWithin(framing, controls), scale: scale * textScale };
}

/** Its view units are the exported frame's pixels. */
export function exportStage(frame: Size): Stage {
  return stageOf({ picture: frame, view: frame, fit: 'contain', mirrored: false }, NO_INSETS);
}

function footageWithin(framing: Framing, insets: Insets): Box {
  const picture = pictureBox(framing);
  const x = Math.max(picture.x, insets.left);
  const y = Math.max(picture.y, insets.top);
  const right = Math.min(picture.x + picture.w, framing.view.width - insets.right);
  const bottom = Math.min(picture.y + picture.h, framing.view.height - insets.bottom);
  return { x, y, w: Math.max(right - x, 0), h: Math.max(bottom - y, 0) };
}
