import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { CatalogType } from '@lingui/conf';
import { formatter } from '@lingui/format-po';

import { PROMPTS } from '../src/features/permissions/prompts';
import type { Locale } from '../src/pipeline/types';

/** Info.plist's usage strings in one language. */
export function promptsIn(locale: Locale): Record<string, string> {
  const filename = path.join(__dirname, `../src/features/permissions/locales/${locale}.po`);
  const catalogue = formatter().parse(readFileSync(filename, 'utf8'), {
    filename,
    locale,
    sourceLocale: 'en',
  }) as CatalogType;
  return Object.fromEntries(PROMPTS.map(({ id }) => [id, catalogue[id].translation]));
}
