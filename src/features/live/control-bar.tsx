import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openAlbum } from '@/features/video/open-album';
import { CameraControl } from '@/ui/icon-button';
import { space } from '@/ui/tokens';

interface ControlBarProps {
  isColumn: boolean;
  /** While recording, whatever would change or leave the camera is locked. */
  isLocked: boolean;
  showsSkeleton: boolean;
  recordButton: ReactNode;
  onSwitchPet: () => void;
  onToggleSkeleton: () => void;
  onFlip: () => void;
}

export function ControlBar({ isColumn, isLocked, ...props }: ControlBarProps): ReactNode {
  const { t } = useLingui();
  return (
    <View style={[styles.bar, isColumn ? styles.column : styles.row]}>
      <CameraControl icon="album" label={t`Album`} disabled={isLocked} onPress={openAlbum} />
      <CameraControl icon="paw" label={t`Switch pet`} onPress={props.onSwitchPet} />
      {props.recordButton}
      <CameraControl
        icon="skeleton"
        label={t`Show what the camera sees`}
        selected={props.showsSkeleton}
        onPress={props.onToggleSkeleton}
      />
      <CameraControl
        icon="flip"
        label={t`Flip camera`}
        disabled={isLocked}
        onPress={props.onFlip}
      />
    </View>
  );
}

const MAX_LENGTH = 420;

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', width: '100%', maxWidth: MAX_LENGTH, paddingBottom: space.xl },
  column: {
    flexDirection: 'column-reverse',
    flex: 1,
    maxHeight: MAX_LENGTH,
    paddingRight: space.l,
  },
});
