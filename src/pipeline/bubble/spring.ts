/** A critically damped spring on one number: it eases in and out and does not swing. */
export interface Spring {
  value: number;
  velocity: number;
  target: number;
}

export function springAt(value: number): Spring {
  return { value, velocity: 0, target: value };
}

/** Exact for any step, so the path is the same at every frame rate. */
export function advance(spring: Spring, elapsedMs: number, lagMs: number): void {
  const rate = 2 / lagMs;
  const offset = spring.value - spring.target;
  const drift = spring.velocity + rate * offset;
  const decay = Math.exp(-rate * elapsedMs);
  spring.value = spring.target + (offset + drift * elapsedMs) * decay;
  spring.velocity = (spring.velocity - rate * drift * elapsedMs) * decay;
}

/** Pulls the target along as if on a lead of length `slack`, so smaller wobbles move nothing. */
export function tug(spring: Spring, towards: number, slack: number): void {
  spring.target = clamp(spring.target, towards - slack, towards + slack);
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(Math.max(value, low), high);
}
