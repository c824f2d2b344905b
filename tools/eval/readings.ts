import { MIN_CONFIDENCE, type PoseFrame, type PostureClass } from '@/pipeline/types';

import type { Analysis } from '../analyze/analyze-frames';

export type Reading = Analysis['samples'][number];

export function foundPose({ pose }: Reading): PoseFrame | null {
  return pose && pose.confidence >= MIN_CONFIDENCE ? pose : null;
}

/** A settled posture outlives a lost pet for a while, but does not count without one. */
export function readPosture(reading: Reading): PostureClass | null {
  return foundPose(reading) && reading.posture;
}
