import { useLingui } from '@lingui/react/macro';
import { Redirect, Stack } from 'expo-router';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PetSwitcherSheet } from '@/features/pets/pet-switcher-sheet';
import { type Pet, useActivePet } from '@/features/pets/store';
import { LanguageSheet } from '@/features/settings/language-sheet';
import { useWarmUp } from '@/features/shell/use-warm-up';
import { gelOf } from '@/ui/art/pet-figure';
import { haptics } from '@/ui/haptics';
import { PageTitle } from '@/ui/page-title';
import { OnStage } from '@/ui/theme';
import { space, stage } from '@/ui/tokens';
import { useSize } from '@/ui/use-size';

import { Blocker } from './blocker';
import { ControlBar } from './control-bar';
import { RecordButton } from './record-button';
import { StatusLine } from './status-line';
import { TopBar } from './top-bar';
import { useLiveCamera } from './use-live-camera';
import { useLiveCaptions } from './use-live-captions';
import { useRecording } from './use-recording';
import { Viewfinder } from './viewfinder';
import { ZoomButton } from './zoom-button';

/** A window lower than this, a phone on its side, has its controls down the right edge. */
const LOW_WINDOW = 500;

export function LiveScreen(): ReactNode {
  const pet = useActivePet();
  useWarmUp();
  if (!pet) return <Redirect href="/" />;
  return (
    <OnStage>
      <Studio pet={pet} />
    </OnStage>
  );
}

function Studio({ pet }: { pet: Pet }): ReactNode {
  const { t } = useLingui();
  const captions = useLiveCaptions(pet);
  const live = useLiveCamera(captions.feed);
  const recording = useRecording(live.camera, captions.director, pet.id);
  const [sheet, setSheet] = useState<'pet' | 'language'>();
  const [showsSkeleton, setShowsSkeleton] = useState(false);
  const isRolling = recording.state.phase !== 'idle';
  const isReady = Boolean(live.picture && captions.director);

  // Coming back to a pet that has not moved should not be met with silence.
  useEffect(() => captions.director?.captionAfresh(), [captions.director, live.camera]);

  const { width, height } = useWindowDimensions();
  const isSideways = width > height && height < LOW_WINDOW;
  const safe = useSafeAreaInsets();
  const [top, onTopLayout] = useSize();
  const [lowerThird, onLowerThirdLayout] = useSize();
  const [controls, onControlsLayout] = useSize();
  const insets = {
    left: safe.left,
    top: safe.top + (top?.height ?? 0),
    right: safe.right + (isSideways ? (controls?.width ?? 0) : 0),
    bottom: safe.bottom + (lowerThird?.height ?? 0) + (isSideways ? 0 : (controls?.height ?? 0)),
  };
  // A video has one orientation, so the screen keeps its own while one is being made.
  const held = width > height ? 'landscape' : 'portrait';
  const options = useMemo(
    () => ({ orientation: isRolling ? held : 'default' }) as const,
    [isRolling, held],
  );

  function askForAnotherLine(): void {
    if (captions.status === 'no_pet') return;
    haptics.select();
    captions.director?.anotherLine();
  }

  return (
    <View role={live.problem ? undefined : 'main'} style={styles.studio}>
      <Stack.Screen options={options} />
      <Viewfinder
        live={live}
        captions={captions}
        showsSkeleton={showsSkeleton}
        insets={insets}
        onTap={askForAnotherLine}
      />
      {live.problem ? (
        <Blocker problem={live.problem} onRetry={live.retry} />
      ) : (
        <SafeAreaView style={[styles.layer, isSideways && styles.sideways]}>
          <PageTitle dark title={t`Live Camera`} />
          <View style={styles.layer}>
            <View onLayout={onTopLayout}>
              <TopBar
                pet={pet}
                recording={recording.state}
                onSwitchPet={() => setSheet('pet')}
                onSwitchLanguage={() => setSheet('language')}
              />
            </View>
            <View onLayout={onLowerThirdLayout} style={styles.lowerThird}>
              <StatusLine
                status={isReady ? captions.status : 'starting'}
                gel={gelOf(pet)}
                namesPosture={!showsSkeleton}
                onAnotherLine={askForAnotherLine}
              />
              <View style={isSideways && styles.zoomAside}>
                <ZoomButton zoom={live.zoom} onZoom={live.zoomTo} />
              </View>
            </View>
          </View>
          <View onLayout={onControlsLayout} style={styles.controls}>
            <ControlBar
              isColumn={isSideways}
              isLocked={isRolling}
              showsSkeleton={showsSkeleton}
              recordButton={
                <RecordButton
                  state={recording.state}
                  isReady={isReady}
                  onPress={recording.toggle}
                />
              }
              onSwitchPet={() => setSheet('pet')}
              onToggleSkeleton={() => setShowsSkeleton(!showsSkeleton)}
              onFlip={live.flip}
            />
          </View>
        </SafeAreaView>
      )}
      <PetSwitcherSheet visible={sheet === 'pet'} onClose={() => setSheet(undefined)} />
      <LanguageSheet visible={sheet === 'language'} onClose={() => setSheet(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({
  studio: { flex: 1, backgroundColor: stage.night },
  layer: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  sideways: { flexDirection: 'row' },
  lowerThird: {
    alignItems: 'center',
    paddingHorizontal: space.m,
    paddingBottom: space.s,
    pointerEvents: 'box-none',
  },
  zoomAside: { position: 'absolute', right: space.m, bottom: space.s },
  controls: { alignItems: 'center', justifyContent: 'center' },
});
