import { KEYPOINT_NAMES, type Point, type PostureClass } from '@/pipeline/types';
import { HEAD_POINT_COUNT, headOf } from '@/pipeline/vision/head';

import type { Analysis } from '../analyze/analyze-frames';
import type { Photo } from './data';
import { foundPose, readPosture, type Reading } from './readings';
import { meanOf, type Tally } from './tally';

const COMMON_POSTURES = ['sitting', 'lying', 'standing'];

export function lastOf({ samples }: Analysis): Reading {
  return samples[samples.length - 1];
}

export function suitsPhoto({ posture, also = [] }: Photo, read: PostureClass | null): boolean {
  return (
    [posture, ...also].some((right) => right === read) ||
    (posture === 'walking' && read === 'standing')
  );
}

/** Call once a picture, however many tables list it. */
export function tallyPresence(tally: Tally, { species }: Photo, analysis: Analysis): void {
  if (species)
    tally.add('photos: found', species, foundPose(lastOf(analysis))?.species === species);
  else tally.add('false bubbles: photos', 'all', analysis.captions.length > 0);
}

export function tallyPosture(tally: Tally, photo: Photo, analysis: Analysis): void {
  const { species, posture } = photo;
  if (!species || !posture) return;
  const read = readPosture(lastOf(analysis));
  tally.add(`recall: ${posture}`, species, read === posture);
  if (posture !== 'unknown') tally.add('photos: posture, any', species, suitsPhoto(photo, read));
  if (COMMON_POSTURES.includes(posture)) {
    tally.add('photos: posture, sit, lie, stand', species, suitsPhoto(photo, read));
  }
}

export function tallyKeypoints(
  tally: Tally,
  { pets, width, height }: Photo,
  analysis: Analysis,
): void {
  if (pets?.length !== 1) return;
  const [{ species, box, keypoints }] = pets;
  if (!box || !keypoints) return;
  const pose = foundPose(lastOf(analysis));
  const within = (share: number, read: Point, label: Point): boolean =>
    Math.hypot(read.x * width - label.x, read.y * height - label.y) <=
    share * Math.max(box[2], box[3]);

  const labelled = KEYPOINT_NAMES.flatMap((name, index) => {
    const point = keypoints[name];
    return point ? { index, x: point[0], y: point[1], visible: point[2] } : [];
  });
  for (const point of labelled.filter(({ visible }) => visible)) {
    tally.add(
      'photos: keypoints close',
      species,
      !!pose && within(0.1, pose.keypoints[point.index], point),
    );
  }
  if (pose && keypoints.nose) {
    const face = labelled.filter(({ index }) => index < HEAD_POINT_COUNT);
    const centre = { x: meanOf(face.map(({ x }) => x)), y: meanOf(face.map(({ y }) => y)) };
    tally.add('photos: on the head', species, within(0.2, headOf(pose, analysis.picture), centre));
  }
}

/** The head's steps from sample to sample after the first second, in the model frame's pixels. */
export function headSteps({ samples, picture }: Analysis): number[] {
  const heads = samples.flatMap(({ t, pose }) => (pose && t >= 1000 ? headOf(pose, picture) : []));
  return heads
    .slice(1)
    .map(({ x, y }, i) =>
      Math.hypot((x - heads[i].x) * picture.width, (y - heads[i].y) * picture.height),
    );
}
