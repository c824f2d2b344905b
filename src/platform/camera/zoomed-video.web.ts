import type { Box } from '@/pipeline/types';

/**
 * The camera's one video element. Few webcams can zoom, so the zoom is a crop, which the preview,
 * the models and the recorder all take from here.
 */
export const video = Object.assign(document.createElement('video'), {
  muted: true,
  playsInline: true,
  disablePictureInPicture: true,
  ariaHidden: 'true',
});
Object.assign(video.style, { width: '100%', height: '100%', objectFit: 'cover' });

let zoom = 1;

export function frameVideo(factor: number, mirrored: boolean): void {
  zoom = factor;
  video.style.transform = `scale(${mirrored ? -zoom : zoom}, ${zoom})`;
}

export function videoCrop(): Box {
  const w = video.videoWidth / zoom;
  const h = video.videoHeight / zoom;
  return { x: (video.videoWidth - w) / 2, y: (video.videoHeight - h) / 2, w, h };
}

/** Calls back with the time, in ms, of each frame that the video shows until `signal` aborts. */
export function onVideoFrames(signal: AbortSignal, callback: (t: number) => void): void {
  let request = video.requestVideoFrameCallback(function next(now, { captureTime }) {
    request = video.requestVideoFrameCallback(next);
    callback(captureTime ?? now);
  });
  signal.addEventListener('abort', () => video.cancelVideoFrameCallback(request));
}
