import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import type { Point, Size } from '@/pipeline/types';

import { ease, useReducedMotion } from './motion';
import { OnStage } from './theme';
import { radius, space, stage } from './tokens';
import { useSize } from './use-size';

const BULB_SIZE = 20;
const CHASE_MS = 900;
const MARQUEE_RIM = 22;
const MARQUEE_PITCH = 26;

function LitBulb({ x, y, r }: Point & { r: number }): ReactNode {
  return (
    <G>
      <Circle cx={x} cy={y} r={r * 1.8} fill={stage.bulb} opacity={0.2} />
      <Circle cx={x} cy={y} r={r} fill={stage.bulb} />
      <Circle cx={x} cy={y} r={r * 0.5} fill={stage.cream} />
    </G>
  );
}

interface BulbProgressProps {
  label: string;
  /** From 0 to 1. Without it the bulbs chase. */
  value?: number;
  count?: number;
}

export function BulbProgress({ label, value, count = 10 }: BulbProgressProps): ReactNode {
  const chase = useChase(value === undefined);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value === undefined ? undefined : Math.round(value * 100)}
      style={styles.rail}
    >
      {Array.from({ length: count }, (_, index) => {
        const opacity =
          value === undefined ? chase(index) : Math.max(0, Math.min(1, value * count - index));
        return (
          <View key={index} style={styles.socket}>
            <View style={styles.unlit} />
            <Animated.View style={{ opacity }}>
              <Svg width={BULB_SIZE} height={BULB_SIZE}>
                <LitBulb x={BULB_SIZE / 2} y={BULB_SIZE / 2} r={5.5} />
              </Svg>
            </Animated.View>
          </View>
        );
      })}
    </View>
  );
}

/** Gives each bulb its brightness: every third is lit in turn, or with less motion all fade as one. */
function useChase(running: boolean) {
  const [phase] = useState(() => new Animated.Value(0));
  const reduced = useReducedMotion();

  useEffect(() => {
    if (!running) return;
    const duration = reduced ? 3 * CHASE_MS : CHASE_MS;
    const chase = Animated.loop(ease(phase, 3, { duration, easing: Easing.linear }));
    chase.start();
    return chase.stop;
  }, [running, reduced, phase]);

  const steps = [0, 1, 2, 3];
  return (bulb: number) =>
    phase.interpolate({
      inputRange: steps,
      outputRange: steps.map((step) => (step % 3 === (reduced ? 0 : bulb % 3) ? 1 : 0.15)),
    });
}

/** Frames a moment worth framing in bulbs. */
export function Marquee({ style, children, ...props }: ViewProps): ReactNode {
  const [size, onLayout] = useSize();
  return (
    <View {...props} onLayout={onLayout} style={[styles.marquee, style]}>
      {size && (
        <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
          {bulbsAround(size).map((bulb, index) => (
            <LitBulb key={index} {...bulb} r={4} />
          ))}
        </Svg>
      )}
      <OnStage>{children}</OnStage>
    </View>
  );
}

function bulbsAround({ width, height }: Size): Point[] {
  const inset = MARQUEE_RIM / 2;
  const along = (length: number) => {
    const gaps = Math.max(1, Math.round((length - MARQUEE_RIM) / MARQUEE_PITCH));
    return Array.from({ length: gaps + 1 }, (_, i) => inset + (i * (length - MARQUEE_RIM)) / gaps);
  };
  return [
    ...along(width).flatMap((x) => [inset, height - inset].map((y) => ({ x, y }))),
    ...along(height)
      .slice(1, -1)
      .flatMap((y) => [inset, width - inset].map((x) => ({ x, y }))),
  ];
}

const styles = StyleSheet.create({
  rail: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.tight,
    backgroundColor: stage.velvetShade,
  },
  socket: {
    flexShrink: 1,
    width: BULB_SIZE,
    height: BULB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unlit: {
    position: 'absolute',
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: `${stage.cream}40`,
  },
  marquee: { padding: MARQUEE_RIM, borderRadius: radius.tight, backgroundColor: stage.velvetShade },
});
