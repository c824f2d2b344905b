import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Species } from '@/pipeline/types';

import { isListedBreed } from '../breeds/search';
import type { PetProfile } from '../pet';

export const MAX_LENGTH = { name: 30, breed: 40 } as const;

/** The longest emoji takes 15. Only a pile of combining marks takes more. */
const MAX_UNITS_PER_CHARACTER = 16;

/** Joiners, fillers and direction marks: characters that draw nothing. */
const BLANK =
  /^(?:[\s\u00ad\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164]|[\ufe00-\ufe0f])*$/;

/** A profile as it stands in the form. */
export interface Draft extends PetProfile {
  breed: string;
}

export interface DraftErrors {
  nameMissing: boolean;
  /** How many characters each text is over its limit. */
  excess: Record<keyof typeof MAX_LENGTH, number>;
}

export function draftOf(pet?: PetProfile): Draft {
  const { name = '', species = 'cat', breed, personality = null } = pet ?? {};
  return { name, species, breed: breed ?? '', personality };
}

/** A listed breed does not carry over to the other species. One of the owner's own does. */
export function withSpecies(draft: Draft, species: Species): Draft {
  const misfits = isListedBreed(draft.species, draft.breed) && !isListedBreed(species, draft.breed);
  return { ...draft, species, breed: misfits ? '' : draft.breed };
}

function tidy(typed: string): string {
  const line = typed.replace(/[\0-\x1f\x7f-\x9f\u2028\u2029]+/g, ' ').trim();
  return BLANK.test(line) ? '' : line;
}

export function profileOf(draft: Draft): PetProfile {
  return { ...draft, name: tidy(draft.name), breed: tidy(draft.breed) || null };
}

function excessOf(typed: string, limit: number): number {
  const text = tidy(typed);
  const length = Math.max(countGraphemes(text), Math.ceil(text.length / MAX_UNITS_PER_CHARACTER));
  return Math.max(0, length - limit);
}

/** Null when the draft can be saved. */
export function errorsOf({ name, breed }: Draft): DraftErrors | null {
  const nameMissing = tidy(name) === '';
  const excess = {
    name: excessOf(name, MAX_LENGTH.name),
    breed: excessOf(breed, MAX_LENGTH.breed),
  };
  return nameMissing || excess.name || excess.breed ? { nameMissing, excess } : null;
}

/** Only what was edited, so that saving leaves alone whatever another tab has changed meanwhile. */
export function changesBetween(before: Draft, after: Draft): Partial<PetProfile> {
  const old: Record<string, unknown> = profileOf(before);
  return Object.fromEntries(
    Object.entries(profileOf(after)).filter(([field, value]) => value !== old[field]),
  );
}
