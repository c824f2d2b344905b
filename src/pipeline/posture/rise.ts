import { MIN_CONFIDENCE, POSTURES, type PostureClass } from '../types';
import { SAMPLES_TO_SETTLE } from './settle';

const RESTING_POSTURES: PostureClass[] = ['sitting', 'lying'];
const RISEN_POSTURES: PostureClass[] = ['getting_up', 'standing', 'walking'];

function sumProbabilities(probabilities: Float32Array, postures: PostureClass[]): number {
  return postures.reduce((sum, posture) => sum + probabilities[POSTURES.indexOf(posture)], 0);
}

/**
 * A rise often ends before it has lasted enough samples to settle. So a pet's first samples on its
 * feet after resting count as getting up.
 */
export class RiseDetector {
  private restingCount = 0;
  private risenCount = 0;

  /** Returns `probabilities`, with standing and walking moved to getting up during a rise. */
  addSample(probabilities: Float32Array): Float32Array {
    const risenProbability = sumProbabilities(probabilities, RISEN_POSTURES);
    this.risenCount = risenProbability >= MIN_CONFIDENCE ? this.risenCount + 1 : 0;
    if (this.risenCount > SAMPLES_TO_SETTLE) this.restingCount = 0;
    if (sumProbabilities(probabilities, RESTING_POSTURES) >= MIN_CONFIDENCE) this.restingCount++;

    const isRising = this.risenCount > 0 && this.restingCount >= SAMPLES_TO_SETTLE;
    if (!isRising) return probabilities;
    const adjusted = probabilities.slice();
    for (const posture of RISEN_POSTURES) adjusted[POSTURES.indexOf(posture)] = 0;
    adjusted[POSTURES.indexOf('getting_up')] = risenProbability;
    return adjusted;
  }
}
