import { stopStream } from './stream.web';
import type { Footage, Recording } from './types';
import { onVideoFrames, video, videoCrop } from './zoomed-video.web';

/** Generous, because the export encodes the footage a second time. */
const VIDEO_BITS_PER_SECOND = 8_000_000;

/** Chromium defaults to VP8, whose software encoder takes enough CPU time to delay the models. */
const H264_MIME_TYPE = 'video/x-matroska;codecs=avc1,opus';

/** The filters made for calls would take a purr for noise. */
const UNFILTERED = { echoCancellation: false, noiseSuppression: false };

async function microphoneTracks(): Promise<MediaStreamTrack[]> {
  try {
    return (await navigator.mediaDevices.getUserMedia({ audio: UNFILTERED })).getAudioTracks();
  } catch {
    return [];
  }
}

/** A track of the picture as the user sees it, zoom included, but unmirrored. */
function filmVideo(signal: AbortSignal): MediaStreamTrack {
  const { videoWidth: width, videoHeight: height } = video;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { alpha: false })!;
  const draw = (): void => {
    const { x, y, w, h } = videoCrop();
    context.drawImage(video, x, y, w, h, 0, 0, width, height);
  };
  draw();
  onVideoFrames(signal, draw);
  return canvas.captureStream().getVideoTracks()[0];
}

export async function record(limitMs: number, cameraClosed: AbortSignal): Promise<Recording> {
  const stream = new MediaStream(await microphoneTracks());
  const running = new AbortController();
  const { signal } = running;
  signal.addEventListener('abort', () => stopStream(stream));

  try {
    cameraClosed.throwIfAborted();
    // The first frame is captured here, before the recorder has started.
    const startT = performance.now();
    stream.addTrack(filmVideo(signal));
    const recorder = new MediaRecorder(stream, {
      mimeType: MediaRecorder.isTypeSupported(H264_MIME_TYPE) ? H264_MIME_TYPE : undefined,
      videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    });
    recorder.start();

    const stop = (): void => recorder.stop();
    const limit = setTimeout(stop, limitMs);
    cameraClosed.addEventListener('abort', stop, { signal });
    video.addEventListener('resize', stop, { signal });
    // The footage is only in memory so far, so the browser asks before a reload.
    addEventListener('beforeunload', (event) => event.preventDefault(), { signal });

    const finished = new Promise<Footage>((resolve) => {
      // With no time slice the data comes once, at the end, after an error too.
      recorder.addEventListener('dataavailable', ({ data: blob }) => {
        clearTimeout(limit);
        running.abort();
        const uri = URL.createObjectURL(blob);
        resolve({ file: { uri, blob }, startT, release: () => URL.revokeObjectURL(uri) });
      });
    });
    return { hasSound: stream.getAudioTracks().length > 0, stop, finished };
  } catch (error) {
    running.abort();
    throw error;
  }
}
