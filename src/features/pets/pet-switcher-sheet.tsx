import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { changeSettings } from '@/features/settings/store';
import { PetAvatar } from '@/ui/art/pet-avatar';
import { Button } from '@/ui/button';
import { ChoiceRow, useRowListProps } from '@/ui/row';
import { Sheet, type SheetControl } from '@/ui/sheet';

import { useActivePet, usePets } from './store';
import { usePetSummary } from './use-pet-summary';

export function PetSwitcherSheet({ visible, onClose }: SheetControl): ReactNode {
  const { t } = useLingui();
  const summaryOf = usePetSummary();
  const activeId = useActivePet()?.id;

  return (
    <Sheet visible={visible} title={t`Switch pet`} onClose={onClose} scroll={false}>
      <FlatList
        {...useRowListProps()}
        role="radiogroup"
        aria-label={t`Pets`}
        data={usePets()}
        renderItem={({ item: pet }) => (
          <ChoiceRow
            label={pet.name}
            detail={summaryOf(pet)}
            leading={<PetAvatar species={pet.species} personality={pet.personality} size={48} />}
            selected={pet.id === activeId}
            onPress={() => {
              void changeSettings({ activePetId: pet.id });
              onClose();
            }}
          />
        )}
      />
      <Button
        kind="secondary"
        icon="plus"
        label={t`Add a pet`}
        onPress={() => {
          onClose();
          router.push('/pet');
        }}
      />
    </Sheet>
  );
}
