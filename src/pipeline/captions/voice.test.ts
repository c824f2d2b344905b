import fc from 'fast-check';

import { readTemplates } from '@tools/captions/read-templates';

import { POSTURES, SPECIES } from '../types';
import { createVoice, type VoiceOptions } from './voice';

const templates = readTemplates(['en', 'es']);
const pet = { name: 'Biscuit', species: 'dog', personality: 'sassy' } as const;

const voiceWith = (options?: Partial<VoiceOptions>) =>
  createVoice({ pet, locale: 'en', templates, seed: 1, ...options });

const standingIds = (count: number, voice = voiceWith()) =>
  Array.from({ length: count }, () => voice.say('standing', 'dog').templateId);

test('deals the species’ lines, then the others, before any comes again', () => {
  const deck = voiceWith()
    .linesFor('standing', 'dog')
    .map((line) => line.templateId);
  const own = deck.filter((id) => id.startsWith('en.standing.sassy.dog.'));
  const ids = standingIds(2 * deck.length);

  expect(new Set(ids.slice(0, own.length))).toEqual(new Set(own));
  expect(new Set(ids.slice(0, deck.length))).toEqual(new Set(deck));
  expect(new Set(ids.slice(deck.length))).toEqual(new Set(deck));
});

test('never repeats one of the last five lines', () => {
  const asked = fc.tuple(fc.constantFrom('standing', 'walking'), fc.constantFrom(...SPECIES));
  fc.assert(
    fc.property(fc.nat(), fc.array(asked, { minLength: 60 }), (seed, requests) => {
      const voice = voiceWith({ seed });
      const ids = requests.map((request) => voice.say(...request).templateId);
      return ids.every((id, index) => !ids.slice(index + 1, index + 6).includes(id));
    }),
  );
});

test('the seed decides the order', () => {
  expect(standingIds(7, voiceWith({ seed: 5 }))).toEqual(standingIds(7, voiceWith({ seed: 5 })));
  expect(standingIds(7, voiceWith({ seed: 5 }))).not.toEqual(
    standingIds(7, voiceWith({ seed: 6 })),
  );
});

test('a pet with no personality is curious', () => {
  const voice = voiceWith({ pet: { ...pet, personality: null } });
  expect(voice.personality).toBe('curious');
  expect(standingIds(1, voice)[0]).toMatch(/^en\.standing\.curious\./);
});

test('falls back on `any` lines, and on English only when the language has none', () => {
  const without = (start: string) =>
    voiceWith({ locale: 'es', templates: templates.filter(({ id }) => !id.startsWith(start)) });
  expect(standingIds(1, without('es.standing.sassy.dog'))[0]).toMatch(/^es\.standing\.sassy\.any/);
  expect(standingIds(1, without('es.standing'))[0]).toMatch(/^en\.standing\.sassy\.dog/);
});

test('the other species gets its own lines, without the name', () => {
  const linesOf = (seen: 'cat' | 'dog') =>
    JSON.stringify(POSTURES.map((posture) => voiceWith().linesFor(posture, seen)));
  expect(linesOf('dog')).toContain('Biscuit');
  expect(linesOf('cat')).toContain('.cat.');
  expect(linesOf('cat')).not.toMatch(/Biscuit|\{name\}|\.dog\./);
});
