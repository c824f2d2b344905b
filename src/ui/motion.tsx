import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';
import { create } from 'zustand';

import { durationMs, space } from './tokens';

const useReduceMotionSetting = create(() => false);
const follow = (reduced: boolean): void => useReduceMotionSetting.setState(reduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);

export function useReducedMotion(): boolean {
  return useReduceMotionSetting();
}

/** The one curve that everything in the interface moves on. */
export function ease(
  value: Animated.Value,
  toValue: number,
  options?: Partial<Animated.TimingAnimationConfig>,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: durationMs.slow,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
    ...options,
  });
}

interface RevealProps extends ViewProps {
  /** Left out, or with "reduce motion" on, the view only fades up. */
  from?: 'left' | 'below';
  delayMs?: number;
}

/** Brings its children in when it mounts. Give it a new `key` to play it again. */
export function Reveal({ from, delayMs = 0, style, ...props }: RevealProps): ReactNode {
  const [shown] = useState(() => new Animated.Value(0));
  const moves = !useReducedMotion();

  useEffect(() => {
    const entrance = ease(shown, 1, { delay: delayMs });
    entrance.start();
    return entrance.stop;
  }, [shown, delayMs]);

  const travel = (side: RevealProps['from'], distance: number) =>
    shown.interpolate({
      inputRange: [0, 1],
      outputRange: [moves && from === side ? distance : 0, 0],
    });
  const transform = [
    { translateX: travel('left', -space.xl) },
    { translateY: travel('below', space.l) },
  ];
  return <Animated.View {...props} style={[style, { opacity: shown, transform }]} />;
}
