import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { CaptionTemplate, Locale, Personality, PostureClass, Species } from '../types';
import { deal, FRESH_MEMORY, type DeckMemory } from './deck';
import { dropName, fillName } from './name';
import { FALLBACK_LOCALE } from './templates';

export const DEFAULT_PERSONALITY: Personality = 'curious';

export interface Speaker {
  name: string;
  species: Species;
  personality: Personality | null;
}

export interface Line {
  templateId: string;
  text: string;
}

/** One pet speaking one language. `seenSpecies` is what the camera sees, which may be another's. */
export interface Voice {
  personality: Personality;
  /** Deals the next line. */
  say(posture: PostureClass, seenSpecies: Species): Line;
  /** Every line that `say` could give, without dealing any. */
  linesFor(posture: PostureClass, seenSpecies: Species): Line[];
}

export interface VoiceOptions {
  pet: Speaker;
  locale: Locale;
  /** The lines of `locale` and of English. */
  templates: CaptionTemplate[];
  /** A whole number. */
  seed: number;
  /** Read before each line and replaced after it, so that several voices can share one. */
  memory?: { current: DeckMemory };
}

export function createVoice(options: VoiceOptions): Voice {
  const { pet, locale, templates, memory = { current: FRESH_MEMORY } } = options;
  const personality = pet.personality ?? DEFAULT_PERSONALITY;
  const chance = mersenne(options.seed);

  function deckFor(posture: PostureClass, seenSpecies: Species): CaptionTemplate[] {
    const matching = templates.filter(
      (template) =>
        template.posture === posture &&
        template.personality === personality &&
        (template.species === seenSpecies || template.species === 'any'),
    );
    const spoken = matching.some((template) => template.locale === locale)
      ? locale
      : FALLBACK_LOCALE;
    return matching.filter((template) => template.locale === spoken);
  }

  function lineOf({ id, text }: CaptionTemplate, seenSpecies: Species): Line {
    const isOwnPet = seenSpecies === pet.species;
    return { templateId: id, text: isOwnPet ? fillName(text, pet.name) : dropName(text) };
  }

  return {
    personality,
    say(posture, seenSpecies) {
      const roll = (count: number) => uniformInt(chance, 0, count - 1);
      const dealt = deal(deckFor(posture, seenSpecies), memory.current, roll);
      memory.current = dealt.memory;
      return lineOf(dealt.template, seenSpecies);
    },
    linesFor: (posture, seenSpecies) =>
      deckFor(posture, seenSpecies).map((template) => lineOf(template, seenSpecies)),
  };
}
