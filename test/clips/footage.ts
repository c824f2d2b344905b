import { GELS } from '@/pipeline/bubble/palette';

import { ffmpeg } from '../media/ffmpeg';
import { clipPath } from '../support/footage';

/** When the dog is in view in `filmVisit`, in seconds, and where its head stays (model-labelled). */
export const VISIT = { from: 1.5, to: 4.5, length: 8, head: { x: 0.46, top: 0.51 } };

const WALL = '0xDCCBBD';

/** An upright phone video, with sound: a bare wall, a sitting spaniel, and the wall again. */
export async function filmVisit(file: string) {
  const { from, to, length } = VISIT;
  const edit = `fps=30,trim=duration=${to - from},pad=480:854:0:374:${WALL},fps=30,
    tpad=start_duration=${from}:stop_duration=${length - to}:color=${WALL}`;
  await ffmpeg`-i ${clipPath('dog-spaniel-sit')} -f lavfi -i ${`sine=duration=${length}`}
    -map 0:v -map 1:a -vf ${edit}
    -metadata location=+48.85+002.29/ -preset ultrafast -pix_fmt yuv420p -g 30 ${file}`;
  return file;
}

const SIDE = 240;
const FPS = 30;
const SASSY = [...Buffer.from(GELS.sassy.slice(1), 'hex')];

export interface Frame {
  seconds: number;
  /** The middle of what has the colour of a sassy bubble, from 0 to 1. */
  bubble?: { x: number; y: number };
}

/** Decodes a whole clip, and fails on any fault in it. */
export async function framesOf(file: string): Promise<Frame[]> {
  const filter = `fps=${FPS},scale=${SIDE}:${SIDE}`;
  const rgb = await ffmpeg`-xerror -i ${file} -vf ${filter} -f rawvideo -pix_fmt rgb24 -`;
  return Array.from({ length: rgb.length / (SIDE * SIDE * 3) }, (_, frame) => {
    const sum = { count: 0, x: 0, y: 0 };
    for (let y = 0, at = frame * SIDE * SIDE * 3; y < SIDE; y += 1) {
      for (let x = 0; x < SIDE; x += 1, at += 3) {
        if (SASSY.some((level, channel) => Math.abs(rgb[at + channel] - level) > 24)) continue;
        Object.assign(sum, { count: sum.count + 1, x: sum.x + x / SIDE, y: sum.y + y / SIDE });
      }
    }
    const bubble = sum.count > 8 ? { x: sum.x / sum.count, y: sum.y / sum.count } : undefined;
    return { seconds: frame / FPS, bubble };
  });
}
