import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { Size } from '@/pipeline/types';

import { Reveal } from '../motion';
import { OnStage } from '../theme';
import { radius, space, stage } from '../tokens';
import { useSize } from '../use-size';
import { gelOf, PetFigure, type Guest } from './pet-figure';
import { Curtain, Spotlight, Valance, VALANCE_HEIGHT } from './scenery';
import { Oval } from './shapes';
import { SpeechBubble } from './speech-bubble';

// In a figure's units.
const GUEST_SPACING = 168;
const POOL_REACH = 106;
const CAST_HEIGHT = 218;

type PetStageProps = (Guest | { guests: Guest[] }) & {
  height?: number;
  /** Hangs swags along the top, for a stage that leads its screen. */
  proscenium?: boolean;
  /** Leaves the spotlight off. */
  unlit?: boolean;
  /** Is lit from the start, as a stage that scrolls into view should be. */
  still?: boolean;
  says?: string | null;
  /** A strap for the foot of the stage. The pets stand clear of it. */
  strap?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Laid over the stage. */
  children?: ReactNode;
};

/** One pet, several or none, in a spotlight before the curtain. It fills its parent's width. */
export function PetStage({
  height,
  proscenium,
  unlit,
  still,
  says,
  strap,
  style,
  children,
  ...cast
}: PetStageProps): ReactNode {
  const guests = 'guests' in cast ? cast.guests : [cast];
  const [size, onLayout] = useSize();
  const [bubble, onBubbleLayout] = useSize();
  const [foot, onFootLayout] = useSize();

  const spread = (Math.max(0, guests.length - 1) * GUEST_SPACING) / 2;
  const Entrance = still ? View : Reveal;
  const paddingTop = proscenium ? VALANCE_HEIGHT : space.s;
  const shot =
    size && frame(size, POOL_REACH + spread, paddingTop + (bubble?.height ?? 0), foot?.height ?? 0);

  return (
    <View onLayout={onLayout} style={[styles.stage, { height, paddingTop }, style]}>
      {shot && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg {...size} viewBox={shot.viewBox}>
            <Curtain />
          </Svg>
          <Entrance key={[unlit, ...guests.map(gelOf)].join()} style={StyleSheet.absoluteFill}>
            <Svg {...size} viewBox={shot.viewBox}>
              {!unlit && (
                <Spotlight
                  gel={guests.length === 1 ? gelOf(guests[0]) : stage.bulb}
                  reach={POOL_REACH + spread}
                />
              )}
              {guests.map(({ species, personality }, place) => (
                <Performer
                  key={place}
                  species={species}
                  personality={personality}
                  x={place * GUEST_SPACING - spread}
                />
              ))}
            </Svg>
          </Entrance>
          <View style={[StyleSheet.absoluteFill, unlit && styles.unlit]}>
            {proscenium && <Valance />}
          </View>
        </View>
      )}
      <OnStage>
        {says ? (
          <View onLayout={onBubbleLayout} style={{ top: shot?.slackAbove }}>
            <SpeechBubble key={says} text={says} />
          </View>
        ) : null}
        <View style={styles.cast} />
        {strap && (
          <View onLayout={onFootLayout} style={[styles.strap, proscenium && styles.raised]}>
            {strap}
          </View>
        )}
        {children && <View style={StyleSheet.absoluteFill}>{children}</View>}
      </OnStage>
    </View>
  );
}

/** Frames the cast as large as fits between what is `above` and `below` it, in points. */
function frame({ width, height }: Size, reach: number, above: number, below: number) {
  const room = Math.max(1, height - above - below);
  const scale = Math.min(width / (2 * reach + space.l), room / CAST_HEIGHT);
  const slackAbove = 0.75 * (room - CAST_HEIGHT * scale);
  const box = [-width / 2, -above - slackAbove, width, height];
  return { slackAbove, viewBox: box.map((points) => points / scale).join(' ') };
}

const Performer = memo(function Performer({ x, ...guest }: Guest & { x: number }) {
  return (
    <G transform={`translate(${x} 0)`}>
      <Oval at={[0, 194, 72, 9]} opacity={0.25} />
      <PetFigure {...guest} />
    </G>
  );
});

const styles = StyleSheet.create({
  stage: {
    alignSelf: 'stretch',
    borderRadius: radius.tight,
    overflow: 'hidden',
    backgroundColor: stage.velvetShade,
  },
  unlit: { backgroundColor: stage.night, opacity: 0.5 },
  cast: { flexGrow: 1, minHeight: 2 * space.huge },
  strap: { paddingRight: space.s, paddingBottom: space.s },
  raised: { paddingTop: space.xs, paddingBottom: space.l },
});
