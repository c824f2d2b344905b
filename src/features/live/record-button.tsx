import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useIsPremium } from '@/features/premium/gate';
import { Icon } from '@/ui/icon';
import { ease, useReducedMotion } from '@/ui/motion';
import { durationMs, stage } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useElapsedMs } from './use-elapsed';
import { MAX_RECORDING_MS, type RecordingState } from './use-recording';

const SIZE = 80;
const CORE = 58;
const CENTRE = SIZE / 2;
const RIM_RADIUS = 35;
const BULB_COUNT = 20;

interface RecordButtonProps {
  state: RecordingState;
  /** Whether a recording could start now. A locked button always works: it leads to Premium. */
  isReady: boolean;
  onPress: () => void;
}

export function RecordButton({ state, isReady, onPress }: RecordButtonProps): ReactNode {
  const { t } = useLingui();
  const isRecording = state.phase === 'recording';
  const isLocked = !useIsPremium() && state.phase === 'idle';
  const canPress = isRecording || isLocked || (state.phase === 'idle' && isReady);
  const idleLabel = isLocked ? t`Record with Premium` : t`Record`;

  return (
    <Touchable
      aria-label={isRecording ? t`Stop recording` : idleLabel}
      disabled={!canPress}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          {isRecording ? (
            <Bulbs sinceT={state.sinceT} />
          ) : (
            <Circle
              cx={CENTRE}
              cy={CENTRE}
              r={RIM_RADIUS}
              fill="none"
              stroke={stage.cream}
              strokeWidth={4}
            />
          )}
        </Svg>
      </View>
      <Core isSquare={isRecording}>{isLocked && <Icon name="lock" size={26} color="white" />}</Core>
    </Touchable>
  );
}

/** The rim becomes a marquee, whose bulbs light one by one as the time runs out. */
function Bulbs({ sinceT }: { sinceT: number }): ReactNode {
  const lit = (useElapsedMs(sinceT) / MAX_RECORDING_MS) * BULB_COUNT;
  return Array.from({ length: BULB_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / BULB_COUNT;
    return (
      <Circle
        key={index}
        cx={CENTRE + (RIM_RADIUS - 2) * Math.sin(angle)}
        cy={CENTRE - (RIM_RADIUS - 2) * Math.cos(angle)}
        r={index <= lit ? 3.2 : 2.2}
        fill={index <= lit ? stage.bulb : `${stage.cream}66`}
      />
    );
  });
}

function Core({ isSquare, children }: { isSquare: boolean; children: ReactNode }): ReactNode {
  const [squareness] = useState(() => new Animated.Value(0));
  const duration = useReducedMotion() ? 0 : durationMs.quick;
  useEffect(() => {
    const change = ease(squareness, Number(isSquare), { duration });
    change.start();
    return change.stop;
  }, [squareness, isSquare, duration]);

  const between = (round: number, square: number) =>
    squareness.interpolate({ inputRange: [0, 1], outputRange: [round, square] });
  const shape = { borderRadius: between(CORE / 2, 11), transform: [{ scale: between(1, 0.55) }] };
  return <Animated.View style={[styles.core, shape]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    borderRadius: CENTRE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: stage.scrim,
  },
  core: {
    width: CORE,
    height: CORE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: stage.onAir,
  },
});
