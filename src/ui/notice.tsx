import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { LiveRegion } from './live-region';
import { Text } from './text';
import { useColors } from './theme';
import { gels, palettes, radius, space, stage, TOUCH_TARGET } from './tokens';

const TONES = {
  info: { icon: 'info', gel: stage.bulb },
  success: { icon: 'check', gel: gels.curious },
  error: { icon: 'warning', gel: palettes.dark.danger },
} as const;

export interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
}

export function Notice({ message, tone = 'info' }: NoticeProps): ReactNode {
  const colors = useColors();
  const { icon, gel } = TONES[tone];
  return (
    <LiveRegion
      message={message}
      style={[styles.notice, { backgroundColor: colors.surface, borderColor: colors.line }]}
    >
      <View style={[styles.block, { backgroundColor: gel }]}>
        <Icon name={icon} size={22} color={stage.ink} />
      </View>
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', borderRadius: radius.tight, borderWidth: 1, overflow: 'hidden' },
  block: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  message: { flex: 1, padding: space.m },
});
