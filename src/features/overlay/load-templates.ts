import { FALLBACK_LOCALE, templatesOf, type CaptionFile } from '@/pipeline/captions/templates';
import type { CaptionTemplate, Locale } from '@/pipeline/types';

const FILES: Record<Locale, () => Promise<{ default: CaptionFile }>> = {
  en: () => import('@assets/captions/en.json'),
  es: () => import('@assets/captions/es.json'),
  de: () => import('@assets/captions/de.json'),
  fr: () => import('@assets/captions/fr.json'),
  pt: () => import('@assets/captions/pt.json'),
  ja: () => import('@assets/captions/ja.json'),
};

/** The lines of one language, and the English ones behind them. */
export async function loadTemplates(locale: Locale): Promise<CaptionTemplate[]> {
  const loading = [...new Set([locale, FALLBACK_LOCALE])].map(async (each) =>
    templatesOf(each, (await FILES[each]()).default),
  );
  return (await Promise.all(loading)).flat();
}
