import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { clockTime } from './clock-time';
import { isPlaying, type Playback } from './playback';

interface TransportProps {
  playback: Playback;
  /** For the end of the row. */
  children?: ReactNode;
}

export function Transport({ playback, children }: TransportProps): ReactNode {
  const { t } = useLingui();
  const playing = useStore(playback, isPlaying);
  const time = useStore(playback, ({ timeMs }) => clockTime(timeMs));
  return (
    <View style={styles.row}>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={playing ? t`Pause` : t`Play`}
        onPress={playback.toggle}
        style={styles.button}
      />
      <Text variant="small" style={styles.time}>
        {time}
        <Text variant="small" tone="muted">{` / ${clockTime(playback.durationMs)}`}</Text>
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  button: { marginLeft: -space.s },
  time: { flexGrow: 1, fontWeight: '600', fontVariant: ['tabular-nums'] },
});
