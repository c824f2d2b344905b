import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { palettes, space, stage } from './tokens';
import { Touchable } from './touchable';

interface StrapProps {
  label: string;
  detail?: string;
  gel?: string;
  icon?: IconName;
  size?: 'chip' | 'name';
  /** Makes a chip cream, as a name is, so that it stands out on a stage. */
  bright?: boolean;
  /** How many lines a chip's label may take before it is cut short. */
  lines?: number;
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A television lower third: a name with a line under it, or a one-line chip. */
export function Strap({
  size = 'chip',
  onPress,
  accessibilityLabel,
  ...props
}: StrapProps): ReactNode {
  const bars = size === 'name' ? <NameBars {...props} /> : <ChipBar {...props} />;
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.strap}>
      {bars}
    </Touchable>
  ) : (
    <View style={styles.strap}>{bars}</View>
  );
}

function NameBars({ label, detail, gel = stage.bulb, icon }: StrapProps): ReactNode {
  return (
    <>
      <Bar color={stage.cream} block={<GelBlock gel={gel} icon={icon} />}>
        <Text variant="title" style={styles.inked}>
          {label}
        </Text>
      </Bar>
      {detail ? (
        <Bar color={gel}>
          <Text variant="small" style={[styles.inked, styles.detail]}>
            {detail}
          </Text>
        </Bar>
      ) : null}
    </>
  );
}

function ChipBar({ label, detail, gel = stage.bulb, icon, bright, lines }: StrapProps): ReactNode {
  const { text, muted } = bright ? palettes.light : palettes.dark;
  return (
    <Bar
      color={bright ? stage.cream : palettes.dark.surface}
      block={<GelBlock gel={gel} icon={icon} />}
    >
      <Text variant="small" numberOfLines={lines} style={[styles.chipLabel, { color: text }]}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" numberOfLines={2} style={[styles.chipDetail, { color: muted }]}>
          {detail}
        </Text>
      ) : null}
    </Bar>
  );
}

function GelBlock({ gel, icon }: { gel: string; icon?: IconName }): ReactNode {
  return (
    <View style={[styles.block, { backgroundColor: gel, width: icon ? space.xxl : space.s }]}>
      {icon && <Icon name={icon} size={18} color={stage.ink} />}
    </View>
  );
}

function Bar(props: { color: string; block?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <View style={styles.bar}>
      {props.block}
      <View style={[styles.words, { backgroundColor: props.color }]}>{props.children}</View>
      <View aria-hidden style={styles.slant}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 12 12"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path d="M0 0h12L1 12H0z" fill={props.color} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strap: { flexShrink: 1, maxWidth: '100%', justifyContent: 'center', alignItems: 'flex-start' },
  bar: { flexDirection: 'row', maxWidth: '100%' },
  block: { alignItems: 'center', justifyContent: 'center' },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    paddingRight: space.s,
  },
  // The overlap hides the seam that a fractional width would leave.
  slant: { width: space.m, marginLeft: -1 },
  inked: { flexShrink: 1, color: stage.ink, paddingVertical: 2 },
  detail: { fontWeight: '600', paddingLeft: space.s },
  chipLabel: { flexShrink: 1, fontWeight: '600', marginVertical: 6 },
  chipDetail: { flexShrink: 1 },
});
