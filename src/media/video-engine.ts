import { files, type RangeWriter } from '@/platform/files';
import type { StartHost } from './host/types';
import { createJobRunner } from './jobs';
import type { VideoEngine, VideoInfo } from './types';
import { VideoError } from './video-error';

/** Copied sound ends on a whole packet, which lasts 128 ms at the lowest sample rate. */
const DURATION_SLACK_MS = 250;

function failToWrite(error: unknown): never {
  throw VideoError.from(error, files.isOutOfSpace(error) ? 'no-space' : 'failed');
}

async function writeFile<T>(
  path: string,
  fill: (write: RangeWriter['write']) => Promise<T>,
): Promise<T> {
  const writer = await files.openWriter(path).catch(failToWrite);
  const filled = fill((position, bytes) => writer.write(position, bytes).catch(failToWrite));
  // An open file cannot be removed, so it is closed either way, and the first error is the one told.
  const closed = filled.then(writer.close, writer.close).catch(failToWrite);
  await Promise.allSettled([closed]);
  const result = await filled;
  await closed;
  return result;
}

async function intoTemporaryFile<T>(
  extension: string,
  make: (path: string) => Promise<T>,
): Promise<T> {
  const path = files.temporaryPath(extension);
  try {
    return await make(path);
  } catch (error) {
    // What cannot be removed now goes at the next launch.
    await Promise.allSettled([files.remove(path)]);
    throw error;
  }
}

const matches = (written: VideoInfo, planned: VideoInfo): boolean =>
  written.width === planned.width &&
  written.height === planned.height &&
  written.hasAudio === planned.hasAudio &&
  Math.abs(written.durationMs - planned.durationMs) <= DURATION_SLACK_MS;

/** The app's side of the engine, the same for both hosts. */
export function createVideoEngine(startHost: StartHost): VideoEngine {
  const { run, warmUp } = createJobRunner(startHost);

  const probe: VideoEngine['probe'] = (file, { signal } = {}) =>
    run({ file, signal, start: (engine, source) => engine.probe(source) });

  /** Encoders have been known to drop a track and still report success. */
  async function check(path: string, planned: VideoInfo, signal?: AbortSignal): Promise<VideoInfo> {
    try {
      const written = await probe(await files.open(path), { signal });
      if (!matches(written, planned)) throw new Error(JSON.stringify({ planned, written }));
      return written;
    } catch (cause) {
      // A fault in our own file says nothing about the user's, so its reason is not passed on.
      throw signal?.aborted ? cause : new VideoError('failed', { cause });
    }
  }

  return {
    warmUp,
    probe,

    analyse: (file, { signal, onSamples }) =>
      run({ file, signal, samples: onSamples, start: (engine, source) => engine.analyse(source) }),

    export: (file, { signal, overlay: { timeline, bubbles }, onProgress }) =>
      intoTemporaryFile('mp4', async (path) => {
        const sizes = bubbles.map(({ size }) => size);
        const planned = await writeFile(path, (write) =>
          run({
            file,
            signal,
            write,
            bubble: (index) => bubbles[index].layers,
            progress: (fraction) => onProgress?.(fraction),
            start: (engine, source) => engine.export(source, { timeline, sizes }),
          }),
        );
        return { ...(await check(path, planned, signal)), path };
      }),

    thumbnail: (file, { signal, atMs }) =>
      intoTemporaryFile('jpg', async (path) => {
        await writeFile(path, (write) =>
          run({ file, signal, write, start: (engine, source) => engine.thumbnail(source, atMs) }),
        );
        return path;
      }),
  };
}
