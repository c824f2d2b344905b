import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { useLocale } from '@/features/settings/store';
import { activateLocale } from '@/i18n/activate';
import { showToast } from '@/ui/toast';

const NOT_LOADED = msg`That language couldn't be loaded. Check your connection.`;

/** Keeps the interface in the user's language. True from when the first one is in place. */
export function useInterfaceLanguage(settingsLoaded: boolean): boolean {
  const locale = useLocale();
  const region = useLocales().find(({ languageCode }) => languageCode === locale)?.regionCode;
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!settingsLoaded) return;
    void activateLocale(locale, region)
      .catch(() => showToast(i18n._(NOT_LOADED), 'error'))
      .then(() => setReady(true));
  }, [settingsLoaded, locale, region]);
  return ready;
}
