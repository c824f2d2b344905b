import { useLingui } from '@lingui/react/macro';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { confirm } from '@/ui/dialog';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';

import { ClipViewer } from './clip-viewer';
import { clips, deleteClip, useClip, type Clip } from './store';

export function ClipScreen(): ReactNode {
  const { t } = useLingui();
  const clip = useClip(useLocalSearchParams<{ id: string }>().id);
  const isGone = clips.useStore((state) => state.loaded) && !clip;

  useFocusEffect(
    useCallback(() => {
      if (isGone) router.dismissTo('/clips');
    }, [isGone]),
  );

  if (!clip) return <Screen dark title={t`Clip`} />;
  return (
    <ClipViewer key={clip.id} clip={clip} title={t`Clip`} actions={<DeleteButton clip={clip} />} />
  );
}

function DeleteButton({ clip }: { clip: Clip }): ReactNode {
  const { t } = useLingui();

  async function remove(): Promise<void> {
    const question = {
      title: t`Delete this clip?`,
      message: t`Copies that you shared or saved to your album stay.`,
    };
    if (!(await confirm({ ...question, action: t`Delete`, destructive: true }))) return;
    await deleteClip(clip).catch(() => showToast(t`The clip couldn't be deleted.`, 'error'));
  }

  return <IconButton icon="trash" label={t`Delete clip`} onPress={remove} />;
}
