import { KEYPOINT_NAMES, type Box, type PoseFrame, type Size } from '../types';
import { sigmoid, type Belief } from './belief';
import { boxFromCorners, intersect } from './boxes';
import { letterboxOf } from './letterbox';
import { CORNERS_AT, VISIBILITY_AT, type Observation } from './observe';
import { createOneEuro } from './one-euro';

/** One pet followed from frame to frame: where to look next, and its smoothed pose. */
export class Track {
  private readonly smoothPlaces = createOneEuro({ minCutoffHz: 0.4, beta: 8 });
  private readonly smoothCrop = createOneEuro({ minCutoffHz: 0.8, beta: 10 });
  private places!: Float32Array;
  /** The box to crop around in the next frame. */
  aim!: Box;
  latest!: Observation;

  constructor(
    readonly petNumber: number,
    readonly belief: Belief,
    first: Observation,
  ) {
    this.moveTo(first);
  }

  add(observation: Observation): void {
    this.belief.addObservation(observation);
    this.moveTo(observation);
  }

  private moveTo(observation: Observation): void {
    const { t, values, box } = observation;
    const bodyLength = Math.max(box.w, box.h, 1);
    this.latest = observation;
    this.places = this.smoothPlaces(values.subarray(0, VISIBILITY_AT), t, bodyLength);
    const corners = this.smoothCrop(values.subarray(CORNERS_AT, VISIBILITY_AT), t, bodyLength);
    this.aim = boxFromCorners(corners, 0);
  }

  poseIn(picture: Size): PoseFrame {
    const bounds = letterboxOf(picture);
    const { x, y, w, h } = bounds;
    const box = intersect(boxFromCorners(this.places, CORNERS_AT), bounds);
    return {
      t: this.latest.t,
      species: this.belief.species,
      confidence: this.belief.confidence,
      bbox: { x: (box.x - x) / w, y: (box.y - y) / h, w: box.w / w, h: box.h / h },
      keypoints: KEYPOINT_NAMES.map((name, index) => ({
        name,
        x: (this.places[index * 2] - x) / w,
        y: (this.places[index * 2 + 1] - y) / h,
        score: sigmoid(this.latest.values[VISIBILITY_AT + index]),
      })),
    };
  }
}
