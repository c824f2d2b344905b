import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

async function run(program: string, args: string[]) {
  const options = { encoding: 'buffer', maxBuffer: 2 ** 28 } as const;
  return (await promisify(execFile)(program, ['-v', 'error', ...args], options)).stdout;
}

/** ffmpeg`-i ${file} -an ${copy}`: the text is split at spaces, and the values are not. */
export function ffmpeg(text: TemplateStringsArray, ...values: (string | number | string[])[]) {
  const args = text.flatMap((part, index) => [...part.split(/\s+/), values[index] ?? ''].flat());
  return run('ffmpeg', ['-y', ...args.map(String).filter(Boolean)]);
}

type Fields = Record<string, string | number | undefined> & { tags?: Record<string, string> };

/** What ffprobe finds in the file. */
export async function inspect(file: string) {
  const json = await run('ffprobe', ['-of', 'json', '-show_format', '-show_streams', file]);
  const { format, streams } = JSON.parse(String(json)) as { format: Fields; streams: Fields[] };
  const [video, audio] = ['video', 'audio'].map((type) =>
    streams.find((stream) => stream.codec_type === type),
  );
  return { format, streams, video, audio, durationMs: Number(format.duration) * 1000 };
}

export interface Picture {
  width: number;
  height: number;
  rgb: Buffer;
}

/** The upright picture that a player shows at that time, stretched to `side` squared. */
export async function pictureAt(file: string, seconds: number, side = 128): Promise<Picture> {
  const filter = `scale=${side}:${side},fps=100:start_time=0,trim=start=${seconds}`;
  const rgb = await ffmpeg`-copyts -i ${file} -vf ${filter} -fps_mode passthrough -frames:v 1
    -f rawvideo -pix_fmt rgb24 -`;
  if (rgb.length === 0) throw new Error(`${file} has no picture at ${seconds} s`);
  return { width: side, height: side, rgb };
}

/** `x` and `y` run from 0 to 1. */
export function colourAt({ width, height, rgb }: Picture, x: number, y: number) {
  const start = (Math.floor(y * height) * width + Math.floor(x * width)) * 3;
  return [...rgb.subarray(start, start + 3)];
}

/** The mean gap between two lists of levels. */
export function difference(a: ArrayLike<number>, b: ArrayLike<number>) {
  return Array.from(a).reduce((sum, level, i) => sum + Math.abs(level - b[i]), 0) / a.length;
}

export const SOUND_RATE = 8000;

/** The first ten seconds of sound in mono, each sample at its time on a player's clock. */
export async function soundOf(file: string) {
  const filter = `aresample=${SOUND_RATE}:async=1:first_pts=0`;
  const bytes = await ffmpeg`-copyts -i ${file} -vn -t 10 -ac 1 -af ${filter} -f f32le -`;
  return new Float32Array(Uint8Array.from(bytes).buffer);
}
