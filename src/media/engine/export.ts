import { Mp4OutputFormat, Output } from 'mediabunny';
import { exportSizeOf } from '../export-size';
import type { OverlayPlan } from '../protocol';
import type { VideoInfo } from '../types';
import { createBubblePainter } from './bubble-painter';
import { createCanvas } from './canvas';
import { pictureDrawer } from './draw-picture';
import { addPicture } from './encoder';
import type { Video } from './open-video';
import { pace } from './pace';
import { picturesOf } from './pictures';
import { addSound } from './sound';
import { targetOf, type Job } from './streams';

/** Sound and progress advance in steps, which keeps both tracks reading the same part of the file. */
const STEP_S = 0.5;

export async function exportVideo(
  video: Video,
  job: Job,
  overlay: OverlayPlan,
): Promise<VideoInfo> {
  const { track, endS } = video;
  const size = exportSizeOf(video.info);
  const canvas = createCanvas(size, { alpha: false });
  const draw = pictureDrawer(canvas, { x: 0, y: 0, w: size.width, h: size.height });
  const bubbles = createBubblePainter(canvas, overlay, job);
  // With the index at the end, as phones write it, no packet has to wait in memory.
  const format = new Mp4OutputFormat({ fastStart: false });
  const output = new Output({ format, target: targetOf(job) });
  const encodeFrame = await addPicture(canvas.canvas, output);
  const sound = await addSound(video, output);

  try {
    await output.start();
    let stepEndS = 0;
    for await (const { picture, atS, durationS } of pace(picturesOf(track, 0, endS), endS)) {
      if (atS >= stepEndS) {
        stepEndS = atS + STEP_S;
        void job.app.progress.asEvent(job.job, atS / endS);
        await sound?.execute({ until: stepEndS });
      }
      // Rotation and mirroring are drawn into the picture before any text goes on it.
      await draw(picture);
      await bubbles.paint(atS * 1000);
      await encodeFrame(atS, durationS);
    }
    await sound?.execute();
    await output.finalize();
  } catch (error) {
    await Promise.allSettled([sound?.cancel(), output.cancel()]);
    throw error;
  } finally {
    bubbles.close();
  }

  await job.app.progress(job.job, 1);
  return { ...size, durationMs: Math.round(endS * 1000), hasAudio: sound !== null };
}
