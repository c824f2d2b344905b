import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clockTime } from '@/features/player/clock-time';
import { Icon } from '@/ui/icon';
import { Reveal } from '@/ui/motion';
import { Text } from '@/ui/text';
import { radius, space, stage } from '@/ui/tokens';

import { useElapsedMs } from './use-elapsed';
import { MAX_RECORDING_MS } from './use-recording';

export function RecordingTimer(props: { sinceT: number; hasSound: boolean }): ReactNode {
  const { t } = useLingui();
  const elapsedMs = Math.min(useElapsedMs(props.sinceT), MAX_RECORDING_MS);
  const time = clockTime(elapsedMs - (elapsedMs % 1000));
  return (
    <Reveal
      accessible
      role="timer"
      aria-label={props.hasSound ? t`Recording, ${time}` : t`Recording without sound, ${time}`}
      from="left"
      style={styles.sign}
    >
      <View style={styles.lamp} />
      <Text variant="heading" style={styles.time}>
        {time}
      </Text>
      {!props.hasSound && <Icon name="mic-off" size={18} color="white" />}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: 2,
    borderRadius: radius.tight,
    backgroundColor: stage.onAir,
  },
  lamp: { width: 10, height: 10, borderRadius: 5, backgroundColor: 'white' },
  // Oswald's digits differ in width, and the chips beside the timer must not shuffle.
  time: { color: 'white', minWidth: 42 },
});
