import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PetStage } from '@/ui/art/pet-stage';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { reportCaught } from './crash-reports';
import { restart } from './restart';

/** Takes the root layout's place when a screen throws, so it brings its own provider. */
export function ErrorBoundary({ error }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportCaught(error), [error]);
  return (
    <I18nProvider i18n={i18n}>
      <Apology />
    </I18nProvider>
  );
}

function Apology(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen
      title={t`Please stand by`}
      back={false}
      footer={<Button label={t`Back to my pets`} icon="paw" onPress={restart} />}
    >
      <EmptyState
        art={<PetStage species="dog" personality="shy" style={styles.stage} />}
        title={t`Someone chewed a cable`}
        message={t`Something went wrong in the app. Your pets and clips are safe.`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, maxHeight: 300 },
});
