import type { Point, Size } from '../types';

/**
 * A bubble is three pictures, drawn in this order. The tail covers the outline on the back, and the
 * front's colour and words cover the tail's root, so the tail joins cleanly wherever it points.
 */
export const LAYERS = ['back', 'tail', 'front'] as const;
export type Layer = (typeof LAYERS)[number];

export interface BubblePictures {
  /** Of the back and the front, in points. */
  size: Size;
  /** Base64 PNGs. */
  layers: Record<Layer, string>;
}

/** Where to draw a layer: `x` and `y` are its centre, about which it turns clockwise in radians. */
export interface Sprite extends Point, Size {
  rotation: number;
}

/** The border that the back and the front leave round the body, for spikes, puffs and ornaments. */
export const RIM = 22;

/** The tail's picture points down from its root, the middle of its top edge. */
export const TAIL_SIZE: Size = { width: 44, height: 68 };

/** How far inside the body's edge the tail's root lies. No body is lower than twice this. */
export const TAIL_ROOT_DEPTH = 24;
