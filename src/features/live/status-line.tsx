import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { POSTURE_LABELS } from '@/i18n/labels';
import type { CaptionStatus } from '@/pipeline/captions/director';
import { BulbProgress } from '@/ui/bulbs';
import { Reveal } from '@/ui/motion';
import { Strap } from '@/ui/strap';
import { Text } from '@/ui/text';
import { radius, space, stage, TOUCH_TARGET } from '@/ui/tokens';

/** The starting message is not shown if the camera starts within this time. */
const STARTING_MESSAGE_DELAY_MS = 500;

interface StatusLineProps {
  status: CaptionStatus | 'starting';
  gel: string;
  /** The skeleton brings a chip of its own. */
  namesPosture: boolean;
  onAnotherLine: () => void;
}

/** The lower third: what the camera is waiting for, or the posture of a pet that has had its say. */
export function StatusLine(props: StatusLineProps): ReactNode {
  const { status } = props;
  return (
    <View aria-live="polite" style={styles.line}>
      {status && (
        <Reveal
          key={status}
          from="left"
          delayMs={status === 'starting' ? STARTING_MESSAGE_DELAY_MS : 0}
          style={styles.message}
        >
          <Message {...props} status={status} />
        </Reveal>
      )}
    </View>
  );
}

function Message({
  status,
  gel,
  namesPosture,
  onAnotherLine,
}: StatusLineProps & { status: string }): ReactNode {
  const { t } = useLingui();
  const invitation = t`Tap for another line`;
  switch (status) {
    case 'starting':
      return (
        <View style={styles.starting}>
          <BulbProgress label={t`Getting ready…`} count={3} />
          <Text aria-hidden variant="small">{t`Getting ready…`}</Text>
        </View>
      );
    case 'no_pet':
      return <Strap icon="paw" label={t`Point at your cat or dog`} />;
    case 'step_back':
      return <Strap icon="info" label={t`Step back to fit the whole pet`} />;
    default:
      return (
        <Strap
          icon="shuffle"
          gel={gel}
          label={namesPosture ? t(POSTURE_LABELS[status]) : invitation}
          detail={namesPosture ? invitation : undefined}
          onPress={onAnotherLine}
        />
      );
  }
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  message: { maxWidth: '100%' },
  starting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.tight,
    backgroundColor: stage.scrim,
  },
});
