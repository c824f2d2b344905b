import { MIN_CONFIDENCE, POSTURES, type PostureClass } from '../types';

export const SAMPLES_TO_SETTLE = 6;

/** A posture counts as changed only after six confident samples of it in a row. */
export class Settler {
  posture: PostureClass | null = null;
  private leader = -1;
  private streak = 0;

  /** `probabilities` are in the order of `POSTURES`. */
  add(probabilities: Float32Array): void {
    const leader = probabilities.findIndex((probability) => probability >= MIN_CONFIDENCE);
    this.streak = leader === this.leader ? this.streak + 1 : 1;
    this.leader = leader;
    if (leader >= 0 && this.streak >= SAMPLES_TO_SETTLE) this.posture = POSTURES[leader];
  }

  /** A sample without the pet breaks the row. */
  miss(): void {
    this.streak = 0;
  }
}
