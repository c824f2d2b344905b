import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Reveal } from '../motion';
import { Text } from '../text';
import { durationMs, space, stage } from '../tokens';

/** What a pet in an illustration says. */
export function SpeechBubble({ text }: { text: string }): ReactNode {
  return (
    <Reveal
      from="below"
      delayMs={durationMs.quick}
      needsOffscreenAlphaCompositing
      style={styles.bubble}
    >
      <View style={styles.tail} />
      <Text variant="label" center testID="sample-line" style={styles.text}>
        {text}
      </Text>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'center',
    marginHorizontal: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: space.xl,
    backgroundColor: stage.cream,
  },
  tail: {
    position: 'absolute',
    left: '32%',
    bottom: -7,
    width: space.l,
    height: space.l,
    borderRadius: 2,
    backgroundColor: stage.cream,
    transform: [{ rotate: '58deg' }],
  },
  text: { color: stage.ink, fontWeight: '700' },
});
