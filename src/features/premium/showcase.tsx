import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useActivePet } from '@/features/pets/store';
import type { Guest } from '@/ui/art/pet-figure';
import { PetStage } from '@/ui/art/pet-stage';
import { Marquee } from '@/ui/bulbs';
import { Icon } from '@/ui/icon';
import { Reveal } from '@/ui/motion';
import { Text } from '@/ui/text';
import { radius, space, stage } from '@/ui/tokens';

const HOUSE_GUESTS: Guest[] = [
  { species: 'cat', personality: 'dramatic' },
  { species: 'dog', personality: 'sassy' },
];

/** The user's own pet in lights, under a studio sign that Premium switches on. */
export function Showcase({ onAir }: { onAir: boolean }): ReactNode {
  const { t } = useLingui();
  const pet = useActivePet();
  // On a short phone the stage gives way to the words.
  const height = Math.max(104, Math.min(220, 0.28 * useWindowDimensions().height - 56));
  return (
    <Marquee aria-hidden>
      <PetStage guests={pet ? [pet] : HOUSE_GUESTS} height={height} headroom={14} footroom={14}>
        <Reveal key={String(onAir)} style={[styles.sign, onAir && styles.lit]}>
          <Icon name={onAir ? 'record' : 'lock'} size={14} color="white" />
          <Text variant="caption" caps allowFontScaling={false} style={styles.letters}>
            {t`On air`}
          </Text>
        </Reveal>
      </PetStage>
    </Marquee>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    margin: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.tight,
    backgroundColor: stage.scrim,
  },
  lit: { backgroundColor: stage.onAir },
  letters: { color: 'white', fontWeight: '700' },
});
