import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { space } from '@/ui/tokens';

/** The two things that every user is told, at first launch and again in Settings. */
export function Disclaimer(): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.points}>
      <Point icon="star" title={t`For entertainment only`}>
        {t`This is not a scientific, medical or veterinary tool. Never use its captions to judge a pet's health or behaviour.`}
      </Point>
      <Point icon="shield" title={t`Video stays on your device`}>
        {t`Everything happens right here. No video is ever uploaded.`}
      </Point>
    </View>
  );
}

function Point({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: string;
}): ReactNode {
  return (
    <View style={styles.point}>
      <Icon name={icon} color={useColors().accent} />
      <View style={layout.fill}>
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="muted">
          {children}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  points: { gap: space.l },
  point: { flexDirection: 'row', gap: space.m },
});
