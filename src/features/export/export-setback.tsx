import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { requirePremium, useIsPremium } from '@/features/premium/gate';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/dialog';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/go-back';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { causeOf } from './causes';
import type { ExportJob } from './job';
import { discardRecording, recordings } from './recordings';
import type { Setback } from './use-export';

interface ExportSetbackProps {
  job: ExportJob;
  setback: Setback;
  onRetry: () => void;
}

export function ExportSetback({ job, setback, onRetry }: ExportSetbackProps): ReactNode {
  const { t } = useLingui();
  const isPremium = useIsPremium();
  const [isKept] = useState(job.id in recordings.useStore.getState().records);
  const fate = isKept
    ? t`Your recording is safe. You can also finish it later, from the home screen.`
    : t`Your recording couldn't be stored, and is lost if you leave this screen.`;

  async function discard(): Promise<void> {
    const question = { title: t`Discard this recording?`, message: t`It will be gone for good.` };
    if (!(await confirm({ ...question, action: t`Discard`, destructive: true }))) return;
    await discardRecording(job.id);
    goBack();
  }

  if (setback.kind === 'lost') {
    return (
      <Screen dark title={t`Export`} footer={<Button label={t`Close`} onPress={goBack} />}>
        <EmptyState
          icon="warning"
          title={t`The recording was cut off`}
          message={t`The camera was stopped before it could save any video.`}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        icon={isPremium ? 'retry' : 'lock'}
        label={t`Try again`}
        onPress={() => requirePremium() && onRetry()}
      />
      {job.source === 'live' && (
        <Button kind="danger" label={t`Discard recording`} onPress={discard} />
      )}
    </>
  );

  return (
    <Screen dark title={t`Export`} footer={footer}>
      <EmptyState
        icon={setback.kind === 'failed' ? 'warning' : 'pause'}
        title={t`Export stopped`}
        message={job.source === 'live' ? fate : undefined}
      >
        {setback.kind === 'failed' && <Notice tone="error" message={t(causeOf(setback.error))} />}
      </EmptyState>
    </Screen>
  );
}
