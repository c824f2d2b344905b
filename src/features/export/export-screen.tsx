import { useLingui } from '@lingui/react/macro';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ClipViewer } from '@/features/clips/clip-viewer';
import { clips, useClip } from '@/features/clips/store';
import { useIsPremium } from '@/features/premium/gate';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { space, TOUCH_TARGET } from '@/ui/tokens';

import { ExportProgress } from './export-progress';
import { ExportSetback } from './export-setback';
import { forgetJob, handedOverJob, type ExportJob } from './job';
import { jobOf, recordings } from './recordings';
import type { Setback } from './use-export';

export function ExportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const hasClips = clips.useStore((state) => state.loaded);
  const hasRecordings = recordings.useStore((state) => state.loaded);
  return hasClips && hasRecordings ? <Export key={id} id={id} /> : null;
}

/** After a reload only a stored recording is still to be found. */
function findJob(id: string): ExportJob | undefined {
  const stored = Object.values(recordings.useStore.getState().records).find(
    (each) => each.id === id,
  );
  return handedOverJob(id) ?? (stored && jobOf(stored));
}

function Export({ id }: { id: string }): ReactNode {
  const { t } = useLingui();
  const isPremium = useIsPremium();
  const clip = useClip(id);
  const [job, setJob] = useState(() => findJob(id));
  // Or a clip that another tab deletes would be made again.
  if (clip && job) setJob(undefined);
  const [setback, setSetback] = useState<Setback | null>(isPremium ? null : { kind: 'cancelled' });
  useEffect(() => () => forgetJob(id), [id]);

  if (clip) {
    const toClips = (
      <Button
        kind="quiet"
        icon="clips"
        label={t`Clips`}
        onPress={() => router.replace('/clips')}
        style={styles.inHeader}
      />
    );
    return <ClipViewer clip={clip} title={t`Saved to Clips`} actions={toClips} />;
  }
  if (!job) return <Redirect href="/" />;
  if (setback)
    return <ExportSetback job={job} setback={setback} onRetry={() => setSetback(null)} />;

  const cancel = job.source === 'live' ? () => setSetback({ kind: 'cancelled' }) : goBack;
  return <ExportProgress job={job} onSetback={setSetback} onCancel={cancel} />;
}

const styles = StyleSheet.create({
  inHeader: { minHeight: TOUCH_TARGET, paddingHorizontal: space.s },
});
