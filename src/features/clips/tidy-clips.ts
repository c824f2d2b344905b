import { videoEngine } from '@/media';
import { files } from '@/platform/files';

import { CLIPS_FOLDER, dateOfVideo, fileNameOf, thumbnailPathOf } from './clip-files';
import { clips, getClips } from './store';

/**
 * Makes the gallery agree with its folder after a crash or damage. No video is ever deleted here:
 * each was checked before it was moved in, so one without a readable record gets a new record.
 */
export async function tidyClips(): Promise<void> {
  await clips.ready;
  // Read before the folder, since a clip that is added meanwhile gets its file first.
  const known = getClips();
  const paths = await files.list(CLIPS_FOLDER);
  const videos = paths.filter((path) => path.endsWith('.mp4'));
  const wanted = new Set([...videos, ...videos.map(thumbnailPathOf)]);

  await clips.remove(...known.filter((clip) => !wanted.has(clip.fileUri)).map(({ id }) => id));
  for (const path of paths) {
    if (path.endsWith('.jpg') && !wanted.has(path)) await files.remove(path);
  }

  const recorded = new Set(known.map((clip) => clip.fileUri));
  for (const path of videos) {
    // One that will not open now stays for the next launch, and holds up no other.
    if (!recorded.has(path)) await recover(path).catch(() => undefined);
  }
}

async function recover(fileUri: string): Promise<void> {
  const createdAt = dateOfVideo(fileUri)?.toISOString();
  if (!createdAt) return;
  const video = await files.open(fileUri);
  const { durationMs } = await videoEngine.probe(video);
  const thumbnailUri = thumbnailPathOf(fileUri);
  if (!(await files.exists(thumbnailUri))) {
    await files.move(await videoEngine.thumbnail(video, { atMs: durationMs / 2 }), thumbnailUri);
  }
  // Another tab may have been about to record it.
  if (getClips().some((clip) => clip.fileUri === fileUri)) return;

  // An id of its own leaves the unreadable record as it is.
  const id = fileNameOf(fileUri);
  await clips.put(id, {
    id,
    petId: '',
    source: 'live',
    fileUri,
    thumbnailUri,
    durationMs,
    createdAt,
  });
}
