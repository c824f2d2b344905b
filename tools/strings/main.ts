// npm run strings [-- FEATURE...]: brings the .po files up to date with the source, and compiles them.
// npm run strings -- --check: changes nothing, and fails on a missing or stale translation.
import { parseArgs } from 'node:util';

import { LOCALES } from '../../src/pipeline/types';
import { pickNames } from '../build/pick-names';
import { runCommand } from '../commands/run-command';
import compileStrings from '../generate/strings';
import { nameOf, openCatalogues, type Catalogue } from './catalogues';
import { flawsOf, type Strings } from './flaws';

async function stringsOf(catalogue: Catalogue): Promise<Strings> {
  const name = nameOf(catalogue);
  const source = await catalogue.collect();
  if (!source) throw new Error(`The source of "${name}" could not be read.`);
  return { name, source, locales: await catalogue.readAll() };
}

runCommand(async (args) => {
  const { values, positionals: names } = parseArgs({
    args,
    allowPositionals: true,
    options: { check: { type: 'boolean' } },
  });
  const all = await openCatalogues();
  const selectedNames = pickNames(all.map(nameOf), names);
  const catalogues = all.filter((catalogue) => selectedNames.includes(nameOf(catalogue)));

  if (!values.check) {
    for (const catalogue of catalogues) {
      await catalogue.make({
        clean: true,
        overwrite: true,
        locale: [...LOCALES],
        orderBy: 'message',
      });
    }
    await compileStrings();
  }

  const features = await Promise.all(catalogues.map(stringsOf));
  const flaws = flawsOf(features);
  if (values.check && flaws.length > 0) throw new Error(flaws.join('\n'));
  const count = new Set(features.flatMap(({ source }) => Object.keys(source))).size;
  console.log([...flaws, `${count} strings, ${flaws.length} translations to see to`].join('\n'));
});
