import type { Pet } from '@/features/pets/pet';

/** Biscuit the sassy beagle, unless told otherwise. The id follows from the name. */
export function makePet(overrides: Partial<Pet> = {}): Pet {
  const name = overrides.name ?? 'Biscuit';
  return {
    id: `pet-${Buffer.from(name).toString('hex')}`,
    name,
    species: 'dog',
    breed: overrides.species === 'cat' ? null : 'Beagle',
    personality: 'sassy',
    createdAt: '2027-01-01T12:00:00.000Z',
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Pets that were added in the order given. */
export function makePets(pets: Partial<Pet>[]): Pet[] {
  const start = Date.parse(makePet().createdAt);
  return pets.map((pet, i) => makePet({ createdAt: new Date(start + i).toISOString(), ...pet }));
}
