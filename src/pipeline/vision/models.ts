import type { Size } from '../types';

export const MODEL_NAMES = ['detector', 'keypoints', 'posture'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

/**
 * Runs `assets/models/<name>.tflite`. Inputs come in the file's order, each filling its whole
 * buffer. Every model has one output, which need only stay valid until that model's next run.
 */
export type RunModel = (inputs: (Uint8Array | Float32Array)[]) => Promise<Float32Array>;
export type Models = Record<ModelName, RunModel>;

export const FRAME_SIDE = 640;

export interface ModelFrame {
  /** In ms, on any clock that does not go back. */
  t: number;
  /** `FRAME_SIDE` squared RGB pixels: the upright picture, scaled to fit and centred on black. */
  rgb: Uint8Array;
  /** The upright picture's size before scaling. Only its aspect ratio matters. */
  picture: Size;
}
