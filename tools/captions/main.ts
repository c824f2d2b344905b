import { LOCALES } from '@/pipeline/types';

import { readTemplates } from './read-templates';

for (const template of readTemplates(LOCALES)) console.log(JSON.stringify(template));
