import './polyfills';

import { messages as english } from '@generated/strings/en';
import { i18n, type Messages } from '@lingui/core';

import type { Locale } from '@/pipeline/types';

const CATALOGUES: Record<Locale, () => Promise<{ messages: Messages }>> = {
  en: async () => ({ messages: english }),
  es: () => import('@generated/strings/es'),
  de: () => import('@generated/strings/de'),
  fr: () => import('@generated/strings/fr'),
  pt: () => import('@generated/strings/pt'),
  ja: () => import('@generated/strings/ja'),
};

// English needs no download, so even a failed start has words.
i18n.loadAndActivate({ locale: 'en', messages: english });

let wanted = 'en';

/** Switches the interface's language. `region` decides how dates and numbers are written. */
export async function activateLocale(locale: Locale, region?: string | null): Promise<void> {
  const tag = region ? `${locale}-${region}` : locale;
  wanted = tag;
  const { messages } = await CATALOGUES[locale]();
  if (wanted === tag) i18n.loadAndActivate({ locale: tag, messages });
}
