import fc from 'fast-check';

import { POSTURES } from '../types';
import { Settler } from './settle';

test('the settled posture is that of the latest six in a row at 0.6 or more', () => {
  const run = fc.record({
    posture: fc.constantFrom('sitting', 'standing', 'unknown', 'no pet'),
    confidence: fc.constantFrom(0.59, 0.6, 0.95),
    length: fc.integer({ min: 1, max: 7 }),
  });
  fc.assert(
    fc.property(fc.array(run), (runs) => {
      const samples = runs.flatMap((each) => Array.from({ length: each.length }, () => each));
      const settler = new Settler();
      let expected: string | null = null;
      samples.forEach(({ posture, confidence }, index) => {
        if (posture === 'no pet') settler.miss();
        else
          settler.add(
            Float32Array.from(POSTURES, (name) => (name === posture ? confidence : 0.005)),
          );
        const row = samples.slice(0, index + 1).slice(-6);
        const held = row.filter((each) => each.posture === posture && each.confidence >= 0.6);
        if (held.length === 6 && posture !== 'no pet') expected = posture;
        expect(settler.posture).toBe(expected);
      });
    }),
  );
});
