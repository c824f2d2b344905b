import * as z from 'zod/mini';

import { FRESH_MEMORY, type DeckMemory } from '@/pipeline/captions/deck';
import { createCollection } from '@/platform/storage/collection';

const decks = createCollection<DeckMemory>({
  name: 'decks',
  version: 1,
  schema: z.object({ dealt: z.array(z.string()), recent: z.array(z.string()) }),
});

/** A video deals lines faster than they are written, and a write may fail. */
const unsaved = new Map<string, DeckMemory>();

/** A pet's place in its decks, kept between visits and shared by every screen. */
export async function openDeck(petId: string): Promise<{ current: DeckMemory }> {
  await decks.ready;
  return {
    get current() {
      return unsaved.get(petId) ?? decks.useStore.getState().records[petId] ?? FRESH_MEMORY;
    },
    set current(memory) {
      unsaved.set(petId, memory);
      void decks.put(petId, memory).then((isSaved) => {
        if (isSaved && unsaved.get(petId) === memory) unsaved.delete(petId);
      });
    },
  };
}

export function forgetDeck(petId: string): Promise<boolean> {
  unsaved.delete(petId);
  return decks.remove(petId);
}
