import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SAMPLES_PER_SECOND } from '@/pipeline/sampling';
import type { Size } from '@/pipeline/types';
import { letterboxOf } from '@/pipeline/vision/letterbox';
import { FRAME_SIDE, type ModelFrame } from '@/pipeline/vision/models';

export interface DecodeOptions {
  /** An ffmpeg filter for the upright picture, once it is scaled to fit the model frame. */
  filter?: string;
  perSecond?: number;
}

/** ffmpeg would also follow a playlist to other files, and draw a text file as a video. */
const MEDIA_FORMATS =
  'mov,matroska,avi,mpeg,mpegts,flv,ogg,asf,yuv4mpegpipe,gif,apng,image2,image2pipe,jpeg_pipe,png_pipe,webp_pipe,bmp_pipe,tiff_pipe';
const SCALE_TO_FIT = `scale='max(1,round(${FRAME_SIDE}*min(1,dar)))':'max(1,round(${FRAME_SIDE}/max(1,dar)))':flags=bilinear`;

function letterbox(pixels: Uint8Array, picture: Size): Uint8Array {
  const { x, y } = letterboxOf(picture);
  const rgb = new Uint8Array(FRAME_SIDE * FRAME_SIDE * 3);
  const rowBytes = picture.width * 3;
  for (let row = 0; row < picture.height; row++) {
    rgb.set(
      pixels.subarray(row * rowBytes, (row + 1) * rowBytes),
      ((y + row) * FRAME_SIDE + x) * 3,
    );
  }
  return rgb;
}

async function* readPpm(stream: AsyncIterable<Buffer>): AsyncIterable<Omit<ModelFrame, 't'>> {
  const held = Buffer.alloc(FRAME_SIDE * FRAME_SIDE * 6);
  let length = 0;
  for await (const chunk of stream) {
    length += chunk.copy(held, length);
    for (;;) {
      const header = /^P6\n(\d+) (\d+)\n255\n/.exec(
        held.toString('latin1', 0, Math.min(length, 20)),
      );
      if (!header) break;
      const picture = { width: Number(header[1]), height: Number(header[2]) };
      const end = header[0].length + picture.width * picture.height * 3;
      if (length < end) break;
      yield { rgb: letterbox(held.subarray(header[0].length, end), picture), picture };
      length = held.copy(held, 0, end, length);
    }
  }
}

/** A video's samples as the models take them. A photo is one second of still video. */
export async function* decodeFrames(
  file: string,
  { filter = 'null', perSecond = SAMPLES_PER_SECOND }: DecodeOptions = {},
): AsyncIterable<ModelFrame> {
  // ffmpeg takes the "%20d" in "my%20dog.jpg" for a numbered series of pictures.
  const literal = /%.*\.(jpe?g|png|webp|bmp|tiff?)$/i.test(file) ? ['-f', 'image2pipe'] : [];
  // prettier-ignore
  const ffmpeg = spawn('ffmpeg', [
    '-v', 'error', '-nostdin', '-threads', '1', '-filter_threads', '1',
    '-format_whitelist', MEDIA_FORMATS, ...literal, '-i', `file:${file}`, '-map', '0:V:0',
    '-vf', `fps=${perSecond}:start_time=0:round=up,${SCALE_TO_FIT},${filter}`,
    '-pix_fmt', 'rgb24', '-c:v', 'ppm', '-threads', '1', '-f', 'image2pipe', '-',
  ]);
  await once(ffmpeg, 'spawn').catch((cause: unknown) => {
    throw new Error('ffmpeg is needed to read files, and could not be started', { cause });
  });
  const ended = Promise.all([text(ffmpeg.stderr), once(ffmpeg, 'close')]);
  try {
    let count = 0;
    let last: Omit<ModelFrame, 't'> | undefined;
    const nextT = (): number => Math.round((count++ * 1000) / perSecond);
    for await (last of readPpm(ffmpeg.stdout)) yield { ...last, t: nextT() };

    const [complaint] = await ended;
    if (ffmpeg.exitCode !== 0 || !last) throw new Error(causeIn(complaint));
    if (count === 1) while (count < perSecond) yield { ...last, t: nextT() };
  } finally {
    ffmpeg.kill();
  }
}

function causeIn(complaint: string): string {
  const system = /No such file or directory|Is a directory|Permission denied/.exec(complaint);
  if (system) return system[0];
  if (complaint.includes('matches no streams')) return 'It has no picture';
  const detail = complaint
    .trim()
    .split('\n')[0]
    .replace(/^\[.*?\] /, '');
  return `Not a photo or video that can be decoded${detail && `: ${detail}`}`;
}
