import { createCanvas } from './canvas';
import type { Video } from './open-video';
import { pictureAt } from './pictures';
import { writeOut, type Job } from './streams';

const LONG_SIDE = 480;
const JPEG_QUALITY = 0.8;

export async function thumbnail(video: Video, job: Job, atMs: number): Promise<void> {
  const scale = LONG_SIDE / Math.max(video.info.width, video.info.height);
  const [width, height] = [video.info.width, video.info.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const canvas = createCanvas({ width, height }, { alpha: false });
  canvas.imageSmoothingQuality = 'high';

  const picture = await pictureAt(video.track, atMs / 1000);
  picture.draw(canvas, 0, 0, width, height);
  picture.close();

  const jpeg = await canvas.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  await writeOut(job, 0, new Uint8Array(await jpeg.arrayBuffer()));
}
