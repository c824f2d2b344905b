import { LOST_AFTER_MS } from '../sampling';
import { Belief } from './belief';
import { areaOf, intersect, overlapOf } from './boxes';
import { detect, type Detection } from './detect';
import type { ModelFrame, Models } from './models';
import { observe } from './observe';
import { Track } from './track';

const REDETECT_MS = 580;
/** A search costs up to four times as much as tracking, so a failed one skips the next sample. */
const SEARCH_RETRY_MS = 100;
/** Another pet takes over when it has this many times the area, in this many detections in a row. */
const CLEARLY_LARGER = 1.3;
const STEADILY_LARGER = 2;
const SAME_PET_OVERLAP = 0.3;
/** A find much weaker than the best is more often half a sofa than a larger pet. */
const CONTENDER_LOGIT_GAP = 0.7;
const MAX_CANDIDATES = 2;

function largestFirst(detections: Detection[]): Detection[] {
  return detections
    .filter(({ petLogit }) => petLogit > Math.min(detections[0].petLogit - CONTENDER_LOGIT_GAP, 0))
    .sort((a, b) => areaOf(b.box) - areaOf(a.box));
}

/** Finds the largest pet, then follows it with the keypoint model alone between detections. */
export class Tracker {
  private track: Track | undefined;
  private seenT = -Infinity;
  private detectedT = -Infinity;
  private failedSearchT = -Infinity;
  private timesOutgrown = 0;
  private petsSeen = 0;

  constructor(private readonly models: Models) {}

  /** The track, if its pet is in this frame. */
  async follow(frame: ModelFrame): Promise<Track | undefined> {
    if (frame.t - this.seenT >= LOST_AFTER_MS) this.track = undefined;
    if (this.track?.belief.isPet) this.track.add(await observe(this.models, frame, this.track.aim));

    if (!this.track?.belief.isPet) await this.search(frame);
    else if (frame.t - this.detectedT >= REDETECT_MS) await this.review(frame, this.track);

    if (!this.track?.belief.isPet) return undefined;
    this.seenT = frame.t;
    return this.track;
  }

  private detect(frame: ModelFrame): Promise<Detection[]> {
    this.detectedT = frame.t;
    return detect(this.models, frame);
  }

  private async search(frame: ModelFrame): Promise<void> {
    if (frame.t - this.failedSearchT < SEARCH_RETRY_MS) return;
    for (const detection of largestFirst(await this.detect(frame)).slice(0, MAX_CANDIDATES)) {
      const nearby = this.track && overlapOf(detection.box, this.track.aim) > 0;
      if (await this.tryToStart(frame, detection, nearby ? this.track : undefined)) return;
    }
    this.failedSearchT = frame.t;
  }

  private async review(frame: ModelFrame, track: Track): Promise<void> {
    const detections = await this.detect(frame);
    const { box } = track.latest;
    const own = detections.find((found) => overlapOf(found.box, box) > SAME_PET_OVERLAP);
    track.belief.addDetection(own);

    const rival = largestFirst(detections).find((found) => found !== own);
    const outgrown = rival && areaOf(rival.box) > areaOf(own?.box ?? box) * CLEARLY_LARGER;
    this.timesOutgrown = outgrown ? this.timesOutgrown + 1 : 0;
    if (!outgrown) return;
    // A track with no find of its own, inside a larger one, has shrunk onto a part of that pet.
    if (!own && areaOf(intersect(box, rival.box)) > areaOf(box) * 0.7) {
      await this.tryToStart(frame, rival, track);
    } else if (this.timesOutgrown >= STEADILY_LARGER) {
      await this.tryToStart(frame, rival);
    }
  }

  private async tryToStart(frame: ModelFrame, found: Detection, sameAs?: Track): Promise<boolean> {
    const observation = await observe(this.models, frame, found.box);
    const belief = new Belief(found, observation, sameAs?.belief);
    if (!belief.isPet) return false;
    this.track = new Track(sameAs?.petNumber ?? ++this.petsSeen, belief, observation);
    this.timesOutgrown = 0;
    return true;
  }
}
