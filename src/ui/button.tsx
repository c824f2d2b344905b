import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { haptics } from './haptics';
import { Icon, type IconName } from './icon';
import { Text, useLargeText } from './text';
import { useColors } from './theme';
import { radius, space, stage } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: IconName;
  /** Leaves the label to screen readers. */
  iconOnly?: boolean;
  /** Shows that the button's work is under way, and ignores presses until it is over. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  iconOnly,
  busy,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const showsIcon = !useLargeText() || iconOnly;
  const [color, backgroundColor, borderColor] = {
    primary: [stage.ink, stage.bulb, stage.bulb],
    secondary: [colors.text, colors.surface, colors.line],
    quiet: [colors.accent, 'transparent', 'transparent'],
    danger: [colors.danger, colors.surface, colors.danger],
  }[kind];

  const press = () => {
    if (busy) return;
    haptics.tap();
    onPress();
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      onPress={press}
      style={[styles.button, { backgroundColor, borderColor }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && showsIcon && <Icon name={icon} size={20} color={color} />
      )}
      {!iconOnly && (
        <Text variant="label" center style={[styles.label, { color }]}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** Buttons side by side, or one above the other when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.tight,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
