import { createBirpc, type BirpcReturn } from 'birpc';
import type { BubblePictures } from '@/pipeline/bubble/layers';
import type { Sample, Size, Timeline } from '@/pipeline/types';
import type { ModelName } from '@/pipeline/vision/models';
import type { VideoInfo } from './types';
import { VideoError } from './video-error';

/** The most that one message carries. Coding more as base64 would make a phone drop frames. */
export const CHUNK_BYTES = 256 * 1024;

/** A file that the app holds open for one job. The engine knows no paths or URLs. */
export interface RemoteFile {
  job: number;
  size: number;
}

/** An overlay without its pictures, which the engine fetches as it comes to them. */
export interface OverlayPlan {
  timeline: Timeline;
  sizes: Size[];
}

export interface EngineCalls {
  warmUp: () => void;
  probe: (file: RemoteFile) => Promise<VideoInfo>;
  analyse: (file: RemoteFile) => Promise<void>;
  /** Resolves to what the written file should turn out to be. */
  export: (file: RemoteFile, overlay: OverlayPlan) => Promise<VideoInfo>;
  thumbnail: (file: RemoteFile, atMs: number) => Promise<void>;
  cancel: (job: number) => void;
}

/** What a running job asks of the app. */
export interface JobCalls {
  read: (job: number, start: number, end: number) => Promise<Uint8Array<ArrayBuffer>>;
  write: (job: number, position: number, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  bubble: (job: number, index: number) => BubblePictures['layers'];
  samples: (job: number, samples: Sample[], analysedMs: number) => void;
  progress: (job: number, fraction: number) => void;
}

export interface AppCalls extends JobCalls {
  /** The engine's first message. `missing` lists the web features that it needs and lacks. */
  ready: (missing: string[]) => void;
  /** Resets the stall timeout while a browser downloads the models. */
  keepAlive: () => void;
}

/** The phones' page can load nothing by itself, so the app hands it the models. */
export interface ModelCalls {
  /** The chunk from `start`, which is empty past the end. */
  model: (name: ModelName, start: number) => Promise<Uint8Array<ArrayBuffer>>;
}

/** Carries plain data and `Uint8Array`s. Posting may take an array's buffer away. */
export interface Port {
  post: (message: unknown) => void;
  listen: (listener: (message: unknown) => void) => void;
}

export type Remote<Calls extends object> = BirpcReturn<Calls, object>;

type Failure = Pick<VideoError, 'reason' | 'detail' | 'cause'>;

function flatten(error: unknown): Failure {
  const { reason, detail, cause } = VideoError.from(error, 'failed');
  return { reason, detail, cause: cause instanceof Error ? String(cause) : cause };
}

/** Serves `local` on the port. Whatever is thrown at one end is a `VideoError` at the other. */
export function connect<Calls extends object>(port: Port, local: object): Remote<Calls> {
  return createBirpc<Calls, object>(local, {
    post: port.post,
    on: port.listen,
    timeout: -1,
    serialize: (message: { e?: unknown }) =>
      message.e ? { ...message, e: flatten(message.e) } : message,
    deserialize: (message: { e?: Failure }) =>
      message.e ? { ...message, e: new VideoError(message.e.reason, message.e) } : message,
  });
}
