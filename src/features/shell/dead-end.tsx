import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PetStage } from '@/ui/art/pet-stage';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

/** Where a link to something that is not there ends up. */
export function DeadEnd({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen
      title={title}
      footer={<Button label={t`Go to your pets`} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        art={<PetStage species="dog" personality="curious" height={240} />}
        title={t`We looked everywhere`}
        message={message}
      />
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return <DeadEnd title={t`Page not found`} message={t`There is nothing at this address.`} />;
}
