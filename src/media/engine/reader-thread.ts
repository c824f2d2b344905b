import type { Sample } from '@/pipeline/types';
import type { ModelFrame } from '@/pipeline/vision/models';
import { workerPort } from '../ports';
import { connect } from '../protocol';
import { VideoError } from '../video-error';
import type { ReaderCalls } from './serve-reader';

export interface CanvasFrame extends Omit<ModelFrame, 'rgb'> {
  rgba: Uint8Array;
}

/** The models, on a thread of their own, for one video. Stopping it gives their memory back. */
export interface ReaderThread {
  /** Takes the frame's pixels away. Frames are read in the order given. */
  read: (frame: CanvasFrame) => Promise<Sample>;
  stop: () => void;
}

/** `assets` is whatever the worker's own loader needs. `onLoadEnd` runs on success, failure or stop. */
export function startReaderThread<Assets>(
  worker: Worker,
  assets: Promise<Assets>,
  onLoadEnd = (): void => {},
): ReaderThread {
  const thread = connect<ReaderCalls<unknown>>(workerPort(worker), {});
  worker.addEventListener('error', (event) => {
    thread.$close(new VideoError('interrupted', { cause: event.message }));
  });
  const loaded = assets.then((all) => thread.load(all));
  // A load error surfaces in `read`, since a preloaded thread has no caller yet.
  loaded.then(onLoadEnd, onLoadEnd);

  return {
    read: ({ rgba, ...frame }) => loaded.then(() => thread.read(frame, rgba)),
    stop() {
      worker.terminate();
      onLoadEnd();
    },
  };
}
