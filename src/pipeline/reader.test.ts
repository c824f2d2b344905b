import { sceneModels, type ScenePet } from '@test/models/scene-models';

import { createPetReader } from './reader';
import type { Sample } from './types';

const CAT: ScenePet = { box: { x: 40, y: 200, w: 160, h: 120 }, species: 'cat', posture: 'lying' };
const dogOfSide = (side: number): ScenePet => ({
  box: { x: 300, y: 150, w: side, h: side },
  species: 'dog',
  posture: 'sitting',
});

function film(perSecond = 15) {
  const { scene, models } = sceneModels();
  const reader = createPetReader(models);
  let count = 0;
  async function show(pets: ScenePet[], frames: number) {
    scene.pets = pets;
    const samples: Sample[] = [];
    while (samples.length < frames) {
      const t = Math.round((count++ * 1000) / perSecond);
      samples.push(
        await reader.read({ t, rgb: new Uint8Array(), picture: { width: 1280, height: 720 } }),
      );
    }
    return samples;
  }
  return { scene, show };
}

test('gives the pose in picture space, without the letterbox bars', async () => {
  const [{ pose }] = await film().show([CAT], 1);
  expect(pose?.species).toBe('cat');
  expect(Object.values(pose!.bbox)).toEqual(
    [40 / 640, 60 / 360, 160 / 640, 120 / 360].map((n) => expect.closeTo(n, 4)),
  );
});

test.each([15, 8, 5])('settles on the sixth sample at %i a second', async (perSecond) => {
  const samples = await film(perSecond).show([CAT], 6);
  expect(samples.map(({ posture }) => posture)).toEqual([null, null, null, null, null, 'lying']);
});

test('detects on every second sample without a pet, and about twice a second with one', async () => {
  const { scene, show } = film();
  await show([], 30);
  expect(scene.detections).toBe(15);
  await show([CAT], 150);
  expect(scene.detections - 15).toBeGreaterThanOrEqual(15);
  expect(scene.detections - 15).toBeLessThanOrEqual(20);
});

test('starts on the largest pet', async () => {
  const [{ pose }] = await film().show([CAT, dogOfSide(200)], 1);
  expect(pose?.species).toBe('dog');
});

test('keeps its pet when another is only a little larger', async () => {
  const { show } = film();
  await show([CAT], 10);
  const samples = await show([CAT, dogOfSide(150)], 60);
  expect(new Set(samples.map(({ pose }) => pose?.species))).toEqual(new Set(['cat']));
});

test('keeps its pet when a much larger one only passes by', async () => {
  const { show } = film();
  await show([CAT], 5);
  const samples = [...(await show([CAT, dogOfSide(300)], 8)), ...(await show([CAT], 30))];
  expect(new Set(samples.map(({ pose }) => pose?.species))).toEqual(new Set(['cat']));
});

test('changes to a steadily larger pet, and settles its posture afresh', async () => {
  const { show } = film();
  await show([CAT], 10);
  const dogs = (await show([CAT, dogOfSide(300)], 30)).filter(
    ({ pose }) => pose?.species === 'dog',
  );
  expect(dogs.slice(0, 6).map(({ posture }) => posture)).toEqual([
    null,
    null,
    null,
    null,
    null,
    'sitting',
  ]);
});

test('keeps the posture through a short loss, and drops it after 2 s', async () => {
  const { show } = film();
  await show([CAT], 10);
  expect((await show([], 14)).at(-1)).toMatchObject({ pose: null, posture: 'lying' });
  expect((await show([CAT], 2))[1]).toMatchObject({ pose: { species: 'cat' }, posture: 'lying' });

  const away = await show([], 45);
  const seenT = away.findLast(({ pose }) => pose)!.t;
  expect(away.find(({ posture }) => !posture)!.t - seenT).toBe(2000);
});
