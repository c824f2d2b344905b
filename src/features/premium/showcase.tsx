import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useActivePet } from '@/features/pets/store';
import type { Guest } from '@/ui/art/pet-figure';
import { PetStage } from '@/ui/art/pet-stage';
import { Marquee } from '@/ui/bulbs';
import { Icon } from '@/ui/icon';
import { Reveal } from '@/ui/motion';
import { Text } from '@/ui/text';
import { radius, space, stage } from '@/ui/tokens';

const TALL_SCREEN = 720;

const HOUSE_GUESTS: Guest[] = [
  { species: 'cat', personality: 'dramatic' },
  { species: 'dog', personality: 'sassy' },
];

/** The user's own pet in lights, under a studio sign that Premium switches on. */
export function Showcase({ onAir }: { onAir: boolean }): ReactNode {
  const { t } = useLingui();
  const pet = useActivePet();
  const line = onAir ? t`I was born for this.` : t`Tell me you filmed that.`;
  // On a short screen the stage gives way to the words.
  const tall = useWindowDimensions().height >= TALL_SCREEN;
  return (
    <View aria-hidden style={styles.showcase}>
      <Marquee>
        <PetStage
          guests={pet ? [pet] : HOUSE_GUESTS}
          says={tall ? line : null}
          style={{ minHeight: tall ? 224 : 0 }}
        />
      </Marquee>
      <Reveal key={String(onAir)} style={[styles.sign, onAir && styles.lit]}>
        <Icon name={onAir ? 'record' : 'lock'} size={14} color="white" />
        <Text variant="caption" caps allowFontScaling={false} style={styles.letters}>
          {t`On air`}
        </Text>
      </Reveal>
    </View>
  );
}

const styles = StyleSheet.create({
  showcase: { paddingTop: space.xs },
  sign: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.tight,
    borderWidth: 2,
    borderColor: stage.bulb,
    backgroundColor: stage.night,
  },
  lit: { backgroundColor: stage.onAir },
  letters: { color: 'white', fontWeight: '700' },
});
