import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Pet } from '@/features/pets/store';
import { useLocale } from '@/features/settings/store';
import { LANGUAGE_NAMES } from '@/i18n/labels';
import { gelOf } from '@/ui/art/pet-figure';
import { goBack } from '@/ui/go-back';
import { CameraControl } from '@/ui/icon-button';
import { layout } from '@/ui/layout';
import { Strap } from '@/ui/strap';
import { useLargeText } from '@/ui/text';
import { space, TOUCH_TARGET } from '@/ui/tokens';

import { RecordingTimer } from './recording-timer';
import type { RecordingState } from './use-recording';

/** In a narrower window the language goes by its code, to leave the room to the pet's name. */
const ROOMY_WIDTH = { back: 360, timer: 440 };

interface TopBarProps {
  pet: Pet;
  recording: RecordingState;
  onSwitchPet: () => void;
  onSwitchLanguage: () => void;
}

export function TopBar({ pet, recording, onSwitchPet, onSwitchLanguage }: TopBarProps): ReactNode {
  const { t } = useLingui();
  const locale = useLocale();
  const language = LANGUAGE_NAMES[locale];
  const { width } = useWindowDimensions();
  const isCrowded =
    useLargeText() || width < ROOMY_WIDTH[recording.phase === 'recording' ? 'timer' : 'back'];
  return (
    <View style={styles.bar}>
      {recording.phase === 'recording' ? (
        <RecordingTimer sinceT={recording.sinceT} hasSound={recording.recording.hasSound} />
      ) : (
        <CameraControl icon="back" label={t`Back`} size={TOUCH_TARGET} onPress={goBack} />
      )}
      <View style={[layout.fill, styles.name]}>
        <Strap label={pet.name} lines={1} gel={gelOf(pet)} onPress={onSwitchPet} />
      </View>
      <Strap
        icon="globe"
        label={isCrowded ? locale.toUpperCase() : language}
        accessibilityLabel={t`Language: ${language}`}
        onPress={onSwitchLanguage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.m },
  name: { alignItems: 'flex-start' },
});
