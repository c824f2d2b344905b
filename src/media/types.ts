import type { BubblePictures } from '@/pipeline/bubble/layers';
import type { Sample, Size, Timeline } from '@/pipeline/types';
import type { LocalFile } from '@/platform/files';

/** Analysis and export use this much of a video, from its start. */
export const MAX_VIDEO_MS = 180_000;

/** The longest side that opens, in pixels. 8K cinema is 8192 by 4320. */
export const MAX_PICTURE_SIDE = 8192;

/** The size is that of the upright picture, in square pixels. */
export interface VideoInfo extends Size {
  /** Of the whole file, also beyond `MAX_VIDEO_MS`. */
  durationMs: number;
  hasAudio: boolean;
}

export interface ExportedVideo extends VideoInfo {
  /** A temporary file, reopened and checked. The caller moves or removes it. */
  path: string;
}

export interface Overlay {
  timeline: Timeline;
  /** In the order of `timeline.captions`. */
  bubbles: BubblePictures[];
}

export interface JobOptions {
  signal?: AbortSignal;
}

export interface AnalyseOptions extends JobOptions {
  /** Batches come in order. The last has `analysedMs` at the end of the part that is used. */
  onSamples: (samples: Sample[], analysedMs: number) => void;
}

export interface ExportOptions extends JobOptions {
  overlay: Overlay;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ThumbnailOptions extends JobOptions {
  atMs: number;
}

/**
 * Times are on a player's clock. A cancelled job rejects with an error named `AbortError`, a failed
 * one with a `VideoError`, and neither leaves a file behind.
 */
export interface VideoEngine {
  /** Starts the engine and compiles the models, so that the next analysis need not wait for them. */
  warmUp: () => void;
  probe: (file: LocalFile, options?: JobOptions) => Promise<VideoInfo>;
  analyse: (file: LocalFile, options: AnalyseOptions) => Promise<void>;
  export: (file: LocalFile, options: ExportOptions) => Promise<ExportedVideo>;
  /** Resolves to the path of a temporary JPEG. */
  thumbnail: (file: LocalFile, options: ThumbnailOptions) => Promise<string>;
}
