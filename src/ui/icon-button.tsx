import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { haptics } from './haptics';
import { Icon, type IconName } from './icon';
import { stage } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...props}

      style={[styles.centred, style]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

interface CameraControlProps extends IconButtonProps {
  /** Given at all, it makes the control a switch. */
  selected?: boolean;
  size?: number;
}

/** A round control that stays readable over any footage. */
export function CameraControl({
  icon,
  label,
  onPress,
  selected,
  size = 48,
  style,
  ...props
}: CameraControlProps): ReactNode {
  const backgroundColor = selected ? stage.bulb : stage.scrim;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      {...props}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={[
        styles.centred,
        styles.rim,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={selected ? stage.ink : stage.cream} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  rim: { borderWidth: 1, borderColor: `${stage.cream}33` },
});
