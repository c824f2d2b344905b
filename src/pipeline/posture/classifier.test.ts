import fc from 'fast-check';

import { POSTURES, type PostureClass } from '../types';
import { PostureClassifier } from './classifier';

type Probabilities = Partial<Record<PostureClass, number>>;
type Run = [probabilities: Probabilities, sampleCount: number];

const OBSERVATION = {
  values: new Float32Array(74),
  box: { x: 0, y: 0, w: 100, h: 100 },
  presenceLogit: 5,
  dogLogit: 5,
};
const SITTING = { sitting: 0.95 };
const STANDING = { standing: 0.95 };

/** Runs a classifier on a model that gives these outputs. */
async function classifyRuns(runs: Run[], samplesPerSecond = 15) {
  const outputs = runs.flatMap(([output, count]) => Array<Probabilities>(count).fill(output));
  const runModel = jest.fn();
  const classifier = new PostureClassifier(runModel);
  const changes: PostureClass[] = [];
  for (const [index, output] of outputs.entries()) {
    runModel.mockResolvedValue(Float32Array.from(POSTURES, (name) => output[name] ?? 0.005));
    await classifier.addObservation({ ...OBSERVATION, t: (index * 1000) / samplesPerSecond });
    const { posture } = classifier;
    if (posture && posture !== changes.at(-1)) changes.push(posture);
  }
  return { changes, confidence: classifier.confidence };
}

test('weak but steady evidence settles within a second', async () => {
  const { changes } = await classifyRuns([[{ lying: 0.4, sitting: 0.35, crouching: 0.2 }, 15]]);
  expect(changes).toEqual(['lying']);
});

test('a model that flickers between two postures settles on the likelier', async () => {
  const flicker: Run[] = [
    [{ walking: 0.8, standing: 0.15 }, 3],
    [{ walking: 0.3, standing: 0.65 }, 1],
  ];
  const { changes } = await classifyRuns([...flicker, ...flicker, ...flicker]);
  expect(changes).toEqual(['walking']);
});

test('a walking pet is not read as standing before its window shows motion', async () => {
  const { changes } = await classifyRuns([
    [STANDING, 4],
    [{ walking: 0.7, standing: 0.25 }, 11],
  ]);
  expect(changes).toEqual(['walking']);
});

test('half a second of weak evidence does not change the posture', async () => {
  const { changes } = await classifyRuns([
    [SITTING, 15],
    [{ lying: 0.7, sitting: 0.25 }, 8],
  ]);
  expect(changes).toEqual(['sitting']);
});

test('a few steps settle as walking, even on weak evidence', async () => {
  const { changes } = await classifyRuns([
    [STANDING, 15],
    [{ walking: 0.7, standing: 0.25 }, 10],
  ]);
  expect(changes).toEqual(['standing', 'walking']);
});

test("the confidence is the model's own probability", async () => {
  const { confidence } = await classifyRuns([[{ lying: 0.7, sitting: 0.25 }, 15]]);
  expect(confidence).toBeCloseTo(0.7);
});

test.each([0, 3, 12])('a rise that the model sees for %i samples settles', async (sampleCount) => {
  const { changes } = await classifyRuns([
    [SITTING, 15],
    [{ getting_up: 0.95 }, sampleCount],
    [STANDING, 15],
  ]);
  expect(changes).toEqual(['sitting', 'getting_up', 'standing']);
});

test('sitting down is not a rise', async () => {
  const { changes } = await classifyRuns([
    [STANDING, 15],
    [SITTING, 15],
  ]);
  expect(changes).toEqual(['standing', 'sitting']);
});

test('a standing pet that is misread at first has not risen', async () => {
  const { changes } = await classifyRuns([
    [SITTING, 2],
    [STANDING, 15],
  ]);
  expect(changes).toEqual(['standing']);
});

test('any clear posture settles within 15 samples, after any history and at any rate', async () => {
  const posture = fc.constantFrom(...POSTURES);
  const run = fc.tuple(
    posture.map((name) => ({ [name]: 0.95 })),
    fc.integer({ min: 1, max: 20 }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(run),
      posture,
      fc.constantFrom(5, 8, 15),
      async (runs, last, rate) => {
        const { changes } = await classifyRuns([...runs, [{ [last]: 0.95 }, 15]], rate);
        expect(changes.at(-1)).toBe(last);
      },
    ),
  );
});
