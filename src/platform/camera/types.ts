import type { LocalFile } from '@/platform/files/types';
import type { CameraFrame } from '@/platform/models/reader';

export type Facing = 'back' | 'front';

/** `unsupported` is a phone or browser that cannot hand camera frames to the models at all. */
export type CameraProblem = 'denied' | 'missing' | 'busy' | 'unsupported' | 'failed';

export class CameraError extends Error {
  constructor(readonly problem: CameraProblem) {
    super(`The camera could not be opened: ${problem}`);
  }
}

export interface CameraOptions<Frame = CameraFrame> {
  facing: Facing;
  /**
   * Gets up to 15 frames a second, upright and never mirrored. A frame is valid until the promise
   * resolves, and those that come meanwhile are dropped.
   */
  onFrame: (frame: Frame) => Promise<void>;
  /** Trouble after the camera has opened, and null if it passes. */
  onProblem: (problem: CameraProblem | null) => void;
}

export interface Footage {
  /** Upright and unmirrored, like the frames. If the system cut it short it may not open. */
  file: LocalFile;
  /** When its first frame was on screen, by `performance.now()`. */
  startT: number;
  /** Frees its memory, once `file` has been stored. */
  release?: () => void;
}

export interface Recording {
  hasSound: boolean;
  /** It also ends by itself: at its limit, when the picture turns, and when the camera goes. */
  stop: () => void;
  finished: Promise<Footage>;
}

export interface Camera {
  /** Whether the preview is a mirror image of the frames. */
  mirrored: boolean;
  maxZoom: number;
  /** From 1 to `maxZoom`. */
  zoomTo: (factor: number) => void;
  /** Asks for the microphone, and records without sound if that is refused. */
  record: (limitMs: number) => Promise<Recording>;
  close: () => Promise<void>;
}

/**
 * Asks for permission if need be. One camera must have closed before the next is opened.
 * Rejects with a `CameraError` where the cause is known.
 */
export type OpenCamera<Frame = CameraFrame> = (options: CameraOptions<Frame>) => Promise<Camera>;
