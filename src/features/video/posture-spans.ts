import type { PostureClass, Sample } from '@/pipeline/types';

export interface PostureSpan {
  t: number;
  endT: number;
  posture: PostureClass;
}

/** Runs of one settled posture. A sample holds until the next one, and the last until `endT`. */
export function postureSpans(samples: Sample[], endT: number): PostureSpan[] {
  const changes = samples.filter(({ posture }, i) => posture !== samples[i - 1]?.posture);
  return changes.flatMap(({ t, posture }, i) =>
    posture ? [{ t, endT: changes[i + 1]?.t ?? endT, posture }] : [],
  );
}
