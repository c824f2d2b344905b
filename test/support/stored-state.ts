import type { Pet } from '@/features/pets/pet';
import type { Settings } from '@/features/settings/settings';

import { makePets } from './pets';

export interface AppState {
  pets?: Partial<Pet>[];
  settings?: Partial<Settings>;
}

/** The keys and values in the storage of someone who accepted the disclaimer and added Biscuit. */
export function storedState({ pets = [{}], settings }: AppState = {}): Record<string, string> {
  const record = (value: unknown) => JSON.stringify({ version: 1, value });
  return Object.fromEntries([
    ...makePets(pets).map((pet) => [`pet-camera/pets/${pet.id}`, record(pet)]),
    ...Object.entries({ disclaimerAccepted: true, ...settings }).map(([name, value]) => [
      `pet-camera/settings/${name}`,
      record({ [name]: value }),
    ]),
  ]);
}
