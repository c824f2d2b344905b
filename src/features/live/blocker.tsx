import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { openAlbum } from '@/features/video/open-album';
import { openSystemSettings } from '@/platform/camera/permissions';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import type { IconName } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import type { LiveProblem } from './watch-camera';

interface Explanation {
  icon: IconName;
  title: MessageDescriptor;
  message: MessageDescriptor;
}

const EXPLANATIONS: Record<LiveProblem, Explanation> = {
  denied: {
    icon: 'camera',
    title: msg`Camera access is off`,
    message: msg`The app needs the camera to read your pet’s posture. The picture never leaves this device.`,
  },
  missing: {
    icon: 'camera',
    title: msg`No camera found`,
    message: msg`Connect a camera and try again, or caption a video that you already have.`,
  },
  busy: {
    icon: 'camera',
    title: msg`The camera is busy`,
    message: msg`Another app is using it. Close that app and try again.`,
  },
  unsupported: {
    icon: 'warning',
    title: msg`No live captions here`,
    message: msg`This device or browser can’t pass the camera’s picture to the app. In a browser, the address must start with https.`,
  },
  failed: {
    icon: 'warning',
    title: msg`The camera stopped`,
    message: msg`It was disconnected or ran into a problem. Trying again usually brings it back.`,
  },
  models: {
    icon: 'warning',
    title: msg`Couldn’t load the pet reader`,
    message: msg`The part of the app that reads postures didn’t start. In a browser it needs a connection the first time.`,
  },
};

/** Says why there is no picture, and leaves the album within reach. */
export function Blocker({
  problem,
  onRetry,
}: {
  problem: LiveProblem;
  onRetry: () => void;
}): ReactNode {
  const { t } = useLingui();
  const [showsSteps, setShowsSteps] = useState(false);
  const { icon, title, message } = EXPLANATIONS[problem];
  const retry = <Button icon="retry" label={t`Try again`} onPress={onRetry} />;
  const openSettings = openSystemSettings ?? (() => setShowsSteps(true));

  return (
    <Screen
      dark
      title={t`Live Camera`}
      footer={
        <>
          {problem === 'denied' ? (
            <Button icon="settings" label={t`Open settings`} onPress={openSettings} />
          ) : (
            retry
          )}
          <Button
            kind="secondary"
            icon="album"
            label={t`Caption an album video`}
            onPress={openAlbum}
          />
        </>
      }
    >
      <EmptyState icon={icon} title={t(title)} message={t(message)} />
      <Sheet visible={showsSteps} title={t`Allow the camera`} onClose={() => setShowsSteps(false)}>
        <Text>{t`Select the icon beside this page’s address, open the site’s settings, and set Camera to Allow.`}</Text>
        {retry}
      </Sheet>
    </Screen>
  );
}
