import { POSTURES } from '../types';

const MIN_STRIDE_WINDOW_MS = 250;
const STANDING_INDEX = POSTURES.indexOf('standing');
const WALKING_INDEX = POSTURES.indexOf('walking');

/**
 * A window too short to show a stride makes a walking pet look as if it stands. For such a window,
 * both postures get their combined probability, so that later samples decide between them.
 */
export function mergeGaitsInShortWindow(
  probabilities: Float32Array,
  windowDurationMs: number,
): Float32Array {
  if (windowDurationMs >= MIN_STRIDE_WINDOW_MS) return probabilities;
  const onFeetProbability = probabilities[STANDING_INDEX] + probabilities[WALKING_INDEX];
  const merged = probabilities.slice();
  merged[STANDING_INDEX] = onFeetProbability;
  merged[WALKING_INDEX] = onFeetProbability;
  return merged;
}
