import { useLingui } from '@lingui/react/macro';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BulbProgress } from '@/ui/bulbs';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, stage } from '@/ui/tokens';

/** Stands where the export button will be, at its height, so that the picture keeps its size. */
export function AnalysisProgress({ done }: { done: number }): ReactNode {
  const { t, i18n } = useLingui();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="small" style={layout.fill}>
        {t`Reading postures`}
      </Text>
      <BulbProgress label={t`Reading postures`} value={done} count={4} />
      <Text aria-hidden variant="small" tone="accent" style={styles.percent}>
        {i18n.number(done, { style: 'percent' })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.tight,
    backgroundColor: stage.velvetShade,
  },
  percent: { minWidth: 40, textAlign: 'right', fontWeight: '600', fontVariant: ['tabular-nums'] },
});
