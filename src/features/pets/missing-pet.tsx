import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { DeadEnd } from '@/features/shell/dead-end';

export function MissingPet({ title }: { title: string }): ReactNode {
  const { t } = useLingui();
  return (
    <DeadEnd title={title} message={t`This pet isn't on this device. It may have been deleted.`} />
  );
}
