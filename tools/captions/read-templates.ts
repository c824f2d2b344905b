import { readFileSync } from 'node:fs';
import path from 'node:path';

import { templatesOf, type CaptionFile } from '@/pipeline/captions/templates';
import type { CaptionTemplate, Locale } from '@/pipeline/types';

const FOLDER = path.join(__dirname, '../../assets/captions');

export function readTemplates(locales: readonly Locale[]): CaptionTemplate[] {
  return [...new Set(locales)].flatMap((locale) => {
    const json = readFileSync(path.join(FOLDER, `${locale}.json`), 'utf8');
    return templatesOf(locale, JSON.parse(json) as CaptionFile);
  });
}
