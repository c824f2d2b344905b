import { useEffect, useState } from 'react';

import { createVoice, type Speaker, type Voice } from '@/pipeline/captions/voice';
import type { Locale } from '@/pipeline/types';

import { openDeck } from './deck-store';
import { loadTemplates } from './load-templates';

/**
 * Null until the first voice has loaded; after a switch, the old one stays until the new is ready.
 * Lines that cannot be fetched are thrown to the error boundary, which offers to try again.
 */
export function useVoice(pet: Speaker & { id: string }, locale: Locale): Voice | null {
  const { id, name, species, personality } = pet;
  const [voice, setVoice] = useState<Voice | Error | null>(null);

  useEffect(() => {
    let isWanted = true;
    const seed = Math.floor(Math.random() * 2 ** 31);
    void Promise.all([loadTemplates(locale), openDeck(id)])
      .then(
        ([templates, memory]) =>
          createVoice({ pet: { name, species, personality }, locale, templates, seed, memory }),
        (cause: unknown) => new Error('The captions could not be loaded', { cause }),
      )
      .then((loaded) => isWanted && setVoice(loaded));
    return () => {
      isWanted = false;
    };
  }, [id, name, species, personality, locale]);

  if (voice instanceof Error) throw voice;
  return voice;
}
