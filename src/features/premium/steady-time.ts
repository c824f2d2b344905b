import * as z from 'zod/mini';

/** A reading of a clock that the user cannot turn back. */
export const steadyTimeSchema = z.object({
  nowMs: z.number(),
  /** What the device's own clock said at that moment. */
  deviceMs: z.number(),
});
export type SteadyTime = z.infer<typeof steadyTimeSchema>;

/**
 * Moves on by as much as the device's clock has, and never by less than `runningMs`, the time
 * for which the app has itself been running since the last reading. Merely keeping the latest time
 * seen would not do: a clock set back a year would then stop time for a year.
 */
export function advance(last: SteadyTime, deviceMs: number, runningMs: number): SteadyTime {
  return { nowMs: last.nowMs + Math.max(deviceMs - last.deviceMs, runningMs), deviceMs };
}
