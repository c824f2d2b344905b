import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type FlatListProps, type Role } from 'react-native';

import { haptics } from './haptics';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text, useLargeText, type TextProps } from './text';
import { useColors } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface Words {
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface RowProps extends Words, Omit<TouchableProps, 'onPress' | 'children'> {
  icon?: IconName;
  tone?: 'text' | 'accent' | 'danger';
  /** Takes the place of the arrow at the row's end. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function Row({
  label,
  detail,
  icon,
  leading,
  trailing,
  tone = 'text',
  onPress,
  ...props
}: RowProps): ReactNode {
  const colors = useColors();
  // Large text needs the width more than a picture does.
  const largeText = useLargeText();
  const picture = icon ? (
    <Icon name={icon} color={tone === 'danger' ? colors.danger : colors.accent} />
  ) : (
    leading
  );
  const press = () => {
    haptics.select();
    onPress();
  };
  return (
    <Touchable {...props} onPress={press} style={[styles.row, props.style]}>
      {!largeText && picture}
      <View style={layout.fill}>
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? <Icon name="forward" size={18} color={colors.muted} /> : trailing}
    </Touchable>
  );
}

export function ChoiceRow({
  selected,
  ...props
}: Words & { selected: boolean; onPress: () => void }): ReactNode {
  const { accent, muted, surface } = useColors();
  const paint = selected
    ? { backgroundColor: accent, borderColor: accent }
    : { borderColor: muted };
  const mark = (
    <View style={[styles.mark, paint]}>
      {selected && <Icon name="check" size={16} color={surface} />}
    </View>
  );
  return <Row {...props} role="radio" aria-checked={selected} trailing={mark} />;
}

/** The whole row is the switch, since a system switch alone is smaller than a thumb. */
export function SwitchRow({
  value,
  onChange,
  ...words
}: Words & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const { accent, muted, surface } = useColors();
  const paint = value ? { backgroundColor: accent, borderColor: accent } : { borderColor: muted };
  const track = (
    <View style={[styles.track, paint, value && styles.on]}>
      <View style={[styles.knob, { backgroundColor: value ? surface : muted }]} />
    </View>
  );
  return (
    <Row
      {...words}
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

function Hairline(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}

/** Makes a FlatList of rows look like a RowGroup. */
export function useRowListProps(): Pick<
  FlatListProps<unknown>,
  'style' | 'ItemSeparatorComponent'
> {
  const { surface, line } = useColors();
  return {
    style: [styles.rows, { backgroundColor: surface, borderColor: line }],
    ItemSeparatorComponent: Hairline,
  };
}

interface RowGroupProps {
  title?: string;
  /** Names a group that shows no title. */
  label?: string;
  role?: Role;
  children: ReactNode;
}

export function RowGroup({ title, label = title, role, children }: RowGroupProps): ReactNode {
  const { style } = useRowListProps();
  return (
    <View style={styles.group}>
      {title ? (
        <GroupTitle role="heading" aria-level={2}>
          {title}
        </GroupTitle>
      ) : null}
      <View role={role} aria-label={role && label} style={style}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Hairline />}
            {row}
          </>
        ))}
      </View>
    </View>
  );
}

/** The small capitals over a group of rows or a field. */
export function GroupTitle(props: TextProps): ReactNode {
  return <Text variant="caption" tone="muted" caps {...props} style={styles.title} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  mark: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 50, padding: 3, borderRadius: 15, borderWidth: 2 },
  on: { alignItems: 'flex-end' },
  knob: { width: 20, height: 20, borderRadius: 10 },
  group: { gap: space.s },
  rows: { flexGrow: 0, borderRadius: radius.tight, borderWidth: 1 },
  title: { fontWeight: '600' },
});
