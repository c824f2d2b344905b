import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { LiveRegion } from './live-region';
import { GroupTitle } from './row';
import { Text, typeStyle } from './text';
import { useColors, useIsDark } from './theme';
import { radius, space } from './tokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const restingEdge = focused ? colors.accent : colors.muted;
  const edge = error ? colors.danger : restingEdge;

  return (
    <View style={styles.field}>
      <GroupTitle aria-hidden>{label}</GroupTitle>
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={useIsDark() ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.afterIcon,
            { color: colors.text, backgroundColor: colors.surface, borderColor: edge },
            focused && { outlineStyle: 'solid', outlineWidth: 1, outlineColor: edge },
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color={colors.muted} />
          </View>
        )}
      </View>
      {error ? (
        <LiveRegion id={noteId} message={error} style={styles.error}>
          <Icon name="warning" size={18} color={colors.danger} />
          <Text variant="small" tone="danger" style={layout.fill}>
            {error}
          </Text>
        </LiveRegion>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s },
  box: { justifyContent: 'center' },
  input: {
    minHeight: 52,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.tight,
    borderWidth: 1,
    fontSize: typeStyle('body').fontSize,
  },
  afterIcon: { paddingLeft: space.huge },
  icon: { position: 'absolute', left: space.l, pointerEvents: 'none' },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
