import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPECIES_LABELS } from '@/i18n/labels';
import { SPECIES, type Personality, type Species } from '@/pipeline/types';
import { PetStage } from '@/ui/art/pet-stage';
import { haptics } from '@/ui/haptics';
import { ChoiceRow, RowGroup } from '@/ui/row';
import { Strap } from '@/ui/strap';
import { useLargeText } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { palettes, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const RING = 3;

interface SpeciesPickerProps {
  value: Species;
  personality: Personality | null;
  onChange: (species: Species) => void;
}

/** A cat and a dog side by side. The spotlight is on the one chosen. */
export function SpeciesPicker({ value, personality, onChange }: SpeciesPickerProps): ReactNode {
  const { t } = useLingui();
  const { accent } = useColors();
  if (useLargeText()) {
    return (
      <RowGroup role="radiogroup" label={t`Species`}>
        {SPECIES.map((species) => (
          <ChoiceRow
            key={species}
            label={t(SPECIES_LABELS[species])}
            selected={species === value}
            onPress={() => onChange(species)}
          />
        ))}
      </RowGroup>
    );
  }
  return (
    <View role="radiogroup" aria-label={t`Species`} style={styles.pair}>
      {SPECIES.map((species) => {
        const chosen = species === value;
        return (
          <Touchable
            key={species}
            role="radio"
            aria-checked={chosen}
            onPress={() => {
              haptics.select();
              onChange(species);
            }}
            style={[styles.choice, chosen && { borderColor: accent }]}
          >
            <PetStage
              species={species}
              personality={personality}
              unlit={!chosen}
              style={styles.stage}
              strap={
                <Strap
                  bright={chosen}
                  label={t(SPECIES_LABELS[species])}
                  icon={chosen ? 'check' : undefined}
                  gel={chosen ? undefined : palettes.dark.muted}
                />
              }
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s, marginHorizontal: -RING },
  choice: {
    flex: 1,
    borderWidth: RING,
    borderRadius: radius.tight + RING,
    borderColor: 'transparent',
  },
  stage: { aspectRatio: 0.8 },
});
