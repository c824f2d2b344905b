export const SAMPLES_PER_SECOND = 15;
export const SAMPLE_INTERVAL_MS = 1000 / SAMPLES_PER_SECOND;

/** A pet that has not been seen for this long is gone. */
export const LOST_AFTER_MS = 2000;

/** Camera timestamps wobble; without slack a frame a hair early would halve the rate. */
const EARLY_SLACK_MS = 8;
/** Samples missed in a delay up to this long, such as painting a bubble, are taken from later frames. */
const MAX_DELAY_MS = 3 * SAMPLE_INTERVAL_MS;

/** Returns a test that passes 15 frames a second, on average, from a source of any faster rate. */
export function createSampleGate(): (t: number) => boolean {
  'worklet';
  let dueT = -Infinity;
  return (t) => {
    if (t < dueT - EARLY_SLACK_MS) return false;
    // After a stall the schedule restarts, rather than catching up in a burst.
    dueT = (t - dueT > MAX_DELAY_MS ? t : dueT) + SAMPLE_INTERVAL_MS;
    return true;
  };
}
