import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { changeSettings } from '@/features/settings/store';
import { useWarmUp } from '@/features/shell/use-warm-up';
import { APP_NAME } from '@/ui/app-name';
import type { Guest } from '@/ui/art/pet-figure';
import { PetStage } from '@/ui/art/pet-stage';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text, useLargeText } from '@/ui/text';

import { Disclaimer } from './disclaimer';

const FULL_HEIGHT = 640;

const HOSTS: Guest[] = [
  { species: 'cat', personality: 'sassy' },
  { species: 'dog', personality: 'curious' },
];

export function DisclaimerScreen(): ReactNode {
  const { t } = useLingui();
  const { height } = useWindowDimensions();
  // Where the page has to scroll, what the user agrees to comes first.
  const isCramped = useLargeText() || height < FULL_HEIGHT;
  useWarmUp();
  const accept = () => changeSettings({ disclaimerAccepted: true });
  return (
    <Screen
      title={APP_NAME}
      back={false}
      footer={<Button label={t`I understand`} onPress={accept} />}
    >
      {isCramped && <Disclaimer />}
      <PetStage guests={HOSTS} proscenium says={t`Finally, my own show.`} style={styles.stage} />
      <Text role="heading" aria-level={2} variant="heading" caps>
        {t`Your pet strikes a pose.`}
        {'\n'}
        {t`We add the words.`}
      </Text>
      {!isCramped && <Disclaimer />}
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, minHeight: 200, maxHeight: 460 } });
