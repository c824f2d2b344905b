import type { PostureClass } from '@/pipeline/types';

import type { Analysis } from '../analyze/analyze-frames';
import type { Clip, Segment } from './data';
import { foundPose, readPosture, type Reading } from './readings';
import { meanOf, type Tally } from './tally';

// A posture may be read this early or late, which allows for the window and the smoothing.
const EARLY_MS = 300;
const LATE_MS = 1000;
const FIRST_SECOND_MS = 1000;
const SHORTEST_CAUGHT_MS = 700;

function isLabelled({ posture }: Segment): boolean {
  return posture !== 'unknown' && posture !== 'absent';
}

function segmentAt(clip: Clip, t: number): Segment | undefined {
  return clip.segments.find(({ from, to }) => from * 1000 <= t && t < to * 1000);
}

function reaches({ from, to }: Segment, t: number): boolean {
  return from * 1000 - EARLY_MS <= t && t <= to * 1000 + LATE_MS;
}

function isRight(clip: Clip, posture: PostureClass | null, t: number): boolean {
  if (!posture || posture === 'unknown') return false;
  return clip.segments.some(
    (segment) =>
      reaches(segment, t) && [segment.posture, ...(segment.also ?? [])].includes(posture),
  );
}

export interface Judged extends Reading {
  label: string;
  right: boolean;
}

function labelledSamples(clip: Clip, { samples }: Analysis): Judged[] {
  return samples.flatMap((sample) => {
    const segment = segmentAt(clip, sample.t);
    if (!segment || !isLabelled(segment)) return [];
    return {
      ...sample,
      label: segment.posture,
      right: isRight(clip, readPosture(sample), sample.t),
    };
  });
}

/** The samples that the posture figure counts. */
export function judgedSamples(clip: Clip, analysis: Analysis): Judged[] {
  return labelledSamples(clip, analysis).filter(({ t }) => t >= FIRST_SECOND_MS);
}

export function tallyTracking(tally: Tally, clip: Clip, analysis: Analysis, title: string): void {
  const found = labelledSamples(clip, analysis).map(
    (sample) => foundPose(sample)?.species === clip.species,
  );
  const right = judgedSamples(clip, analysis).map((sample) => sample.right);
  if (found.length > 0) tally.add(`${title}: found`, clip.species, meanOf(found));
  if (right.length > 0) tally.add(`${title}: posture`, clip.species, meanOf(right));
}

export function tallyClip(tally: Tally, clip: Clip, analysis: Analysis): void {
  const { samples, captions } = analysis;
  if (clip.species === 'none') return tally.add('false bubbles: clips', 'all', captions.length > 0);
  tallyTracking(tally, clip, analysis, 'clips');

  for (const { t, posture } of captions) {
    if (segmentAt(clip, t)?.posture === 'unknown') continue;
    tally.add('clips: captions right', clip.species, isRight(clip, posture, t));
  }
  for (const segment of clip.segments.filter(isLabelled)) {
    const lengthMs = Math.round((segment.to - segment.from) * 1000);
    if (lengthMs >= SHORTEST_CAUGHT_MS || segment.posture === 'getting_up') {
      const caught = samples.some(
        (sample) => reaches(segment, sample.t) && readPosture(sample) === segment.posture,
      );
      tally.add(`caught: ${segment.posture}`, clip.species, caught);
    }
    if (segment === clip.segments[0] && lengthMs >= FIRST_SECOND_MS) {
      tally.add(
        'clips: first bubble',
        clip.species,
        captions.some(({ t }) => t <= FIRST_SECOND_MS),
      );
    }
  }
}
