import type { Box } from '../types';
import { areaOf, boxFromCorners, intersect, overlapOf } from './boxes';
import { letterboxOf } from './letterbox';
import type { ModelFrame, Models } from './models';

/** The box is in the model frame's pixels. */
export interface Detection {
  petLogit: number;
  dogLogit: number;
  box: Box;
}

const ROW_LENGTH = 6;
/** Low, because the keypoint model checks each find. */
const MIN_PET_LOGIT = -1.6;
const SAME_PET_OVERLAP = 0.45;

/** What may be pets, the likeliest first. */
export async function detect(models: Models, frame: ModelFrame): Promise<Detection[]> {
  const rows = await models.detector([frame.rgb]);
  const picture = letterboxOf(frame.picture);
  const found: Detection[] = [];
  for (let row = 0; row < rows.length && rows[row] > MIN_PET_LOGIT; row += ROW_LENGTH) {
    const box = intersect(boxFromCorners(rows, row + 2), picture);
    if (areaOf(box) > 0 && found.every((other) => overlapOf(box, other.box) < SAME_PET_OVERLAP)) {
      found.push({ petLogit: rows[row], dogLogit: rows[row + 1], box });
    }
  }
  return found;
}
