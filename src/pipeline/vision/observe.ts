import { KEYPOINT_NAMES, type Box } from '../types';
import { boxFromCorners, intersect } from './boxes';
import { letterboxOf } from './letterbox';
import type { ModelFrame, Models } from './models';

// Where each part starts in the keypoint model's output. Posture evidence follows the last.
export const CORNERS_AT = KEYPOINT_NAMES.length * 2;
export const VISIBILITY_AT = CORNERS_AT + 4;
const PRESENCE_AT = VISIBILITY_AT + KEYPOINT_NAMES.length;
const DOG_AT = PRESENCE_AT + 1;

/** The crop's side over the box's longer side, as in training/crops.py. */
const CROP_MARGIN = 1.2;
const MIN_CROP_PIXELS = 32;

/** One unsmoothed look at a pet. Places are in the model frame's pixels. */
export interface Observation {
  t: number;
  /** The keypoint model's whole output, which is also one row of the posture model's input. */
  values: Float32Array;
  box: Box;
  presenceLogit: number;
  dogLogit: number;
}

export async function observe(
  models: Models,
  frame: ModelFrame,
  around: Box,
): Promise<Observation> {
  const x = around.x + around.w / 2;
  const y = around.y + around.h / 2;
  const side = Math.max(Math.max(around.w, around.h) * CROP_MARGIN, MIN_CROP_PIXELS);
  const values = (await models.keypoints([frame.rgb, new Float32Array([x, y, side])])).slice();
  for (let i = 0; i < VISIBILITY_AT; i += 2) {
    values[i] = x + (values[i] * side) / 2;
    values[i + 1] = y + (values[i + 1] * side) / 2;
  }
  const box = intersect(boxFromCorners(values, CORNERS_AT), letterboxOf(frame.picture));
  return { t: frame.t, values, box, presenceLogit: values[PRESENCE_AT], dogLogit: values[DOG_AT] };
}
