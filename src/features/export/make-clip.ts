import { thumbnailPathOf, videoPathFor } from '@/features/clips/clip-files';
import { clips } from '@/features/clips/store';
import { renderBubbles } from '@/features/overlay/bubble-pictures';
import { videoEngine, VideoError } from '@/media';
import type { ShownCaption, Timeline } from '@/pipeline/types';
import { files } from '@/platform/files';

import type { ExportJob } from './job';
import { hasRoomToExport } from './room';

/** A bubble has stopped wobbling by this age. */
const COVER_AGE_MS = 1200;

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
  const { path, durationMs } = await videoEngine.export(footage, { overlay, signal, onProgress });

  const now = new Date();
  const fileUri = videoPathFor(id, now);
  const thumbnailUri = thumbnailPathOf(fileUri);
  const written = [path, fileUri, thumbnailUri];
  try {
    const { atMs, caption } = coverOf(timeline, durationMs);
    const thumbnail = await videoEngine.thumbnail(await files.open(path), { atMs, signal });
    written.push(thumbnail);
    // In this order, so that the next launch can finish whatever a crash cuts short.
    await files.move(path, fileUri);
    await files.move(thumbnail, thumbnailUri);
    const cover = caption && { text: caption.text, ...caption.anchor };
    const createdAt = now.toISOString();
    const clip = { id, petId, source, fileUri, thumbnailUri, durationMs, createdAt, cover };
    if (!(await clips.put(id, clip))) throw new VideoError('failed');
  } catch (error) {
    await Promise.allSettled(written.map((file) => files.remove(file)));
    throw files.isOutOfSpace(error) ? new VideoError('no-space') : error;
  }
}

/** The thumbnail's moment: within the caption that shows longest. */
function coverOf(
  { captions }: Timeline,
  durationMs: number,
): { atMs: number; caption?: ShownCaption } {
  const shownMs = ({ t, endT }: ShownCaption) => Math.min(endT, durationMs) - Math.max(t, 0);
  const [caption] = captions
    .filter((each) => shownMs(each) > 0)
    .sort((a, b) => shownMs(b) - shownMs(a));
  if (!caption) return { atMs: durationMs / 2 };
  return { atMs: Math.max(caption.t, 0) + Math.min(COVER_AGE_MS, shownMs(caption) / 2), caption };
}
