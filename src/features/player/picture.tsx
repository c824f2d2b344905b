import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Player } from '@/platform/player';
import { Curtain } from '@/ui/art/scenery';
import { radius, space } from '@/ui/tokens';

import type { Playback } from './playback';

/** Takes the place of black bars, where the video's shape is not the screen's. */
const BACKDROP = (
  <Svg
    aria-hidden
    width="100%"
    height="100%"
    viewBox="-180 -100 360 260"
    preserveAspectRatio="none"
    style={StyleSheet.absoluteFill}
  >
    <Curtain />
  </Svg>
);

interface PictureProps {
  uri: string;
  playback: Playback;
  /** The lower third. */
  strap?: ReactNode;
  /** Laid over the video. */
  children?: ReactNode;
}

/** The video, as large as there is room for. A tap plays or pauses it. */
export function Picture({ uri, playback, strap, children }: PictureProps): ReactNode {
  const { attach, events, toggle } = playback;
  return (
    <View style={styles.screen}>
      {BACKDROP}
      <Player uri={uri} ref={attach} {...events} />
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={toggle}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.strap}>{strap}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    minHeight: 180,
    borderRadius: radius.tight,
    overflow: 'hidden',
  },
  strap: {
    position: 'absolute',
    left: 0,
    right: space.huge,
    bottom: space.m,
    pointerEvents: 'none',
  },
});
