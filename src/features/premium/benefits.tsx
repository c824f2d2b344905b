import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Reveal } from '@/ui/motion';
import { Text } from '@/ui/text';
import { gels, radius, space, stage, TOUCH_TARGET } from '@/ui/tokens';

const STAGGER_MS = 70;

const BENEFITS = [
  {
    icon: 'record',
    gel: gels.sassy,
    title: msg`Record live`,
    detail: msg`Up to 60 seconds, bubbles and all.`,
  },
  {
    icon: 'album',
    gel: gels.lazy,
    title: msg`Export album videos`,
    detail: msg`Give old favourites a voice.`,
  },
  {
    icon: 'share',
    gel: gels.curious,
    title: msg`Keep and share`,
    detail: msg`Collect clips and send them to friends.`,
  },
] as const;

export function Benefits(): ReactNode {
  const { t } = useLingui();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ icon, gel, title, detail }, place) => (
        <Reveal
          key={icon}
          role="listitem"
          from="left"
          delayMs={place * STAGGER_MS}
          style={styles.benefit}
        >
          <View style={[styles.block, { backgroundColor: gel }]}>
            <Icon name={icon} color={stage.ink} />
          </View>
          <View style={layout.fill}>
            <Text variant="label">{t(title)}</Text>
            <Text variant="small" tone="muted">
              {t(detail)}
            </Text>
          </View>
        </Reveal>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.m },
  benefit: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  block: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tight,
  },
});
