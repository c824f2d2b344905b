import { SAMPLE_INTERVAL_MS } from '../sampling';
import { POSTURES, type PostureClass } from '../types';

/** Far below the true rate of posture changes, because consecutive windows share their errors. */
const CHANGE_PROBABILITY = 1e-6;
/** A few steps or a rise would end before their evidence outweighed `CHANGE_PROBABILITY`. */
const FAST_CHANGE_PROBABILITY = 0.02;
const FAST_CHANGES: [from: PostureClass, to: PostureClass][] = [
  ['standing', 'walking'],
  ['walking', 'standing'],
  ['lying', 'getting_up'],
  ['sitting', 'getting_up'],
  ['getting_up', 'sitting'],
  ['getting_up', 'standing'],
  ['getting_up', 'walking'],
];
/** After a gap, a sample counts for the skipped ones too, up to this many. */
const MAX_SAMPLE_WEIGHT = 3;

/** Returns each posture's relative probability in the next sample, before its evidence. */
function predictNextSample(estimate: Float32Array): Float32Array {
  const prior = estimate.map((probability) => probability + CHANGE_PROBABILITY);
  for (const [from, to] of FAST_CHANGES) {
    prior[POSTURES.indexOf(to)] += estimate[POSTURES.indexOf(from)] * FAST_CHANGE_PROBABILITY;
  }
  return prior;
}

/** A hidden Markov model's forward filter: weak evidence adds up, and brief errors are ignored. */
export class PostureFilter {
  private estimate = new Float32Array(POSTURES.length);
  private previousT = -Infinity;

  /** The model's probabilities and the result are both in the order of `POSTURES`. */
  addSample(probabilities: Float32Array, t: number): Float32Array {
    const weight = Math.min((t - this.previousT) / SAMPLE_INTERVAL_MS, MAX_SAMPLE_WEIGHT);
    const prior = predictNextSample(this.estimate);
    const scores = probabilities.map((probability, index) => prior[index] * probability ** weight);
    const total = scores.reduce((sum, score) => sum + score);
    this.estimate = scores.map((score) => score / total);
    this.previousT = t;
    return this.estimate;
  }
}
