import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Player } from '@/platform/player';
import { radius, space } from '@/ui/tokens';

import type { Playback } from './playback';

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
    backgroundColor: 'black',
  },
  strap: {
    position: 'absolute',
    left: 0,
    right: space.huge,
    bottom: space.m,
    pointerEvents: 'none',
  },
});
