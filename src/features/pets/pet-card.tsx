import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { changeSettings } from '@/features/settings/store';
import { asTyped } from '@/i18n/as-typed';
import { gelOf } from '@/ui/art/pet-figure';
import { PetStage } from '@/ui/art/pet-stage';
import { haptics } from '@/ui/haptics';
import { Icon } from '@/ui/icon';
import { Reveal } from '@/ui/motion';
import { Strap } from '@/ui/strap';
import { Text, useLargeText } from '@/ui/text';
import { radius, space, stage } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { GREETINGS } from './personality-words';
import type { Pet } from './store';
import { usePetMenu } from './use-pet-menu';
import { usePetSummary } from './use-pet-summary';

const SPEAKING_HEIGHT = 480;

/** The active pet, on the big stage. */
export function Headliner({ pet, height }: { pet: Pet; height: number }): ReactNode {
  const { t } = useLingui();
  const summary = usePetSummary()(pet);
  const hasRoomToSpeak = !useLargeText() && height >= SPEAKING_HEIGHT;
  return (
    <PetCard pet={pet}>
      <PetStage
        guests={[pet]}
        proscenium
        says={hasRoomToSpeak ? t(GREETINGS[pet.personality ?? 'curious']) : null}
        style={{ minHeight: height }}
        strap={
          <Reveal key={pet.id} from="left">
            <Strap size="name" label={pet.name} detail={summary} gel={gelOf(pet)} />
          </Reveal>
        }
      />
    </PetCard>
  );
}

export const SupportingAct = memo(function SupportingAct({
  pet,
  columns,
}: {
  pet: Pet;
  columns: number;
}) {
  const summary = usePetSummary()(pet);
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <PetCard pet={pet}>
        <PetStage
          guests={[pet]}
          still
          style={{ aspectRatio: columns > 1 ? 0.86 : 1.1 }}
          strap={<Strap bright lines={2} label={pet.name} gel={gelOf(pet)} />}
        />
        <Text variant="caption" tone="muted" style={styles.summary}>
          {summary}
        </Text>
      </PetCard>
    </View>
  );
});

function PetCard({ pet, children }: { pet: Pet; children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const summary = usePetSummary()(pet);
  const openMenu = usePetMenu(pet);
  const name = asTyped(pet.name);

  function goLive(): void {
    haptics.tap();
    void changeSettings({ activePetId: pet.id });
    router.navigate('/live');
  }

  return (
    <View>
      <Touchable
        aria-label={`${pet.name}, ${summary}`}
        accessibilityHint={t`Open camera`}
        onPress={goLive}
        onLongPress={openMenu}
      >
        {children}
      </Touchable>
      <Touchable aria-label={t`Edit or delete ${name}`} onPress={openMenu} style={styles.more}>
        <View style={styles.dots}>
          <Icon name="more" size={20} color={stage.cream} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.m / 2, paddingTop: space.m },
  summary: { paddingTop: space.xs },
  more: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.s },
  dots: { paddingHorizontal: space.xs, borderRadius: radius.tight, backgroundColor: stage.night },
});
