import { useLingui } from '@lingui/react/macro';

import { PERSONALITY_LABELS, SPECIES_LABELS } from '@/i18n/labels';

import type { PetProfile } from './pet';

/** Gives the line that goes under a pet's name: "Dog · Beagle · Sassy". */
export function usePetSummary(): (pet: PetProfile) => string {
  const { t } = useLingui();
  return ({ species, breed, personality }) =>
    [t(SPECIES_LABELS[species]), breed, personality && t(PERSONALITY_LABELS[personality])]
      .filter(Boolean)
      .join(' · ');
}
