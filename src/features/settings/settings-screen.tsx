import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disclaimer } from '@/features/onboarding/disclaimer';
import { useIsPremium } from '@/features/premium/gate';
import { LANGUAGE_NAMES } from '@/i18n/labels';
import { FREQUENCIES, type Frequency } from '@/pipeline/types';
import { APP_NAME } from '@/ui/app-name';
import { PetAvatar } from '@/ui/art/pet-avatar';
import { confirm } from '@/ui/dialog';
import { ChoiceRow, Row, RowGroup, SwitchRow } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { OnStage } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { space } from '@/ui/tokens';

import { deleteAllData } from './delete-all-data';
import { LanguageSheet } from './language-sheet';
import { changeSettings, useLocale, useSettings } from './store';

const PACES: Record<Frequency, { label: MessageDescriptor; detail: MessageDescriptor }> = {
  calm: { label: msg`Calm`, detail: msg`At most one caption every 4 seconds` },
  chatty: { label: msg`Chatty`, detail: msg`At most one caption every 2 seconds` },
};

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const { frequency, crashReports } = useSettings();
  const locale = useLocale();
  const isPremium = useIsPremium();
  const [choosingLanguage, setChoosingLanguage] = useState(false);

  async function askToDeleteAll(): Promise<void> {
    const sure = await confirm({
      title: t`Delete all data?`,
      message: t`Your pets, clips and settings will be removed from this device for good. A Premium subscription is kept.`,
      action: t`Delete everything`,
      destructive: true,
    });
    if (!sure) return;
    await deleteAllData().catch(() =>
      showToast(t`Some clips couldn't be deleted. Try again.`, 'error'),
    );
  }

  return (
    <Screen title={t`Settings`}>
      <View style={styles.groups}>
        <OnStage>
          <RowGroup>
            <Row
              leading={<PetAvatar species="dog" personality="sassy" size={56} />}
              label={t`Premium`}
              tone="accent"
              detail={
                isPremium
                  ? t`Your subscription and restore code`
                  : t`Record and share captioned clips`
              }
              onPress={() => router.navigate('/premium')}
            />
          </RowGroup>
        </OnStage>
        <RowGroup>
          <Row
            icon="globe"
            label={t`Language`}
            detail={LANGUAGE_NAMES[locale]}
            onPress={() => setChoosingLanguage(true)}
          />
        </RowGroup>
        <RowGroup title={t`Caption frequency`} role="radiogroup">
          {FREQUENCIES.map((pace) => (
            <ChoiceRow
              key={pace}
              label={t(PACES[pace].label)}
              detail={t(PACES[pace].detail)}
              selected={pace === frequency}
              onPress={() => changeSettings({ frequency: pace })}
            />
          ))}
        </RowGroup>
        <RowGroup title={t`Privacy`}>
          <SwitchRow
            label={t`Anonymous crash reports`}
            detail={t`They never include videos or file names.`}
            value={crashReports}
            onChange={(on) => changeSettings({ crashReports: on })}
          />
          <Row
            icon="trash"
            tone="danger"
            label={t`Delete all data`}
            trailing={null}
            onPress={askToDeleteAll}
          />
        </RowGroup>
        <Disclaimer />
        <Text variant="caption" tone="muted" center>
          {APP_NAME} {Constants.expoConfig?.version}
        </Text>
      </View>
      <LanguageSheet visible={choosingLanguage} onClose={() => setChoosingLanguage(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ groups: { gap: space.xl } });
