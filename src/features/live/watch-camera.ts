import type { Sample, Size } from '@/pipeline/types';
import { openCamera } from '@/platform/camera/camera';
import { type Camera, CameraError, type CameraProblem, type Facing } from '@/platform/camera/types';
import { type CameraFrame, openReader } from '@/platform/models/reader';
import type { ReadFrame } from '@/platform/models/types';

export type LiveProblem = CameraProblem | 'models';

interface Watcher {
  onOpen: (camera: Camera) => void;
  /** `sample.t` is the moment it arrived, by `performance.now()`: when the user sees its effect. */
  onSample: (sample: Sample, picture: Size) => void;
  onProblem: (problem: LiveProblem | null) => void;
}

/** Settles when the last visit has let go of the camera. */
let released = Promise.resolve();

/** Opens the camera and reads its frames, until the returned function is called or it fails. */
export function watchCamera(facing: Facing, watcher: Watcher): () => void {
  let watching = true;
  let stop!: () => void;
  const stopped = new Promise<void>((resolve) => {
    stop = () => {
      watching = false;
      resolve();
    };
  });

  function onProblem(problem: LiveProblem | null): void {
    if (!watching) return;
    // A busy camera is held on to, so that it resumes when the other app lets go.
    if (problem && problem !== 'busy') stop();
    watcher.onProblem(problem);
  }

  let read: ReadFrame<CameraFrame> | undefined;
  openReader().then(
    (reader) => (read = reader),
    () => onProblem('models'),
  );

  async function onFrame(frame: CameraFrame): Promise<void> {
    const sample = await read?.(frame).catch(() => onProblem('models'));
    if (sample && watching) watcher.onSample({ ...sample, t: performance.now() }, frame.picture);
  }

  released = released
    .then(async () => {
      if (!watching) return;
      const camera = await openCamera({ facing, onFrame, onProblem });
      if (watching) watcher.onOpen(camera);
      await stopped;
      await camera.close();
    })
    .catch((error) => onProblem(error instanceof CameraError ? error.problem : 'failed'));

  return stop;
}
