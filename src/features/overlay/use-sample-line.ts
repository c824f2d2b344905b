import type { Speaker } from '@/pipeline/captions/voice';
import type { Locale } from '@/pipeline/types';

import { useVoice } from './use-voice';

/** A taste of the pet's voice, with its name in it. It deals nothing from the pet's deck. */
export function useSampleLine(pet: Speaker & { id: string }, locale: Locale): string | null {
  const lines = useVoice(pet, locale)?.linesFor('sitting', pet.species);
  return lines?.find(({ text }) => text.includes(pet.name))?.text ?? null;
}
