import { SAMPLE_INTERVAL_MS } from '@/pipeline/sampling';
import type { Sample } from '@/pipeline/types';
import { letterboxOf } from '@/pipeline/vision/letterbox';
import { FRAME_SIDE } from '@/pipeline/vision/models';
import { createCanvas } from './canvas';
import { pictureDrawer } from './draw-picture';
import type { Video } from './open-video';
import { pace } from './pace';
import { picturesOf } from './pictures';
import type { CanvasFrame, ReaderThread } from './reader-thread';
import type { Job } from './streams';

/** WebM rounds times to milliseconds, which can put a frame just after the sample that wants it. */
const ROUNDING_MS = 1;
/** Frames that wait for the models, so that neither thread idles while the other has a slow one. */
const FRAMES_AHEAD = 3;
const SAMPLES_PER_BATCH = 3;

/** The picture on show at each fifteenth of a second, whatever the video's own rate. */
export async function* framesOf({ track, info, endS }: Video): AsyncGenerator<CanvasFrame> {
  const size = { width: info.width, height: info.height };
  // Not `willReadFrequently`: that would bring each whole frame off the GPU before scaling it.
  const canvas = createCanvas({ width: FRAME_SIDE, height: FRAME_SIDE }, { alpha: false });
  const draw = pictureDrawer(canvas, letterboxOf(size));
  let count = 0;
  for await (const { picture, atS, durationS } of pace(picturesOf(track, 0, endS), endS)) {
    for (; count * SAMPLE_INTERVAL_MS + ROUNDING_MS < (atS + durationS) * 1000; count++) {
      await draw(picture);
      const { buffer } = canvas.getImageData(0, 0, FRAME_SIDE, FRAME_SIDE).data;
      yield { t: count * SAMPLE_INTERVAL_MS, rgba: new Uint8Array(buffer), picture: size };
    }
  }
}

/** Decoding and scaling go on here while the models run on their own thread. */
async function* samplesOf(video: Video, reader: ReaderThread): AsyncGenerator<Sample> {
  const waiting: Promise<Sample>[] = [];
  for await (const frame of framesOf(video)) {
    const sample = reader.read(frame);
    // A failure is met when its turn comes, and must not count as unhandled before then.
    sample.catch(() => {});
    if (waiting.push(sample) > FRAMES_AHEAD) yield* waiting.splice(0, 1);
  }
  yield* waiting;
}

export async function analyse(
  video: Video,
  { app, job }: Job,
  reader: ReaderThread,
): Promise<void> {
  const batch: Sample[] = [];
  for await (const sample of samplesOf(video, reader)) {
    if (batch.length === SAMPLES_PER_BATCH)
      void app.samples.asEvent(job, batch.splice(0), sample.t);
    batch.push(sample);
  }
  await app.samples(job, batch, Math.round(video.endS * 1000));
}
