import { KEYPOINT_NAMES, type PoseFrame, type PostureClass, type Sample } from '@/pipeline/types';

/** A dog in plain view, with its head at (0.5, 0.4). */
export function sighting(
  t: number,
  posture: PostureClass | null,
  pose?: Partial<PoseFrame>,
): Sample {
  const keypoints = KEYPOINT_NAMES.map((name, index) => ({
    name,
    x: 0.5,
    y: 0.36 + index * 0.02,
    score: 0.9,
  }));
  const bbox = { x: 0.3, y: 0.3, w: 0.4, h: 0.5 };
  return {
    t,
    pose: { t, species: 'dog', confidence: 0.9, bbox, keypoints, ...pose },
    posture,
    postureConfidence: 0.87,
  };
}
