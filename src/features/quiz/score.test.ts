import { PERSONALITIES, SPECIES, type Personality } from '@/pipeline/types';

import { QUESTIONS } from './questions';
import { winnerOf } from './score';

test.each(SPECIES)('over all answers for a %s, each personality wins a sixth', (species) => {
  const sheets = QUESTIONS[species].reduce<Personality[][]>(
    (begun, { answers }) => begun.flatMap((sheet) => answers.map(([next]) => [...sheet, next])),
    [[]],
  );
  const winners = sheets.map(winnerOf);
  const wins = PERSONALITIES.map((one) => winners.filter((winner) => winner === one).length);
  expect(wins).toEqual(Array(6).fill(6 ** 5 / 6));
});

test.each<[string, Personality[], Personality]>([
  ['the commonest answer wins', ['shy', 'lazy', 'grumpy', 'sassy', 'grumpy'], 'grumpy'],
  ['a kindred answer tips the scale', ['shy', 'shy', 'dramatic', 'dramatic', 'sassy'], 'dramatic'],
  ['a tie goes to the first chosen', ['lazy', 'sassy', 'sassy', 'lazy', 'curious'], 'lazy'],
])('%s', (_, answers, winner) => {
  expect(winnerOf(answers)).toBe(winner);
});
