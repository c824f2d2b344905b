import { router } from 'expo-router';
import { create } from 'zustand';

import { videoEngine, VideoError } from '@/media';
import { files } from '@/platform/files';
import { pickVideo, type PickedVideo } from '@/platform/picker';

export type Choice = { video: PickedVideo } | { error: VideoError } | 'dismissed' | undefined;

/** `picking` lasts until a phone has copied the video, or fetched it from the cloud. */
export const useAlbum = create<{ picking: boolean; choice: Choice }>(() => ({
  picking: false,
  choice: undefined,
}));

/** Tells a pick that is still wanted from one that the user has walked away from. */
let latestPick = 0;

function release(choice: Choice): void {
  if (typeof choice === 'object' && 'video' in choice) void choice.video.release();
}

async function pick(): Promise<Choice> {
  try {
    const video = await pickVideo();
    return video ? { video } : 'dismissed';
  } catch (error) {
    return { error: new VideoError(files.isOutOfSpace(error) ? 'no-space' : 'unreadable') };
  }
}

/** Opens the picker. Backing out of it keeps the present video. */
export async function chooseVideo(): Promise<void> {
  if (useAlbum.getState().picking) return;
  const thisPick = ++latestPick;
  useAlbum.setState({ picking: true });
  videoEngine.warmUp();

  const choice = await pick();
  if (thisPick !== latestPick) return release(choice);
  const present = useAlbum.getState().choice;
  if (choice === 'dismissed' && present) return useAlbum.setState({ picking: false });
  useAlbum.setState({ picking: false, choice });
  release(present);
}

/** Opens Video Caption under the picker, so that the camera stops and the screen loads meanwhile. */
export function openAlbum(): void {
  void chooseVideo();
  router.navigate('/video');
}

export function closeAlbum(): void {
  latestPick += 1;
  release(useAlbum.getState().choice);
  useAlbum.setState(useAlbum.getInitialState());
}
