import { LOCALES, type Locale } from '@/pipeline/types';

/** The first of the user's preferred languages that the app speaks, or else English. */
export function deviceLocaleOf(preferred: readonly { languageCode: string | null }[]): Locale {
  const spoken = preferred.flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return spoken[0] ?? 'en';
}
