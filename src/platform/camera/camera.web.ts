import { createSampleGate } from '@/pipeline/sampling';
import type { CameraFrame } from '@/platform/models/reader.web';

import { record } from './recorder.web';
import { openStream, stopStream } from './stream.web';
import type { CameraOptions, OpenCamera } from './types';
import { frameVideo, onVideoFrames, video, videoCrop } from './zoomed-video.web';

const MAX_ZOOM = 3;

function offerFrames(signal: AbortSignal, onFrame: CameraOptions<CameraFrame>['onFrame']): void {
  const isDue = createSampleGate();
  let busy = false;
  onVideoFrames(signal, (t) => {
    if (busy || !isDue(t)) return;
    busy = true;
    const picture = { width: video.videoWidth, height: video.videoHeight };
    void onFrame({ t, picture, video, crop: videoCrop() }).finally(() => (busy = false));
  });
}

export const openCamera: OpenCamera<CameraFrame> = async ({ facing, onFrame, onProblem }) => {
  const { stream, mirrored } = await openStream(facing);
  const open = new AbortController();
  const { signal } = open;

  async function close(): Promise<void> {
    open.abort();
    stopStream(stream);
    video.srcObject = null;
  }

  const [track] = stream.getVideoTracks();
  track.addEventListener('mute', () => onProblem('busy'), { signal });
  track.addEventListener('unmute', () => onProblem(null), { signal });
  track.addEventListener('ended', () => onProblem('failed'), { signal });

  frameVideo(1, mirrored);
  video.srcObject = stream;
  try {
    await video.play();
  } catch (error) {
    await close();
    throw error;
  }
  offerFrames(signal, onFrame);

  return {
    mirrored,
    maxZoom: MAX_ZOOM,
    zoomTo: (factor) => frameVideo(factor, mirrored),
    record: (limitMs) => record(limitMs, signal),
    close,
  };
};
