import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useActivePet } from '@/features/pets/store';
import { requirePremium, useIsPremium } from '@/features/premium/gate';
import { PetStage } from '@/ui/art/pet-stage';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row, RowGroup } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { useLargeText } from '@/ui/text';
import { CONTENT_WIDTH, space } from '@/ui/tokens';

import { ClipTile } from './clip-tile';
import { clips, useClips, type Clip } from './store';

export function ClipsScreen(): ReactNode {
  const { t } = useLingui();
  const all = useClips();
  const isEmpty = clips.useStore((state) => state.loaded) && all.length === 0;
  if (isEmpty) return <NoClips />;
  return (
    <Screen title={t`Clips`} scroll={false}>
      <Grid all={all} />
    </Screen>
  );
}

function Grid({ all }: { all: Clip[] }): ReactNode {
  const isPremium = useIsPremium();
  const isWide = useWindowDimensions().width >= CONTENT_WIDTH;
  const columns = (isWide ? 3 : 2) - (useLargeText() ? 1 : 0);

  const renderItem = ({ item }: { item: Clip }): ReactElement => (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <ClipTile clip={item} />
    </View>
  );

  return (
    <FlatList
      key={columns}
      testID="clip-grid"
      data={all}
      numColumns={columns}
      renderItem={renderItem}
      ListHeaderComponent={isPremium || all.length === 0 ? null : <Lapsed />}
      initialNumToRender={5}
      windowSize={7}
      style={styles.grid}
      contentContainerStyle={styles.cells}
    />
  );
}

function Lapsed(): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.cell}>
      <RowGroup>
        <Row
          icon="lock"
          label={t`Renew Premium to share`}
          detail={t`You can still watch and delete your clips.`}
          onPress={requirePremium}
        />
      </RowGroup>
    </View>
  );
}

function NoClips(): ReactNode {
  const { t } = useLingui();
  const isPremium = useIsPremium();
  const pet = useActivePet();
  const action = isPremium ? (
    pet && <Button icon="camera" label={t`Open camera`} onPress={() => router.dismissTo('/live')} />
  ) : (
    <Button icon="lock" label={t`Unlock with Premium`} onPress={requirePremium} />
  );
  return (
    <Screen title={t`Clips`} footer={action}>
      <EmptyState
        icon="clips"
        art={pet && <PetStage guests={[pet]} height={200} />}
        title={t`No clips yet`}
        message={t`Record a moment or export an album video, and it will be here, ready to share.`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -space.l },
  cells: { paddingHorizontal: space.m, paddingBottom: space.l },
  cell: { padding: space.xs },
});
