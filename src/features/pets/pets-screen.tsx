import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { UnfinishedRecordings } from '@/features/export/unfinished-recordings';
import { useWarmUp } from '@/features/shell/use-warm-up';
import { PetStage } from '@/ui/art/pet-stage';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useLargeText } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useSize } from '@/ui/use-size';

import { Headliner, SupportingAct } from './pet-card';
import { petCollection, useActivePet, usePets, type Pet } from './store';

const HEADLINER_HEIGHT = { min: 260, max: 720 };
/** Leaves the next row peeking out, so that it is plain there is more. */
const HEADLINER_SHARE = 0.64;

const addPet = () => router.navigate('/pet');

export function PetsScreen(): ReactNode {
  const { t } = useLingui();
  const active = useActivePet();
  useWarmUp();

  const actions = (
    <>
      <IconButton icon="clips" label={t`Clips`} onPress={() => router.navigate('/clips')} />
      <IconButton
        icon="settings"
        label={t`Settings`}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
  const footer = active ? (
    <View style={styles.buttons}>
      <Button kind="secondary" icon="plus" iconOnly label={t`Add a pet`} onPress={addPet} />
      <Button
        icon="camera"
        label={t`Open camera`}
        onPress={() => router.navigate('/live')}
        style={layout.fill}
      />
    </View>
  ) : (
    <Button icon="plus" label={t`Add a pet`} onPress={addPet} />
  );

  return (
    <Screen title={t`Pets`} back={false} actions={actions} footer={footer} scroll={!active}>
      {active ? <Bill headliner={active} /> : <NoPets />}
    </Screen>
  );
}

function Bill({ headliner }: { headliner: Pet }): ReactNode {
  const others = usePets().filter(({ id }) => id !== headliner.id);
  const columns = useLargeText() ? 1 : 2;
  const [size, onLayout] = useSize();
  const room = ((size?.height ?? 0) - space.s) * (others.length > 0 ? HEADLINER_SHARE : 1);
  const height = Math.min(HEADLINER_HEIGHT.max, Math.max(HEADLINER_HEIGHT.min, room));

  return (
    <FlatList
      key={columns}
      testID="pet-list"
      data={others}
      numColumns={columns}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      onLayout={onLayout}
      style={styles.bill}
      contentContainerStyle={styles.billContent}
      ListHeaderComponent={
        <View style={styles.top}>
          <Alerts />
          <Headliner pet={headliner} height={height} />
        </View>
      }
      renderItem={({ item }) => <SupportingAct pet={item} columns={columns} />}
    />
  );
}

function NoPets(): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Alerts />
      <EmptyState
        art={<PetStage species="cat" personality="shy" proscenium style={styles.waitingStage} />}
        title={t`Add your first pet`}
        message={t`The stage is set. All it needs is a star.`}
      />
    </>
  );
}

function Alerts(): ReactNode {
  const { t } = useLingui();
  const unreadable = petCollection.useStore((state) => state.unreadable);
  return (
    <>
      {unreadable > 0 && (
        <Notice
          message={t`${plural(unreadable, {
            one: "# saved pet can't be opened by this version of the app. Its data has been kept.",
            other:
              "# saved pets can't be opened by this version of the app. Their data has been kept.",
          })}`}
        />
      )}
      <UnfinishedRecordings />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.s },
  // Each cell brings half a gutter on either side.
  bill: { marginHorizontal: -space.l },
  billContent: { paddingHorizontal: space.l - space.m / 2, paddingBottom: space.s },
  top: { gap: space.m, paddingHorizontal: space.m / 2 },
  waitingStage: { flexGrow: 1, minHeight: 200, maxHeight: 480 },
});
