import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row, RowGroup } from '@/ui/row';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { space } from '@/ui/tokens';

import { formatRestoreCode } from './restore-code';

/** Narrower than this, a code needs two lines. */
const ONE_LINE_WIDTH = 375;

interface RestoreCodeRowsProps {
  subscriptionId: string;
  onEnterAnother: () => void;
}

export function RestoreCodeRows({
  subscriptionId,
  onEnterAnother,
}: RestoreCodeRowsProps): ReactNode {
  const { t } = useLingui();
  const code = formatRestoreCode(subscriptionId);
  const narrow = useWindowDimensions().width < ONE_LINE_WIDTH;

  async function copy(): Promise<void> {
    if (await setStringAsync(code).catch(() => false)) showToast(t`Code copied`, 'success');
    else showToast(t`The code couldn't be copied. Select it and copy it by hand.`, 'error');
  }

  return (
    <RowGroup title={t`Restore code`}>
      <View style={styles.ticket}>
        <Text variant="heading" selectable>
          {narrow ? code.replace(/(\w+-){3}/, '$&\n') : code}
        </Text>
        <Text variant="small" tone="muted">
          {t`Keep it safe and private. There are no accounts, so only this code brings Premium back on a new device.`}
        </Text>
      </View>
      <Row label={t`Copy code`} icon="copy" trailing={null} onPress={() => void copy()} />
      <Row label={t`Enter another code`} icon="edit" onPress={onEnterAnother} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: space.xs, padding: space.l },
});
