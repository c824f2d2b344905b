import type { ReactNode } from 'react';

import type { Personality, Species } from '@/pipeline/types';

import { gels } from '../tokens';
import { Tail } from './body';
import { CatHead } from './cat-head';
import { COATS, type Character } from './coats';
import { DogHead } from './dog-head';
import { POSES } from './poses';

export interface Guest {
  species: Species;
  personality: Personality | null;
}

/** A pet without a personality looks as it speaks: curious. */
function characterOf(guest: Guest): Character {
  const personality = guest.personality ?? 'curious';
  return { species: guest.species, personality, coat: COATS[guest.species][personality] };
}

export function gelOf(guest: Guest): string {
  return gels[characterOf(guest).personality];
}

export function PetHead(guest: Guest): ReactNode {
  const Head = guest.species === 'cat' ? CatHead : DogHead;
  return <Head {...characterOf(guest)} />;
}

/** SVG shapes, 200 by 200, with the origin at the top centre. */
export function PetFigure(guest: Guest): ReactNode {
  const character = characterOf(guest);
  const Pose = POSES[character.personality];
  return (
    <Pose coat={character.coat} head={<PetHead {...guest} />} tail={<Tail {...character} />} />
  );
}
