import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { haptics } from '@/ui/haptics';
import { Text } from '@/ui/text';
import { space, stage } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** Shows the zoom, and stands in for a pinch when the other hand holds a treat. */
export function ZoomButton(props: { zoom: number; onZoom: (factor: number) => void }): ReactNode {
  const { t, i18n } = useLingui();
  const isZoomed = props.zoom > 1;
  const factor = `${props.zoom.toLocaleString(i18n.locale, { maximumFractionDigits: 1 })}×`;
  return (
    <Touchable
      aria-label={t`Zoom ${factor}`}
      onPress={() => {
        haptics.select();
        props.onZoom(isZoomed ? 1 : 2);
      }}
      style={styles.centred}
    >
      <View style={[styles.centred, styles.lens]}>
        <Text variant="caption" tone={isZoomed ? 'accent' : 'text'} style={styles.factor}>
          {factor}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  lens: {
    minWidth: 34,
    minHeight: 34,
    paddingHorizontal: space.s,
    borderRadius: 17,
    backgroundColor: stage.scrim,
  },
  factor: { fontWeight: '700' },
});
