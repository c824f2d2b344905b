import { Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/ui/screen';
import { space } from '@/ui/tokens';

/** On iOS a drag along the scrubber would otherwise swipe the screen away. */
const NO_SWIPE_BACK = { gestureEnabled: false };
const CONTROLS_WIDTH = 320;

interface PlayerScreenProps extends ComponentProps<typeof Screen> {
  picture?: ReactNode;
}

/** A dark screen that `picture` fills. The controls are below it, or beside it in landscape. */
export function PlayerScreen({
  picture,
  children,
  footer,
  ...props
}: PlayerScreenProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const wide = Boolean(picture) && width > Math.max(height, 2 * CONTROLS_WIDTH);
  return (
    <Screen dark wide={wide} footer={!wide && footer} {...props}>
      <Stack.Screen options={NO_SWIPE_BACK} />
      {picture ? (
        <View style={[styles.content, wide && styles.row]}>
          <View style={[styles.content, wide && styles.pictureColumn]}>{picture}</View>
          <View style={wide && styles.controlsColumn}>
            {children}
            {wide && <View style={styles.footer}>{footer}</View>}
          </View>
        </View>
      ) : (
        children
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: space.xl },
  pictureColumn: { flexBasis: 0 },
  controlsColumn: { width: CONTROLS_WIDTH, justifyContent: 'flex-end' },
  footer: { gap: space.s, marginTop: space.xl },
});
