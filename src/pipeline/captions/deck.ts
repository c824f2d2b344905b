import type { CaptionTemplate } from '../types';

const RECENT_COUNT = 5;

/** A pet's place in its decks, as template ids. It is plain data, to be kept between visits. */
export interface DeckMemory {
  /** Lines that have had their turn in their deck's present round. */
  dealt: string[];
  /** The last few lines of any posture, oldest first. */
  recent: string[];
}

export const FRESH_MEMORY: DeckMemory = { dealt: [], recent: [] };

/**
 * Deals the species' own lines in random order, then the `any` lines, before any comes again.
 * `roll(n)` gives a whole number below n.
 */
export function deal(
  deck: CaptionTemplate[],
  memory: DeckMemory,
  roll: (count: number) => number,
): { template: CaptionTemplate; memory: DeckMemory } {
  // Cats and dogs share the `any` lines, so one's new round can put back what the other just said.
  const isRoundOver = deck.every(
    ({ id }) => memory.dealt.includes(id) || memory.recent.includes(id),
  );
  const dealt = isRoundOver
    ? memory.dealt.filter((id) => !deck.some((template) => template.id === id))
    : memory.dealt;

  const undealt = deck.filter(({ id }) => !dealt.includes(id));
  const unheard = preferring(undealt, ({ id }) => !memory.recent.includes(id));
  const candidates = preferring(unheard, ({ species }) => species !== 'any');
  const template = candidates[roll(candidates.length)];

  return {
    template,
    memory: {
      dealt: [...dealt, template.id],
      recent: [...memory.recent, template.id].slice(-RECENT_COUNT),
    },
  };
}

function preferring<T>(items: T[], isPreferred: (item: T) => boolean): T[] {
  const preferred = items.filter(isPreferred);
  return preferred.length > 0 ? preferred : items;
}
