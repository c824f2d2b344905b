import type { PostureClass, Species } from '@/pipeline/types';

import { tallyClip } from './clip-figures';
import type { Clip } from './data';
import { Tally } from './tally';

const CLIP = {
  species: 'dog',
  segments: [
    { from: 0, to: 5, posture: 'sitting' },
    { from: 5, to: 6, posture: 'unknown' },
    { from: 6, to: 10, posture: 'standing', also: ['walking'] },
  ],
} as Clip;

function figuresOf(
  postureAt: (t: number) => PostureClass | null,
  species: Species = 'dog',
  confidence = 0.6,
) {
  const tally = new Tally();
  const samples = Array.from({ length: 100 }, (_, index) => {
    const t = index * 100;
    return {
      t,
      posture: postureAt(t),
      pose: { t, species, confidence, bbox: { x: 0, y: 0, w: 1, h: 1 }, keypoints: [] },
    };
  });
  tallyClip(tally, CLIP, { samples, captions: [], picture: { width: 1, height: 1 } });
  return Object.fromEntries(
    Object.entries(tally.table()).map(([name, cells]) => [name, cells.dog]),
  );
}

test('the labels themselves score in full, even a little late', () => {
  expect(figuresOf((t) => (t < 600 ? null : t < 6000 ? 'sitting' : 'standing'))).toMatchObject({
    'clips: found': '100.0% (1)',
    'clips: posture': '100.0% (1)',
    'caught: standing': '100.0% (1)',
    'clips: first bubble': '0.0% (1)',
  });
});

test('one answer throughout is right only in its segment and for 1 s after', () => {
  expect(figuresOf(() => 'sitting')['clips: posture']).toBe(`${((41 / 80) * 100).toFixed(1)}% (1)`);
});

test('another right answer counts for posture, but does not catch the segment', () => {
  expect(figuresOf(() => 'walking')).toMatchObject({
    'clips: posture': '50.0% (1)',
    'caught: standing': '0.0% (1)',
  });
});

test('the wrong species is not found, and a weak pose has no posture either', () => {
  expect(figuresOf(() => 'sitting', 'cat')['clips: found']).toBe('0.0% (1)');
  expect(figuresOf(() => 'sitting', 'dog', 0.59)).toMatchObject({
    'clips: found': '0.0% (1)',
    'clips: posture': '0.0% (1)',
  });
});
