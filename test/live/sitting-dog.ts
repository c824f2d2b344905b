import type { Size } from '@/pipeline/types';

/** One square frame of a spaniel, and where its head is, as shares of the side. */
export const SITTING_DOG = { clip: 'dog-spaniel-sit', from: 1, to: 1.04 };
const HEAD = { x: 0.54, y: 0.23, radius: 0.11 };

/** An ffmpeg filter that seats the dog low and to the left, so that a flip or a turn would show. */
export function sittingDogIn({ width, height }: Size) {
  const side = Math.round(Math.min(width, height) * 0.3) * 2;
  const [left, top] = [(width - side) * 0.15, (height - side) * 0.8].map(Math.round);
  return {
    filter: `scale=${side}:${side},pad=${width}:${height}:${left}:${top}:0xdccab8`,
    /** In the picture's pixels. */
    head: { x: left + HEAD.x * side, y: top + HEAD.y * side, radius: HEAD.radius * side },
  };
}
