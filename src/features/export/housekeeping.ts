import { CLIPS_FOLDER } from '@/features/clips/clip-files';
import { clips } from '@/features/clips/store';
import { tidyClips } from '@/features/clips/tidy-clips';
import { files } from '@/platform/files';
import { sharing } from '@/platform/share';

import { discardRecording, footagePathOf, recordings, RECORDINGS_FOLDER } from './recordings';

/** Clears what a crash left behind. What cannot be cleared now waits for the next launch. */
export async function tidyFootage(): Promise<void> {
  await Promise.allSettled([
    files.clearTemporary(),
    sharing.clearCopies(),
    tidyClips(),
    tidyRecordings(),
  ]);
}

async function tidyRecordings(): Promise<void> {
  await Promise.all([recordings.ready, clips.ready]);
  for (const id of Object.keys(recordings.useStore.getState().records)) {
    const isExported = id in clips.useStore.getState().records;
    if (isExported || !(await files.exists(footagePathOf(id)))) await discardRecording(id);
  }

  const paths = await files.list(RECORDINGS_FOLDER);
  const { records, unreadable } = recordings.useStore.getState();
  // Any of the files may belong to a record that could not be read.
  if (unreadable > 0) return;
  const wanted = Object.keys(records).map(footagePathOf);
  for (const path of paths) if (!wanted.includes(path)) await files.remove(path);
}

/** Removes every file. The caller erases the records afterwards, with all the others. */
export async function deleteAllFootage(): Promise<void> {
  await files.remove(CLIPS_FOLDER);
  await files.remove(RECORDINGS_FOLDER);
  await files.clearTemporary();
  await sharing.clearCopies();
}
