import { useLingui } from '@lingui/react/macro';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { usePet } from '@/features/pets/store';
import { PetStage } from '@/ui/art/pet-stage';
import { BulbProgress } from '@/ui/bulbs';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import type { ExportJob } from './job';
import { useExport, type Setback } from './use-export';

interface ExportProgressProps {
  job: ExportJob;
  onSetback: (setback: Setback) => void;
  onCancel: () => void;
}

export function ExportProgress({ job, onSetback, onCancel }: ExportProgressProps): ReactNode {
  const { t, i18n } = useLingui();
  const pet = usePet(job.petId);
  const done = useExport(job, onSetback) / 100;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen
      dark
      title={t`Export`}
      footer={<Button kind="secondary" label={t`Cancel`} onPress={onCancel} />}
    >
      <EmptyState
        art={<PetStage guests={pet ? [pet] : []} height={200} />}
        title={t`Making your clip`}
        message={t`Keep the app open until it is done.`}
      >
        <BulbProgress label={t`Making your clip`} value={done} />
        <Text aria-hidden variant="heading" tone="accent" center>
          {i18n.number(done, { style: 'percent' })}
        </Text>
      </EmptyState>
    </Screen>
  );
}
