import { POSTURES, type PostureClass } from '../types';
import type { RunModel } from '../vision/models';
import type { Observation } from '../vision/observe';
import { PostureFilter } from './filter';
import { mergeGaitsInShortWindow } from './gait';
import { RiseDetector } from './rise';
import { Settler } from './settle';
import { createWindow } from './window';

/** Turns one pet's observations into its settled posture. */
export class PostureClassifier {
  /** The model's latest probability for `posture`. The filtered one is nearly always 1. */
  confidence = 0;
  private readonly slideWindow = createWindow();
  private readonly filter = new PostureFilter();
  private readonly riseDetector = new RiseDetector();
  private readonly settler = new Settler();

  constructor(private readonly runModel: RunModel) {}

  get posture(): PostureClass | null {
    return this.settler.posture;
  }

  async addObservation(observation: Observation): Promise<void> {
    const { rows, durationMs } = this.slideWindow(observation);
    const probabilities = await this.runModel([rows]);
    const likelihoods = mergeGaitsInShortWindow(probabilities, durationMs);
    const filtered = this.filter.addSample(likelihoods, observation.t);
    this.settler.add(this.riseDetector.addSample(filtered));
    this.confidence = this.posture ? probabilities[POSTURES.indexOf(this.posture)] : 0;
  }

  /** Records a sample in which the pet was not found. */
  addMiss(): void {
    this.settler.miss();
    this.confidence = 0;
  }
}
