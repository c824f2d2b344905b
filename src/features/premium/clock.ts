import { createCollection } from '@/platform/storage/collection';

import { advance, steadyTimeSchema, type SteadyTime } from './steady-time';

const stored = createCollection({
  name: 'clock',
  version: 1,
  schema: steadyTimeSchema,
  keptOnErase: true,
});

/** The two clocks round differently. Counting only larger gaps keeps that from adding up. */
const JITTER_MS = 50;

let reading: SteadyTime;
let readAtMs: number;

function resume(from: SteadyTime): void {
  reading = from;
  readAtMs = performance.now();
}

/** Takes the payment service's word for the time, which mends any error in either direction. */
export function setClock(nowMs: number): void {
  resume({ nowMs, deviceMs: Date.now() });
}
setClock(Date.now());

export const clockReady: Promise<void> = stored.ready.then(() => {
  const { last } = stored.useStore.getState().records;
  if (last) resume(last);
});

/** The time by which Premium is judged. */
export function readClock(): number {
  resume(advance(reading, Date.now(), Math.max(0, performance.now() - readAtMs - JITTER_MS)));
  return reading.nowMs;
}

/** Lets the next launch see that the device's clock was turned back in between. */
export function saveClock(): Promise<boolean> {
  readClock();
  return stored.put('last', reading);
}
