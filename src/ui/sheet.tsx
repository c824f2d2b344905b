import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { layout } from './layout';
import { ease, useReducedMotion } from './motion';
import { Text } from './text';
import { useColors } from './theme';
import { CONTENT_WIDTH, durationMs, radius, space, stage } from './tokens';

const RISE = 2 * space.huge;

export interface SheetControl {
  visible: boolean;
  /** The user asks to close the sheet. */
  onClose: () => void;
}

interface SheetProps extends SheetControl {
  title: string;
  /** The sheet has left the screen. */
  onClosed?: () => void;
  /** Turn it off for content that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  onClosed,
  scroll = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // In a desktop window the bottom edge is far from everything.
  const floats = Math.min(width, height) > CONTENT_WIDTH + 2 * space.huge;
  const { present, openness } = usePresence(visible, onClosed);
  const translateY = openness.interpolate({
    inputRange: [0, 1],
    outputRange: [useReducedMotion() ? 0 : RISE, 0],
  });
  if (!present) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: stage.scrim, opacity: openness }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.dock, { paddingTop: insets.top + space.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            floats && styles.floating,
            {
              backgroundColor: colors.ground,
              borderColor: colors.line,
              paddingBottom: insets.bottom,
            },
            { opacity: openness, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t`Close`} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.unscrolled]}>{children}</View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Keeps a sheet present until it has finished leaving. */
function usePresence(visible: boolean, onClosed?: () => void) {
  const [openness] = useState(() => new Animated.Value(0));
  const [present, setPresent] = useState(visible);
  if (visible && !present) setPresent(true);

  const leave = useEffectEvent(() => {
    setPresent(false);
    onClosed?.();
  });
  useEffect(() => {
    if (!present) return;
    const move = visible ? ease(openness, 1) : ease(openness, 0, { duration: durationMs.quick });
    move.start(({ finished }) => finished && !visible && leave());
    return move.stop;
  }, [visible, present, openness]);

  return { present, openness };
}

const styles = StyleSheet.create({
  dock: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  floating: { marginVertical: 'auto', borderRadius: radius.sheet, borderBottomWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingLeft: space.l },
  content: { gap: space.m, padding: space.l, paddingTop: space.xs },
  unscrolled: { flexGrow: 1, flexShrink: 1 },
});
