import { sighting } from '@test/support/sightings';
import { readTemplates } from '@tools/captions/read-templates';

import type { Locale, PoseFrame, PostureClass } from '../types';
import { createCaptionDirector, timelineOf, type DirectorOptions } from './director';
import { sliceTimeline } from './timeline';
import { createVoice } from './voice';

const templates = readTemplates(['en', 'es']);
const picture = { width: 720, height: 1280 };
const pet = { name: 'Biscuit', species: 'dog', personality: 'sassy' } as const;
const voiceIn = (locale: Locale) => createVoice({ pet, locale, templates, seed: 1 });

/** Samples come every 100 ms, which keeps the expected times round. */
function start(options?: Partial<DirectorOptions>) {
  const director = createCaptionDirector({ voice: voiceIn('en'), frequency: 'calm', ...options });
  let t = 0;
  return {
    director,
    /** A null `pose` is an empty room. */
    watch(ms: number, posture: PostureClass | null, pose: Partial<PoseFrame> | null = {}) {
      for (const endT = t + ms; t < endT; t += 100) {
        director.feed(
          pose ? sighting(t, posture, pose) : { ...sighting(t, posture), pose },
          picture,
        );
      }
    },
    said: () => director.timeline.captions.map(({ posture, t, endT }) => [posture, t, endT]),
  };
}

test('captions a posture as it settles, at the head, for six seconds, then only names it', () => {
  const { director, watch, said } = start();
  expect(director.status()).toBe('no_pet');
  watch(400, null);
  watch(6000, 'sitting');
  expect(director.status()).toBeNull();
  watch(20_000, 'sitting');

  expect(said()).toEqual([['sitting', 400, 6400]]);
  expect(director.timeline.captions[0].anchor).toEqual({ x: 0.5, y: expect.closeTo(0.4) });
  expect(director.status()).toBe('sitting');
});

test.each([
  ['calm', 4000],
  ['chatty', 2000],
] as const)(
  'when %s, a change waits %d ms, then the posture of that moment speaks',
  (frequency, gap) => {
    const { watch, said } = start({ frequency });
    watch(500, 'sitting');
    watch(500, 'getting_up');
    watch(5000, 'standing');
    expect(said()).toEqual([
      ['sitting', 0, gap],
      ['standing', gap, gap + 6000],
    ]);
  },
);

test('a change that is undone inside the gap says nothing', () => {
  const { watch, said } = start();
  watch(1000, 'sitting');
  watch(1000, 'standing');
  watch(8000, 'sitting');
  expect(said()).toHaveLength(1);
});

test.each([
  ['no pet', null],
  ['weak poses', { confidence: 0.59 }],
])('two seconds of %s end the bubble, and less do not', (_, pose) => {
  const { director, watch, said } = start();
  watch(100, 'sitting', { confidence: 0.6 });
  watch(1900, 'sitting', pose);
  expect(director.status()).toBeNull();
  watch(100, 'sitting', pose);
  expect(director.status()).toBe('no_pet');
  watch(5000, 'standing', pose);
  expect(said()).toEqual([['sitting', 0, 2000]]);
});

test('a pet that returns is captioned afresh, once the gap is over', () => {
  const { watch, said } = start();
  watch(100, 'sitting');
  watch(2500, null, null);
  watch(3000, 'sitting');
  expect(said()).toEqual([
    ['sitting', 0, 2000],
    ['sitting', 4000, 10_000],
  ]);
});

test('`unknown` speaks only as the first caption of a sighting', () => {
  const { watch, said } = start();
  for (const posture of ['unknown', 'lying', 'unknown', 'lying'] as const) watch(5000, posture);
  watch(5000, null, null);
  watch(100, 'unknown');
  expect(said().map(([posture]) => posture)).toEqual(['unknown', 'lying', 'unknown']);
});

test('suggests stepping back only from a pet that is cut off and cannot be read', () => {
  const { director, watch } = start();
  const cutOff = { bbox: { x: 0.2, y: 0.3, w: 0.8, h: 0.5 } };
  watch(7000, 'lying', cutOff);
  expect(director.status()).toBe('lying');
  watch(100, 'unknown');
  expect(director.status()).toBe('unknown');
  watch(100, 'unknown', cutOff);
  expect(director.status()).toBe('step_back');
});

test('any number of taps give one more line, after the gap', () => {
  const { director, watch, said } = start();
  watch(1000, 'lying');
  director.anotherLine();
  director.anotherLine();
  watch(20_000, 'lying');
  expect(said()).toEqual([
    ['lying', 0, 4000],
    ['lying', 4000, 10_000],
  ]);
});

test.each([
  [3000, 1],
  [5500, 2],
  [9000, 2],
])('captioning afresh %d ms after a bubble began makes %d in all', (ms, count) => {
  const { director, watch, said } = start();
  watch(ms, 'lying');
  director.captionAfresh();
  watch(9000, 'lying');
  expect(said()).toHaveLength(count);
});

test('a new voice speaks at once, and the same voice changes nothing', () => {
  const { director, watch, said } = start();
  const spanish = voiceIn('es');
  for (let switches = 0; switches < 2; switches++) {
    watch(1000, 'sitting');
    director.setVoice(spanish);
  }
  watch(1000, 'sitting');
  expect(said()).toEqual([
    ['sitting', 0, 900],
    ['sitting', 1000, 7000],
  ]);
  expect(director.timeline.captions[1].templateId).toMatch(/^es\./);
});

test('the lines are those of the species in view', () => {
  const { director, watch } = start();
  watch(100, 'sitting', { species: 'cat' });
  expect(director.timeline.captions[0].templateId).toMatch(/^en\.sitting\.sassy\.cat\./);
});

test('a long visit forgets its past but keeps what a recording needs', () => {
  const [forgetful, complete] = [start({ keepMs: 20_000 }), start()].map(({ director, watch }) => {
    for (let turn = 0; turn < 100; turn++) watch(5000, turn % 2 ? 'sitting' : 'standing');
    return director.timeline;
  });
  const recording = sliceTimeline(forgetful, 482_000, 492_000);

  expect(forgetful.heads.length).toBeLessThanOrEqual(401);
  expect(forgetful.captions.length).toBeLessThanOrEqual(9);
  expect(recording).toEqual(sliceTimeline(complete, 482_000, 492_000));
  expect(recording.captions.map(({ t }) => t)).toEqual([-2000, 3000, 8000]);
  expect([recording.heads[0].t, recording.heads.at(-1)?.t]).toEqual([-2000, 10_000]);
});

test('more of a video leaves the captions so far as they were', () => {
  const samples = Array.from({ length: 300 }, (_, n) =>
    sighting(n * 100, n % 100 < 50 ? 'lying' : 'walking'),
  );
  const [part, whole] = [120, 300].map((count) =>
    timelineOf(samples.slice(0, count), picture, {
      voice: voiceIn('en'),
      frequency: 'calm',
    }).captions.map(({ t, text }) => [t, text]),
  );
  expect(whole).toHaveLength(6);
  expect(part).toEqual(whole.slice(0, 3));
});
