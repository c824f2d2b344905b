import type { Size } from '@/pipeline/types';
import { VideoError } from '../video-error';

export type Canvas = OffscreenCanvasRenderingContext2D;

/** Always sRGB and 8-bit, so drawing an HDR frame on it also maps the frame's tones. */
export function createCanvas(
  { width, height }: Size,
  settings: CanvasRenderingContext2DSettings,
): Canvas {
  const canvas = new OffscreenCanvas(width, height).getContext('2d', settings);
  if (!canvas) throw new VideoError('missing-capability', { detail: 'OffscreenCanvas' });
  return canvas;
}
