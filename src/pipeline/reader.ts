import { PostureClassifier } from './posture/classifier';
import { LOST_AFTER_MS } from './sampling';
import type { Sample } from './types';
import type { ModelFrame, Models } from './vision/models';
import { Tracker } from './vision/tracker';

export interface PetReader {
  /** Wait for each call to finish before the next. */
  read(frame: ModelFrame): Promise<Sample>;
}

/** The vision and posture stages together, for one camera session or one video. */
export function createPetReader(models: Models): PetReader {
  const tracker = new Tracker(models);
  let classifier = new PostureClassifier(models.posture);
  let petNumber = 0;
  let seenT = -Infinity;

  return {
    async read(frame) {
      const { t } = frame;
      const track = await tracker.follow(frame);
      if (track ? track.petNumber !== petNumber : t - seenT >= LOST_AFTER_MS) {
        classifier = new PostureClassifier(models.posture);
      }
      if (track) {
        petNumber = track.petNumber;
        seenT = t;
        await classifier.addObservation(track.latest);
      } else {
        classifier.addMiss();
      }
      const pose = track?.poseIn(frame.picture) ?? null;
      return { t, pose, posture: classifier.posture, postureConfidence: classifier.confidence };
    },
  };
}
