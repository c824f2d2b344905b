import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { PERSONALITY_LABELS } from '@/i18n/labels';
import { PERSONALITIES, type Personality } from '@/pipeline/types';
import { PetAvatar } from '@/ui/art/pet-avatar';
import { ChoiceRow, RowGroup } from '@/ui/row';
import { Sheet, type SheetControl } from '@/ui/sheet';

import { PERSONALITY_BLURBS } from './personality-words';
import type { PetProfile } from './pet';

interface PersonalitySheetProps extends SheetControl {
  pet: PetProfile;
  onPick: (personality: Personality) => void;
}

export function PersonalitySheet({ pet, onPick, ...sheet }: PersonalitySheetProps): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet {...sheet} title={t`Personality`}>
      <RowGroup role="radiogroup" label={t`Personality`}>
        {PERSONALITIES.map((personality) => (
          <ChoiceRow
            key={personality}
            label={t(PERSONALITY_LABELS[personality])}
            detail={t(PERSONALITY_BLURBS[personality])}
            leading={<PetAvatar species={pet.species} personality={personality} size={56} />}
            selected={personality === pet.personality}
            onPress={() => {
              onPick(personality);
              sheet.onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
