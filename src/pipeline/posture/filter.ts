import { SAMPLE_INTERVAL_MS } from '../sampling';
import { POSTURES } from '../types';

/** Far below the true rate of posture changes, because consecutive windows share their errors. */
const CHANGE_PROBABILITY = 1e-6;
/** After a gap, a sample counts for the skipped ones too, up to this many. */
const MAX_SAMPLE_WEIGHT = 3;

/** A hidden Markov model's forward filter: weak evidence adds up, and brief errors are ignored. */
export class PostureFilter {
  private estimate = new Float32Array(POSTURES.length);
  private previousT = -Infinity;

  /** The model's probabilities and the result are both in the order of `POSTURES`. */
  addSample(probabilities: Float32Array, t: number): Float32Array {
    const weight = Math.min((t - this.previousT) / SAMPLE_INTERVAL_MS, MAX_SAMPLE_WEIGHT);
    const scores = probabilities.map(
      (probability, index) => (this.estimate[index] + CHANGE_PROBABILITY) * probability ** weight,
    );
    const total = scores.reduce((sum, score) => sum + score);
    this.estimate = scores.map((score) => score / total);
    this.previousT = t;
    return this.estimate;
  }
}
