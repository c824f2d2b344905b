import { LOCALES } from '@/pipeline/types';

import { MAX_LENGTH } from '../editor/draft';
import { searchBreeds } from './search';

describe.each(LOCALES)('in %s', (locale) => {
  test.each([
    ['dog', 150],
    ['cat', 45],
  ] as const)('a %s has over %i breeds, all different and all savable', (species, least) => {
    const breeds = searchBreeds(species, locale, '');
    expect(breeds.length).toBeGreaterThan(least);
    expect([...new Set(breeds)]).toEqual(breeds);
    expect(breeds.filter((breed) => !breed || breed.length > MAX_LENGTH.breed)).toEqual([]);
  });
});

test('every breed has a Japanese name', () => {
  const names = [...searchBreeds('cat', 'ja', ''), ...searchBreeds('dog', 'ja', '')];
  expect(names.filter((name) => /[a-z]/i.test(name))).toEqual([]);
});

test.each([
  ['dog', 'en', '', 'Mixed'],
  ['dog', 'en', '  BEAG ', 'Beagle'],
  ['dog', 'en', 'lowchen', 'Löwchen'],
  ['dog', 'en', 'pitbull', 'American Pit Bull Terrier'],
  ['dog', 'en', 'yorkie', 'Yorkshire Terrier'],
  ['dog', 'en', 'poodle', 'Poodle'],
  ['dog', 'de', 'deutscher schafer', 'Deutscher Schäferhund'],
  ['dog', 'de', 'weisser', 'Weißer Schweizer Schäferhund'],
  ['dog', 'fr', 'pug', 'Carlin'],
  ['dog', 'pt', 'sao bernardo', 'São-bernardo'],
  ['dog', 'ja', 'しば', '柴犬'],
  ['dog', 'ja', 'といぷーどる', 'トイ・プードル'],
  ['dog', 'ja', 'ﾋﾞｰｸﾞﾙ', 'ビーグル'],
  ['cat', 'es', 'SIAMES', 'Siamés'],
  ['cat', 'en', 'beagle', undefined],
  ['cat', 'en', '[*', undefined],
] as const)('searching %s breeds in %s for %j finds %s first', (species, locale, query, first) => {
  expect(searchBreeds(species, locale, query)[0]).toBe(first);
});
