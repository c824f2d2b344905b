import { useLingui } from '@lingui/react/macro';

import { usePet } from '@/features/pets/store';
import { gels, palettes } from '@/ui/tokens';

import type { Clip } from './store';

export interface Credits {
  name: string;
  gel: string;
  day: string;
  dayAndTime: string;
}

/** Who is in a clip or recording, and when it was made. */
export function useCredits({ petId, createdAt }: Pick<Clip, 'petId' | 'createdAt'>): Credits {
  const { t, i18n } = useLingui();
  const pet = usePet(petId);
  return {
    name: pet?.name ?? t`Unknown pet`,
    gel: pet?.personality ? gels[pet.personality] : palettes.dark.muted,
    // Lingui keeps its formatters, which are slow to make for each tile of a long grid.
    day: i18n.date(createdAt, { dateStyle: 'medium' }),
    dayAndTime: i18n.date(createdAt, { dateStyle: 'medium', timeStyle: 'short' }),
  };
}
