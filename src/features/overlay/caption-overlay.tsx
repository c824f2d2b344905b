import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NO_INSETS, stageOf, type Insets } from '@/pipeline/bubble/stage';
import type { Framing } from '@/pipeline/bubble/view-mapping';
import type { Sample, Size, Timeline } from '@/pipeline/types';
import { Notice } from '@/ui/notice';
import { space } from '@/ui/tokens';
import { useSize } from '@/ui/use-size';

import { Bubbles } from './bubbles';
import { Skeleton } from './skeleton';
import { usePainter } from './use-painter';

interface CaptionOverlayProps {
  /** Read on every animation frame, so it may grow in place. */
  timeline: Timeline;
  /** The time to show, on the timeline's clock. */
  now: () => number;
  picture: Size;
  fit: Framing['fit'];
  mirrored?: boolean;
  /** What the controls cover. */
  insets?: Insets;
  /** Given, its skeleton and posture are drawn. */
  seen?: Sample | null;
}

/** Lies over the view that shows `picture`, and takes no touches. */
export function CaptionOverlay({
  timeline,
  now,
  picture,
  fit,
  mirrored = false,
  insets = NO_INSETS,
  seen,
}: CaptionOverlayProps): ReactNode {
  const { t } = useLingui();
  const [view, onLayout] = useSize();
  const { fontScale } = useWindowDimensions();
  const { paint, hasFailed } = usePainter();
  const stage = view && stageOf({ picture, view, fit, mirrored }, insets, fontScale);

  return (
    <View testID="caption-overlay" onLayout={onLayout} style={styles.overlay}>
      {stage && seen && <Skeleton sample={seen} stage={stage} />}
      {stage && paint && <Bubbles timeline={timeline} now={now} stage={stage} paint={paint} />}
      {hasFailed && (
        <View style={styles.failure}>
          <Notice tone="error" message={t`The bubbles couldn’t be loaded. Trying again…`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  failure: { margin: 'auto', padding: space.l },
});
