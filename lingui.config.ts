import { defineConfig } from '@lingui/conf';
import { formatter } from '@lingui/format-po';

import { LOCALES } from './src/pipeline/types';

const exclude = ['**/*.test.*', '**/*.po'];

export default defineConfig({
  sourceLocale: 'en',
  locales: [...LOCALES],
  format: formatter({ origins: false }),
  catalogs: [
    { path: 'src/i18n/locales/{locale}', include: ['src/i18n', 'src/ui'], exclude },
    { path: 'src/features/{name}/locales/{locale}', include: ['src/features/{name}/'], exclude },
  ],
});
