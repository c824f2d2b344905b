import { useLingui } from '@lingui/react/macro';
import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';

import { deviceLocaleOf } from '@/i18n/device-locale';
import { LANGUAGE_NAMES } from '@/i18n/labels';
import { LOCALES } from '@/pipeline/types';
import { ChoiceRow, RowGroup } from '@/ui/row';
import { Sheet, type SheetControl } from '@/ui/sheet';

import { changeSettings, useLocale } from './store';

export function LanguageSheet({ visible, onClose }: SheetControl): ReactNode {
  const { t } = useLingui();
  const current = useLocale();
  const deviceLocale = deviceLocaleOf(useLocales());

  return (
    <Sheet visible={visible} title={t`Language`} onClose={onClose}>
      <RowGroup role="radiogroup" label={t`Language`}>
        {LOCALES.map((locale) => (
          <ChoiceRow
            key={locale}
            label={LANGUAGE_NAMES[locale]}
            selected={locale === current}
            onPress={() => {
              // Going back to the device's language follows the device again.
              void changeSettings({ locale: locale === deviceLocale ? null : locale });
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
