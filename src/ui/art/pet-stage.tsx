import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { Reveal } from '../motion';
import { OnStage } from '../theme';
import { radius, stage } from '../tokens';
import { gelOf, PetFigure, type Guest } from './pet-figure';
import { Curtain, Spotlight } from './scenery';
import { Oval } from './shapes';

const GUEST_SPACING = 164;

type PetStageProps = (Guest | { guests: Guest[] }) & {
  height?: number;
  /** Room to leave above and below the figures for `children`, where a figure is 200 tall. */
  headroom?: number;
  footroom?: number;
  style?: StyleProp<ViewStyle>;
  /** Laid over the stage. */
  children?: ReactNode;
};

/** One pet, several or none, in a spotlight before the curtain. It fills its parent's width. */
export function PetStage({
  height,
  headroom = 24,
  footroom = 24,
  style,
  children,
  ...cast
}: PetStageProps): ReactNode {
  const guests = 'guests' in cast ? cast.guests : [cast];
  const spread = (Math.max(0, guests.length - 1) * GUEST_SPACING) / 2;
  const reach = 108 + spread;

  // The view box holds the figures whole, and the set runs on past it to the view's edges.
  const layer = (shapes: ReactNode) => (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${-reach - 8} ${-headroom} ${2 * reach + 16} ${headroom + 200 + footroom}`}
      style={StyleSheet.absoluteFill}
    >
      {shapes}
    </Svg>
  );

  return (
    <View style={[styles.stage, { height }, style]}>
      <View style={StyleSheet.absoluteFill}>{layer(<Curtain />)}</View>
      <Reveal
        key={guests.map((guest) => guest.species + guest.personality).join()}
        style={StyleSheet.absoluteFill}
      >
        {layer(
          <>
            <Spotlight gel={guests.length === 1 ? gelOf(guests[0]) : stage.bulb} reach={reach} />
            {guests.map(({ species, personality }, place) => (
              <G key={place} transform={`translate(${place * GUEST_SPACING - spread} 0)`}>
                <Oval at={[0, 194, 72, 9]} opacity={0.25} />
                <PetFigure species={species} personality={personality} />
              </G>
            ))}
          </>,
        )}
      </Reveal>
      <OnStage>{children}</OnStage>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignSelf: 'stretch',
    borderRadius: radius.tight,
    overflow: 'hidden',
    backgroundColor: stage.velvetShade,
  },
});
