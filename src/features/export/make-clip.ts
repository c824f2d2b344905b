import { thumbnailPathOf, videoPathFor } from '@/features/clips/clip-files';
import { clips } from '@/features/clips/store';
import { renderBubbles } from '@/features/overlay/bubble-pictures';
import { videoEngine, VideoError } from '@/media';
import { files } from '@/platform/files';

import { coverOf } from './cover';
import type { ExportJob } from './job';
import { hasRoomToExport } from './room';

interface MakeClipOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Adds a whole clip to the gallery, or rejects and leaves nothing. */
export async function makeClip(
  job: ExportJob,
  { signal, onProgress }: MakeClipOptions,
): Promise<void> {
  if (!(await hasRoomToExport())) throw new VideoError('no-space');

  const { id, petId, source, timeline } = job;
  const overlay = { timeline, bubbles: await renderBubbles(timeline) };
  const footage = await job.openFootage();
  const video = await videoEngine.export(footage, { overlay, signal, onProgress });
  const { path, durationMs } = video;

  const now = new Date();
  const fileUri = videoPathFor(id, now);
  const thumbnailUri = thumbnailPathOf(fileUri);
  const written = [path, fileUri, thumbnailUri];
  try {
    const { atMs, cover } = coverOf(overlay, video);
    const thumbnail = await videoEngine.thumbnail(await files.open(path), { atMs, signal });
    written.push(thumbnail);
    // In this order, so that the next launch can finish whatever a crash cuts short.
    await files.move(path, fileUri);
    await files.move(thumbnail, thumbnailUri);
    const createdAt = now.toISOString();
    const clip = { id, petId, source, fileUri, thumbnailUri, durationMs, createdAt, cover };
    if (!(await clips.put(id, clip))) throw new VideoError('failed');
  } catch (error) {
    await Promise.allSettled(written.map((file) => files.remove(file)));
    throw files.isOutOfSpace(error) ? new VideoError('no-space') : error;
  }
}
