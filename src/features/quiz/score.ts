import type { Personality } from '@/pipeline/types';

const OWN_POINTS = 3;
const KINDRED_POINTS = 1;

/** An answer also counts a little for a kindred personality. They form a ring, so none is favoured. */
const KINDRED: Record<Personality, Personality> = {
  sassy: 'dramatic',
  dramatic: 'curious',
  curious: 'shy',
  shy: 'lazy',
  lazy: 'grumpy',
  grumpy: 'sassy',
};

function pointsOf(personality: Personality, answers: Personality[]): number {
  const own = answers.filter((answer) => answer === personality).length;
  const kindred = answers.filter((answer) => KINDRED[answer] === personality).length;
  return own * OWN_POINTS + kindred * KINDRED_POINTS;
}

/** The personality with the most points. A tie goes to the one that was chosen first. */
export function winnerOf(answers: Personality[]): Personality {
  return answers.reduce((leader, rival) =>
    pointsOf(rival, answers) > pointsOf(leader, answers) ? rival : leader,
  );
}
