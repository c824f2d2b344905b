import { createCompilationErrorMessage, createCompiledCatalog } from '@lingui/cli/api';
import { mkdir, writeFile } from 'node:fs/promises';

import { LOCALES } from '../../src/pipeline/types';
import { openCatalogues } from '../strings/catalogues';

const FOLDER = 'generated/strings';

/** Merges the features' catalogues into one compiled module for each language. */
export default async function compileStrings(): Promise<void> {
  const catalogues = await openCatalogues();
  await mkdir(FOLDER, { recursive: true });
  for (const locale of LOCALES) {
    const parts = await Promise.all(
      catalogues.map((catalogue) =>
        catalogue.getTranslations(locale, { sourceLocale: 'en', fallbackLocales: {} }),
      ),
    );
    const messages = Object.fromEntries(parts.flatMap((part) => Object.entries(part.messages)));
    const { source, errors } = createCompiledCatalog(locale, messages, { namespace: 'ts' });
    if (errors.length > 0) throw new Error(createCompilationErrorMessage(locale, errors));
    await writeFile(`${FOLDER}/${locale}.ts`, source);
  }
}
