import type { Size } from '@/pipeline/types';

const LONG_SIDE = 1280;
const SHORT_SIDE = 720;
/** Some Android encoders crop to whole macroblocks. */
const BLOCK = 16;

/** 720p in the picture's own shape. A small picture is enlarged, so that its bubbles are sharp. */
export function exportSizeOf({ width, height }: Size): Size {
  const scale = Math.min(LONG_SIDE / Math.max(width, height), SHORT_SIDE / Math.min(width, height));
  const inBlocks = (side: number): number =>
    Math.max(1, Math.round((side * scale) / BLOCK)) * BLOCK;
  return { width: inBlocks(width), height: inBlocks(height) };
}
