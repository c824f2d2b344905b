import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { requirePremium, useIsPremium } from '@/features/premium/gate';
import { saveToAlbum } from '@/platform/album';
import type { LocalFile } from '@/platform/files';
import { sharing } from '@/platform/share';
import { Button, ButtonRow } from '@/ui/button';
import { confirm } from '@/ui/dialog';
import { showToast } from '@/ui/toast';

/** Share and Save to album: the only two ways in which a clip leaves the app. */
export function SendButtons({ file, name }: { file: LocalFile; name: string }): ReactNode {
  const { t } = useLingui();
  const isPremium = useIsPremium();
  const [busy, setBusy] = useState<'share' | 'save'>();

  async function offerSettings(): Promise<void> {
    const agreed = await confirm({
      title: t`Allow saving to your album`,
      message: t`The app needs your permission to add this clip. It doesn't ask to see your photos.`,
      action: t`Open settings`,
    });
    if (agreed) await Linking.openSettings();
  }

  async function send(way: 'share' | 'save'): Promise<void> {
    if (!requirePremium()) return;
    setBusy(way);
    try {
      const outcome = await (way === 'share' ? sharing.shareVideo : saveToAlbum)(file, name);
      if (outcome === 'saved') showToast(t`Saved to your album.`, 'success');
      if (outcome === 'downloaded') showToast(t`Saved to your downloads.`, 'success');
      if (outcome === 'refused') await offerSettings();
    } catch {
      const failure =
        way === 'share'
          ? t`The clip couldn't be shared. Check your free space, then try again.`
          : t`The clip couldn't be saved. Check your free space, then try again.`;
      showToast(failure, 'error');
    }
    setBusy(undefined);
  }

  return (
    <ButtonRow>
      <Button
        icon={isPremium ? 'share' : 'lock'}
        label={t`Share`}
        busy={busy === 'share'}
        onPress={() => send('share')}
      />
      <Button
        kind="secondary"
        icon={isPremium ? 'download' : 'lock'}
        label={t`Save to album`}
        busy={busy === 'save'}
        onPress={() => send('save')}
      />
    </ButtonRow>
  );
}
