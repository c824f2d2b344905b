import { useLingui } from '@lingui/react/macro';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';

import { radius, space, stage, TOUCH_TARGET } from '@/ui/tokens';
import { useSize } from '@/ui/use-size';

import { clockTime } from './clock-time';
import type { Playback } from './playback';

/** How far each key, and each of a screen reader's actions, moves the playhead. */
const STEP_MS: Record<string, number | undefined> = {
  increment: 1000,
  decrement: -1000,
  ArrowRight: 1000,
  ArrowUp: 1000,
  ArrowLeft: -1000,
  ArrowDown: -1000,
  PageUp: 10_000,
  PageDown: -10_000,
  End: Infinity,
  Home: -Infinity,
};

export const shareOf = (ms: number, durationMs: number): DimensionValue =>
  `${(100 * ms) / durationMs}%`;

interface ScrubberProps {
  playback: Playback;
  /** The track, under the playhead. */
  children: ReactNode;
}

export function Scrubber({ playback, children }: ScrubberProps): ReactNode {
  const { t } = useLingui();
  const { durationMs } = playback;
  const [size, onLayout] = useSize();
  const leftEdge = useRef(0);
  const seconds = useStore(playback, ({ timeMs }) => Math.round(timeMs / 1000));
  const [position, length] = [clockTime(seconds * 1000), clockTime(durationMs)];

  function drag({ nativeEvent }: GestureResponderEvent): void {
    if (size) playback.seek((durationMs * (nativeEvent.pageX - leftEdge.current)) / size.width);
  }

  function step(name: string): boolean {
    const stepMs = STEP_MS[name];
    if (stepMs) playback.seek(playback.now() + stepMs);
    return stepMs !== undefined;
  }

  // Only react-native-web knows of this prop.
  const keyboard = {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (step(event.key)) event.preventDefault();
    },
  };

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t`Position in the video`}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={seconds}
      aria-valuetext={t`${position} of ${length}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...keyboard}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        // On Android `locationX` is right only until the finger leaves the view.
        leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        playback.hold(true);
        drag(event);
        // Keeps an Android scroll view from taking the touch over.
        return true;
      }}
      onResponderMove={drag}
      onResponderRelease={() => playback.hold(false)}
      onResponderTerminate={() => playback.hold(false)}
      style={styles.scrubber}
    >
      <View aria-hidden style={styles.track}>
        {children}
        <Playhead playback={playback} />
      </View>
    </View>
  );
}

function Playhead({ playback }: { playback: Playback }): ReactNode {
  const timeMs = useStore(playback, (state) => state.timeMs);
  return <View style={[styles.playhead, { left: shareOf(timeMs, playback.durationMs) }]} />;
}

const styles = StyleSheet.create({
  scrubber: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    outlineOffset: space.s,
    cursor: 'pointer',
    userSelect: 'none',
  },
  track: { pointerEvents: 'none' },
  playhead: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    width: 8,
    marginLeft: -4,
    borderRadius: radius.tight,
    borderWidth: 2,
    borderColor: stage.night,
    backgroundColor: stage.cream,
  },
});
