import { MIN_CONFIDENCE, type Species } from '../types';
import type { Detection } from './detect';
import type { Observation } from './observe';

// The two models' logits are pooled with weights fitted on validation photos.
const PRESENCE_WEIGHT = 0.5;
const DETECTOR_WEIGHT = 1.4;
const DOUBT = 0.8;
/**
 * A track's prior keeps it alive through blurred or occluded frames. It grows only with logits above
 * `CONFIDENT_LOGIT`, so that one false positive does not sustain a track.
 */
const MAX_PRIOR_LOGIT = 3.5;
const CONFIDENT_LOGIT = 0.4;
const PRIOR_GROWTH_RATE = 0.25;
/** What a detector that sees nothing here counts as. */
const UNSEEN_LOGIT = -1.5;
/** One frame, however sure, can say no more than this. */
const MAX_LOGIT = 5;
const PRESENCE_MEMORY_MS = 150;
const SPECIES_MEMORY_MS = 4000;
/** The detector runs once for this many observations, so both models get an equal say. */
const DETECTION_SPECIES_VOTES = 9;

export function sigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

function bounded(logit: number): number {
  return Math.max(-MAX_LOGIT, Math.min(MAX_LOGIT, logit));
}

function pooled(observation: Observation, detectorLogit: number): number {
  return observation.presenceLogit * PRESENCE_WEIGHT + detectorLogit * DETECTOR_WEIGHT - DOUBT;
}

/** Whether a track is on a pet, and on which kind, from all that has been seen of it. */
export class Belief {
  private t: number;
  private petLogit: number;
  private detectorLogit: number;
  private dogVotes: number;
  private priorLogit: number;

  /** `earlier` is the belief in a pet that was lost a moment ago, which this may be again. */
  constructor(detection: Detection, observation: Observation, earlier?: Belief) {
    this.t = observation.t;
    this.detectorLogit = detection.petLogit;
    this.priorLogit = (earlier?.priorLogit ?? 0) / 2;
    this.petLogit = bounded(pooled(observation, detection.petLogit) + this.priorLogit);
    this.dogVotes = bounded(observation.dogLogit) + bounded(detection.dogLogit) * 0.4;
    this.dogVotes += earlier?.dogVotes ?? 0;
  }

  get confidence(): number {
    return sigmoid(this.petLogit);
  }

  get isPet(): boolean {
    return this.confidence >= MIN_CONFIDENCE;
  }

  get species(): Species {
    return this.dogVotes > 0 ? 'dog' : 'cat';
  }

  addObservation(observation: Observation): void {
    const elapsedMs = observation.t - this.t;
    this.t = observation.t;
    const frameLogit = pooled(observation, this.detectorLogit);
    const priorGrowth = Math.max(frameLogit - CONFIDENT_LOGIT, 0) * PRIOR_GROWTH_RATE;
    this.priorLogit = Math.min(this.priorLogit + priorGrowth, MAX_PRIOR_LOGIT);
    const logit = bounded(frameLogit + this.priorLogit);
    this.petLogit = logit + (this.petLogit - logit) * Math.exp(-elapsedMs / PRESENCE_MEMORY_MS);
    this.dogVotes *= Math.exp(-elapsedMs / SPECIES_MEMORY_MS);
    this.dogVotes += bounded(observation.dogLogit) * sigmoid(observation.presenceLogit);
  }

  addDetection(detection: Detection | undefined): void {
    this.detectorLogit = detection?.petLogit ?? UNSEEN_LOGIT;
    this.dogVotes += bounded(detection?.dogLogit ?? 0) * DETECTION_SPECIES_VOTES;
  }
}
