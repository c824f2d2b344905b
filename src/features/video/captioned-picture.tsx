import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CaptionOverlay } from '@/features/overlay/caption-overlay';
import { Picture } from '@/features/player/picture';
import type { Playback } from '@/features/player/playback';
import { POSTURE_LABELS } from '@/i18n/labels';
import { indexAt } from '@/pipeline/captions/timeline';
import type { Sample, Size, Timeline } from '@/pipeline/types';
import { BulbProgress } from '@/ui/bulbs';
import { CameraControl } from '@/ui/icon-button';
import { Strap } from '@/ui/strap';
import { space, TOUCH_TARGET } from '@/ui/tokens';

import { useAlbum } from './open-album';
import { POSTURE_GELS } from './posture-track';

interface CaptionedPictureProps {
  uri: string;
  size: Size;
  playback: Playback;
  timeline: Timeline;
  samples: Sample[];
}

export function CaptionedPicture({
  uri,
  size,
  playback,
  timeline,
  samples,
}: CaptionedPictureProps): ReactNode {
  const { t } = useLingui();
  const [showsSkeleton, setShowsSkeleton] = useState(false);
  const sampleAt = (timeMs: number): Sample | null => samples[indexAt(samples, timeMs)] ?? null;
  const seen = useStore(playback, ({ timeMs }) => (showsSkeleton ? sampleAt(timeMs) : undefined));
  const posture = useStore(playback, ({ timeMs }) => sampleAt(timeMs)?.posture);
  const waiting = useStore(playback, (state) => state.waiting);
  const picking = useAlbum((state) => state.picking);

  // The skeleton names the posture itself.
  const strap = posture && !showsSkeleton && !waiting && (
    <Strap label={t(POSTURE_LABELS[posture])} gel={POSTURE_GELS[posture]} />
  );

  return (
    <Picture uri={uri} playback={playback} strap={strap}>
      <CaptionOverlay
        timeline={timeline}
        now={playback.now}
        picture={size}
        fit="contain"
        seen={seen}
      />
      {(waiting || picking) && (
        <View style={styles.waiting}>
          <BulbProgress
            label={picking ? t`Opening the video` : t`Waiting for captions`}
            count={3}
          />
        </View>
      )}
      <CameraControl
        icon="skeleton"
        label={t`Show what the camera sees`}
        size={TOUCH_TARGET}
        selected={showsSkeleton}
        onPress={() => setShowsSkeleton(!showsSkeleton)}
        style={styles.switch}
      />
    </Picture>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: 'flex-end', paddingBottom: space.l, pointerEvents: 'none' },
  switch: { position: 'absolute', right: space.s, bottom: space.s },
});
