import fc from 'fast-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { breakLines } from './line-breaking';

const emsOf = (text: string) => countGraphemes(text) - (text.match(/[ -ÿ]/g)?.length ?? 0) / 2;

test.each([
  ['I’m lying down.', 'We’re closed.'],
  ['Debout, tout le', 'monde\u00a0! Vite\u00a0!'],
])('breaks “%s” from “%s”', (...lines) => {
  expect(breakLines(lines.join(' '), emsOf, 10)).toEqual(lines);
});

test.each([
  ['ここに座っていても', 'いいですか…？'],
  ['ちょっと待って。', 'チーズはどこ？'],
  ['わたしの特等席は', '「ひざの上」です。'],
])('breaks Japanese between the phrases %s and %s', (...lines) => {
  expect(breakLines(lines.join(''), emsOf, 11)).toEqual(lines);
});

test('splits a name too long for a line between whole characters', () => {
  expect(breakLines('👨‍👩‍👧'.repeat(30), emsOf, 11)).toEqual(Array(3).fill('👨‍👩‍👧'.repeat(10)));
});

test('whatever is typed, no character is lost and no line is too wide', () => {
  const run = fc.tuple(
    fc.constantFrom(...'aW -!….ーっ「」猫の🐕\u00a0'),
    fc.integer({ min: 1, max: 30 }),
  );
  fc.assert(
    fc.property(fc.array(run, { maxLength: 6 }), (runs) => {
      const text = runs.map(([character, count]) => character.repeat(count)).join('');
      const lines = breakLines(text, emsOf, 11);
      expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(lines.filter((line) => emsOf(line) > 11)).toEqual([]);
    }),
  );
});
