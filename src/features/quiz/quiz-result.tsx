import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSampleLine } from '@/features/overlay/use-sample-line';
import { PERSONALITY_BLURBS } from '@/features/pets/personality-words';
import type { Pet } from '@/features/pets/store';
import { useLocale } from '@/features/settings/store';
import { PERSONALITY_LABELS } from '@/i18n/labels';
import type { Personality } from '@/pipeline/types';
import { PetStage } from '@/ui/art/pet-stage';
import { Marquee } from '@/ui/bulbs';
import { haptics } from '@/ui/haptics';
import { LiveRegion } from '@/ui/live-region';
import { Reveal } from '@/ui/motion';
import { Strap } from '@/ui/strap';
import { Text } from '@/ui/text';
import { gels } from '@/ui/tokens';

export function QuizResult({ pet }: { pet: Pet & { personality: Personality } }): ReactNode {
  const { t } = useLingui();
  const line = useSampleLine(pet, useLocale());
  const verdict = t(PERSONALITY_LABELS[pet.personality]);
  useEffect(() => haptics.success(), []);

  return (
    <>
      <Marquee style={styles.marquee}>
        <PetStage
          guests={[pet]}
          says={line}
          style={styles.stage}
          strap={
            <Reveal from="left">
              <Strap bright label={pet.name} gel={gels[pet.personality]} />
            </Reveal>
          }
        />
      </Marquee>
      <Reveal from="below">
        <LiveRegion message={verdict}>
          <Text role="heading" aria-level={2} variant="hero" caps center>
            {verdict}
          </Text>
          <Text tone="muted" center>
            {t(PERSONALITY_BLURBS[pet.personality])}
          </Text>
        </LiveRegion>
      </Reveal>
    </>
  );
}

const styles = StyleSheet.create({
  marquee: { flexGrow: 1, maxHeight: 640 },
  stage: { flexGrow: 1, minHeight: 260 },
});
