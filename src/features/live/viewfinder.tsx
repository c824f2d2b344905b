import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { CaptionOverlay } from '@/features/overlay/caption-overlay';
import type { Insets } from '@/pipeline/bubble/stage';
import { pictureBox } from '@/pipeline/bubble/view-mapping';
import { CameraPreview } from '@/platform/camera/camera-preview';
import { layout } from '@/ui/layout';
import { useSize } from '@/ui/use-size';

import type { LiveCamera } from './use-live-camera';
import type { LiveCaptions } from './use-live-captions';

const now = (): number => performance.now();

interface ViewfinderProps {
  live: LiveCamera;
  captions: LiveCaptions;
  showsSkeleton: boolean;
  /** What the controls cover. */
  insets: Insets;
  onTap: () => void;
}

/** The camera's picture with its bubble. */
export function Viewfinder({
  live,
  captions,
  showsSkeleton,
  insets,
  onTap,
}: ViewfinderProps): ReactNode {
  const { camera, picture } = live;
  const [view, onLayout] = useSize();
  const [zoomAtPinch, setZoomAtPinch] = useState(1);
  const seen = useStore(captions.latestSample, (sample) => (showsSkeleton ? sample : undefined));

  const gestures = Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onBegin(() => setZoomAtPinch(live.zoom))
      .onUpdate(({ scale }) => live.zoomTo(zoomAtPinch * scale)),
    Gesture.Tap().runOnJS(true).onStart(onTap),
  );

  // Android's preview can be wider than its frames. Held to their shape, it is cropped as they are.
  const box = view && picture && pictureBox({ picture, view, fit: 'cover', mirrored: false });
  const frame = box ? { left: box.x, top: box.y, width: box.w, height: box.h } : layout.fill;

  return (
    <GestureHandlerRootView style={styles.viewfinder}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} onLayout={onLayout} style={StyleSheet.absoluteFill}>
          <View style={frame}>{live.isOnScreen && <CameraPreview />}</View>
        </View>
      </GestureDetector>
      {camera && <KeepAwake />}
      {camera && picture && captions.director && (
        <CaptionOverlay
          timeline={captions.director.timeline}
          now={now}
          picture={picture}
          fit="cover"
          mirrored={camera.mirrored}
          insets={insets}
          seen={seen}
        />
      )}
    </GestureHandlerRootView>
  );
}

function KeepAwake(): null {
  // A browser may refuse the lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  viewfinder: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
