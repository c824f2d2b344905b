import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useCredits } from '@/features/clips/use-credits';
import { Row, RowGroup } from '@/ui/row';

import { openExport } from './job';
import { jobOf, recordings, type Recording } from './recordings';

/** Leads back to each recording whose export did not finish. Without any, it takes no room. */
export function UnfinishedRecordings(): ReactNode {
  const waiting = Object.values(recordings.useStore((state) => state.records));
  if (waiting.length === 0) return null;
  return (
    <RowGroup>
      {waiting.map((recording) => (
        <RecordingRow key={recording.id} recording={recording} />
      ))}
    </RowGroup>
  );
}

function RecordingRow({ recording }: { recording: Recording }): ReactNode {
  const { t } = useLingui();
  const { name, dayAndTime } = useCredits(recording);
  return (
    <Row
      icon="record"
      label={t`Finish your recording`}
      detail={`${name} · ${dayAndTime}`}
      onPress={() => openExport(jobOf(recording))}
    />
  );
}
