import type { Box, Size } from '../types';
import { FRAME_SIDE } from './models';

/** Where the picture lies in a model frame, in whole pixels. */
export function letterboxOf(picture: Size): Box {
  const scale = FRAME_SIDE / Math.max(picture.width, picture.height);
  const w = Math.max(1, Math.round(picture.width * scale));
  const h = Math.max(1, Math.round(picture.height * scale));
  return { x: Math.floor((FRAME_SIDE - w) / 2), y: Math.floor((FRAME_SIDE - h) / 2), w, h };
}

/**
 * Packs a canvas's RGBA as RGB, four pixels at a time. Only for browsers and web views, whose JIT
 * makes it cheap: a phone's camera frames come as RGB already.
 */
export function dropAlpha(rgba: Uint8Array | Uint8ClampedArray, rgb: Uint8Array): void {
  const from = new Uint32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  const to = new Uint32Array(rgb.buffer, rgb.byteOffset, rgb.length / 4);
  for (let read = 0, write = 0; read < from.length; read += 4, write += 3) {
    const second = from[read + 1];
    const third = from[read + 2];
    to[write] = (from[read] & 0xffffff) | (second << 24);
    to[write + 1] = ((second >>> 8) & 0xffff) | (third << 16);
    to[write + 2] = ((third >>> 16) & 0xff) | (from[read + 3] << 8);
  }
}
