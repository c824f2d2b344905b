import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { causeOf } from '@/features/export/causes';
import { BulbProgress } from '@/ui/bulbs';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { chooseVideo } from './open-album';

/** Video Caption while it has no video to show. `action` labels a button that opens the picker. */
function Interlude({ action, children }: { action?: string; children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const footer = action && <Button icon="album" label={action} onPress={chooseVideo} />;
  return (
    <Screen dark title={t`Video Caption`} footer={footer}>
      {children}
    </Screen>
  );
}

export function NothingChosen(): ReactNode {
  const { t } = useLingui();
  return (
    <Interlude action={t`Choose a video`}>
      <EmptyState
        icon="album"
        title={t`Roll the tape`}
        message={t`Pick a video of your cat or dog. It never leaves this device.`}
      />
    </Interlude>
  );
}

export function Opening(): ReactNode {
  const { t } = useLingui();
  return (
    <Interlude>
      <EmptyState icon="album" title={t`Opening the video`}>
        <BulbProgress label={t`Opening the video`} />
      </EmptyState>
    </Interlude>
  );
}

export function CannotOpen({ error }: { error: unknown }): ReactNode {
  const { t } = useLingui();
  return (
    <Interlude action={t`Choose another video`}>
      <EmptyState icon="album" title={t`This video can't be opened`}>
        <Notice tone="error" message={t(causeOf(error))} />
      </EmptyState>
    </Interlude>
  );
}
