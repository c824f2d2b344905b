import { changesBetween, draftOf, errorsOf, profileOf, withSpecies, type Draft } from './draft';

const draft = (fields: Partial<Draft>): Draft => ({ ...draftOf(), name: 'Mochi', ...fields });

test.each(['a', '🐕', '🐕‍🦺', '👨‍👩‍👧‍👦', '🇯🇵', '👍🏽', 'e\u0301', '𠮷'])(
  '%s counts as one character',
  (one) => {
    expect(errorsOf(draft({ name: one.repeat(30), breed: one.repeat(40) }))).toBeNull();
    expect(errorsOf(draft({ name: one.repeat(31), breed: one.repeat(42) }))?.excess).toEqual({
      name: 1,
      breed: 2,
    });
  },
);

test('a pile of combining marks is too long, though it is one character', () => {
  expect(errorsOf(draft({ name: `a${'\u0301'.repeat(10_000)}` }))?.excess.name).toBeGreaterThan(0);
});

test.each(['', '   ', '\u3000', '\n\t', '\u200b\u200d', '\u3164'])('%j is no name', (name) => {
  expect(errorsOf(draft({ name }))?.nameMissing).toBe(true);
});

test.each(['{name}', '$&', '<b>', 'ポチ🐕', '❤️', 'Mr.  Two Spaces'])(
  '%s is kept as typed',
  (name) => {
    expect(profileOf(draft({ name: ` ${name}\u3000`, breed: ' ' }))).toMatchObject({
      name,
      breed: null,
    });
  },
);

test('a pasted line break becomes a space', () => {
  expect(profileOf(draft({ name: 'Sir\r\nPaws' })).name).toBe('Sir Paws');
});

test.each([
  ['Siamese', ''],
  ['Mixed', 'Mixed'],
  ['Sofa tiger', 'Sofa tiger'],
])('a %s cat that turns into a dog has the breed %j', (breed, kept) => {
  expect(withSpecies(draft({ species: 'cat', breed }), 'dog').breed).toBe(kept);
});

test('only what was edited is a change', () => {
  expect(changesBetween(draft({}), draft({ name: 'Mochi ', breed: 'Manx' }))).toEqual({
    breed: 'Manx',
  });
});
