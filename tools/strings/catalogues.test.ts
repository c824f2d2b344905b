import { execFileSync } from 'node:child_process';

import { flawsOf, type Strings } from './flaws';

test('every string in the source is translated into every language, and no other', () => {
  const check = ['--import', 'tsx', 'tools/strings/main.ts', '--check'];
  expect(execFileSync(process.execPath, check, { encoding: 'utf8' })).toMatch(/^\d{3,} strings/);
});

describe('the check', () => {
  const english = 'Delete {name}?';
  const feature = (name: string, translation?: string): Strings => ({
    name,
    source: { a: { message: english } },
    locales: { de: translation === undefined ? {} : { a: { message: english, translation } } },
  });

  test.each([
    ['a string that was never extracted', [feature('pets')], 'has no translation'],
    ['an empty translation', [feature('pets', '')], 'has no translation'],
    ['a lost placeholder', [feature('pets', '{Name} löschen?')], 'has other placeholders'],
    [
      'a stale string',
      [{ ...feature('pets', '{name} löschen?'), source: {} }],
      'is no longer used',
    ],
    [
      'a clash',
      [feature('clips', '{name} löschen?'), feature('pets', '{name} weg?')],
      'is translated otherwise in clips',
    ],
  ])('finds %s', (_, features, flaw) => {
    expect(flawsOf(features)).toEqual([`pets/de: "${english}" ${flaw}`]);
  });
});
