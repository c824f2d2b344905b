import type { PostureClass } from '@/pipeline/types';

import { postureSpans } from './posture-spans';

test('spans follow the settled posture, with a gap where there is none', () => {
  const postures: (PostureClass | null)[] = [null, 'lying', 'lying', 'sitting', null, 'sitting'];
  const samples = postures.map((posture, i) => ({
    t: i * 100,
    posture,
    pose: null,
    postureConfidence: 1,
  }));
  expect(postureSpans(samples, 640)).toEqual([
    { t: 100, endT: 300, posture: 'lying' },
    { t: 300, endT: 400, posture: 'sitting' },
    { t: 500, endT: 640, posture: 'sitting' },
  ]);
});
