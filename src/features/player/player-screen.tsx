import { Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/ui/screen';

/** On iOS a drag along the scrubber would otherwise swipe the screen away. */
const NO_SWIPE_BACK = { gestureEnabled: false };

/** A dark screen whose picture takes all the room that the controls leave. */
export function PlayerScreen({ children, ...props }: ComponentProps<typeof Screen>): ReactNode {
  return (
    <Screen dark {...props}>
      <Stack.Screen options={NO_SWIPE_BACK} />
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
