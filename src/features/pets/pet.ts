import * as z from 'zod/mini';

import { PERSONALITIES, SPECIES } from '@/pipeline/types';

// Lengths are the editor's rule. A stored pet must open even if they change.
export const petSchema = z.object({
  id: z.string(),
  name: z.string().check(z.minLength(1)),
  species: z.enum(SPECIES),
  breed: z.nullable(z.string()),
  personality: z.nullable(z.enum(PERSONALITIES)),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Pet = z.infer<typeof petSchema>;

/** What the owner decides about a pet. */
export type PetProfile = Pick<Pet, 'name' | 'species' | 'breed' | 'personality'>;
