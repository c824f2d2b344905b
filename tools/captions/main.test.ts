import { execSync } from 'node:child_process';

import { LOCALES } from '@/pipeline/types';

import { readTemplates } from './read-templates';

test('prints every template as a line of JSON', () => {
  const output = execSync('npm run -s captions', { encoding: 'utf8', maxBuffer: Infinity });
  const printed = output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

  expect(printed).toEqual(readTemplates(LOCALES));
  expect(printed[0]).toEqual({
    id: 'en.sitting.sassy.cat.1',
    posture: 'sitting',
    personality: 'sassy',
    species: 'cat',
    locale: 'en',
    text: expect.any(String),
  });
});
