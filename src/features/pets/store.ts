import { useMemo } from 'react';

import { useSettings } from '@/features/settings/store';
import { createCollection } from '@/platform/storage/collection';

import { petSchema, type Pet, type PetProfile } from './pet';

export type { Pet };

export const petCollection = createCollection({ name: 'pets', version: 1, schema: petSchema });

// An id can come from a link, and "constructor" is no pet.
const find = (records: Record<string, Pet>, id?: string | null): Pet | undefined =>
  id && Object.hasOwn(records, id) ? records[id] : undefined;

/** Oldest first. */
export function usePets(): Pet[] {
  const records = petCollection.useStore((state) => state.records);
  return useMemo(
    () => Object.values(records).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    [records],
  );
}

export function usePet(id?: string | null): Pet | undefined {
  return petCollection.useStore(({ records }) => find(records, id));
}

/** The pet last chosen, or else the first. Undefined only when there are no pets. */
export function useActivePet(): Pet | undefined {
  const [first] = usePets();
  return usePet(useSettings((settings) => settings.activePetId)) ?? first;
}

/** The caller picks the id, so that saving twice still makes one pet. */
export function addPet(id: string, profile: PetProfile): Promise<boolean> {
  const now = new Date().toISOString();
  return petCollection.put(id, { ...profile, id, createdAt: now, updatedAt: now });
}

export function changePet(id: string, changes: Partial<PetProfile>): Promise<boolean> {
  const updatedAt = new Date().toISOString();
  return petCollection.update(id, (pet) => ({ ...pet, ...changes, updatedAt }));
}
