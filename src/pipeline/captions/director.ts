import { LOST_AFTER_MS } from '../sampling';
import {
  MIN_CONFIDENCE,
  type Box,
  type CaptionEvent,
  type Frequency,
  type Point,
  type PostureClass,
  type Sample,
  type Size,
  type Species,
  type Timeline,
} from '../types';
import { headOf } from '../vision/head';
import { BUBBLE_MS, captionAt, timelineSince } from './timeline';
import type { Voice } from './voice';

const MIN_GAP_MS: Record<Frequency, number> = { calm: 4000, chatty: 2000 };
/** A bubble with less than this left would be gone from a new recording before it was read. */
const LAST_MOMENT_MS = 1000;
/** A box this near the picture's edge, as a share of the picture, goes on beyond it. */
const EDGE = 0.02;

/** What to tell the user beside the bubble: the hint, to step back, the posture, or nothing. */
export type CaptionStatus = 'no_pet' | 'step_back' | PostureClass | null;

export interface CaptionDirector {
  /** Grows in place. Nothing before the last sample's `t` changes. */
  readonly timeline: Timeline;
  feed(sample: Sample, picture: Size): CaptionEvent | null;
  status(): CaptionStatus;
  /** Captions the present posture again, as soon as the minimum gap allows. */
  anotherLine(): void;
  /** The same, unless a bubble is showing. */
  captionAfresh(): void;
  /** Ends the present bubble and starts anew, with no gap to wait for. */
  setVoice(voice: Voice): void;
  setFrequency(frequency: Frequency): void;
}

export interface DirectorOptions {
  voice: Voice;
  frequency: Frequency;
  /** How much of the past the timeline has to keep; all of it by default. */
  keepMs?: number;
}

/** One unbroken stay of a pet in view. */
interface Sighting {
  lastSeenT: number;
  posture: PostureClass | null;
  isCutOff: boolean;
}

/** Decides when the pet speaks. Its only clock is the samples' `t`. */
export function createCaptionDirector(options: DirectorOptions): CaptionDirector {
  const { keepMs = Infinity } = options;
  let { voice, frequency } = options;
  const timeline: Timeline = { captions: [], heads: [] };
  let nowT = -Infinity;
  let lastCaptionT = -Infinity;
  let sighting: Sighting | null = null;
  /** The posture last captioned. Null when a caption is owed, whatever the posture. */
  let captioned: PostureClass | null = null;

  function endBubble(): void {
    const showing = captionAt(timeline, nowT);
    if (showing) showing.endT = nowT;
    captioned = null;
  }

  function isDue(posture: PostureClass): boolean {
    const isNews = captioned === null || (posture !== captioned && posture !== 'unknown');
    return isNews && nowT - lastCaptionT >= MIN_GAP_MS[frequency];
  }

  function speak(posture: PostureClass, species: Species, anchor: Point): CaptionEvent {
    endBubble();
    const event = { t: nowT, posture, ...voice.say(posture, species), anchor };
    timeline.captions.push({ ...event, endT: nowT + BUBBLE_MS, personality: voice.personality });
    captioned = posture;
    lastCaptionT = nowT;
    return event;
  }

  return {
    timeline,

    feed({ t, pose, posture }, picture) {
      nowT = t;
      if (!pose || pose.confidence < MIN_CONFIDENCE) {
        if (sighting && t - sighting.lastSeenT >= LOST_AFTER_MS) {
          sighting = null;
          endBubble();
        }
        return null;
      }

      sighting = { lastSeenT: t, posture, isCutOff: touchesEdge(pose.bbox) };
      const head = headOf(pose, picture);
      timeline.heads.push({ ...head, t });
      // Waiting for twice the span makes this a rare copy, not one for every sample.
      if (t - timeline.heads[0].t > 2 * keepMs) {
        Object.assign(timeline, timelineSince(timeline, t - keepMs));
      }
      if (!posture || !isDue(posture)) return null;
      return speak(posture, pose.species, { x: head.x, y: head.y });
    },

    status() {
      if (!sighting) return 'no_pet';
      if (sighting.posture === 'unknown' && sighting.isCutOff) return 'step_back';
      return captionAt(timeline, nowT) ? null : sighting.posture;
    },

    anotherLine() {
      captioned = null;
    },

    captionAfresh() {
      if (!captionAt(timeline, nowT + LAST_MOMENT_MS)) captioned = null;
    },

    setVoice(next) {
      if (next === voice) return;
      voice = next;
      lastCaptionT = -Infinity;
      endBubble();
    },

    setFrequency(next) {
      frequency = next;
    },
  };
}

export function timelineOf(samples: Sample[], picture: Size, options: DirectorOptions): Timeline {
  const director = createCaptionDirector(options);
  for (const sample of samples) director.feed(sample, picture);
  return director.timeline;
}

function touchesEdge({ x, y, w, h }: Box): boolean {
  return Math.min(x, y, 1 - x - w, 1 - y - h) < EDGE;
}
