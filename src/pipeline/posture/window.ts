import { SAMPLE_INTERVAL_MS } from '../sampling';
import type { Observation } from '../vision/observe';

export const WINDOW_MS = 500;
export const WINDOW_ROWS = 8;

type Timed = Pick<Observation, 't' | 'values'>;

export interface PostureWindow {
  /** The posture model's input: rows a sample apart, oldest first. */
  rows: Float32Array;
  /** From the oldest observation in the window to the newest. */
  durationMs: number;
}

/**
 * Returns a function that adds an observation and gives the last half second. Rows are blended by
 * time, so a slow phone's window moves like a fast one's, and a part-filled window repeats its first
 * observation.
 */
export function createWindow(): (observation: Timed) => PostureWindow {
  let recent: Timed[] = [];
  return (observation) => {
    recent = recent.filter(({ t }) => observation.t - t <= WINDOW_MS);
    recent.push(observation);
    const width = observation.values.length;
    const rows = new Float32Array(WINDOW_ROWS * width);
    for (let row = 0, next = 0; row < WINDOW_ROWS; row++) {
      const t = observation.t - (WINDOW_ROWS - 1 - row) * SAMPLE_INTERVAL_MS;
      while (recent[next].t < t) next++;
      const { t: afterT, values: after } = recent[next];
      const { t: beforeT, values: before } = recent[Math.max(next - 1, 0)];
      const back = next === 0 ? 0 : (afterT - t) / (afterT - beforeT);
      for (let i = 0; i < width; i++)
        rows[row * width + i] = after[i] + (before[i] - after[i]) * back;
    }
    return { rows, durationMs: observation.t - recent[0].t };
  };
}
