// npm run strings [-- FEATURE...]: brings the .po files up to date with the source, and compiles them.
import { LOCALES } from '../../src/pipeline/types';
import { runCommand } from '../commands/run-command';
import compileStrings from '../generate/strings';
import { nameOf, openCatalogues } from './catalogues';

async function main(names: string[]): Promise<void> {
  const catalogues = await openCatalogues();
  const known = catalogues.map(nameOf);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new Error(`No catalogue is named "${unknown}". Try ${known.join(', ')}.`);

  for (const catalogue of catalogues) {
    if (names.length > 0 && !names.includes(nameOf(catalogue))) continue;
    const made = await catalogue.make({
      clean: true,
      overwrite: true,
      locale: [...LOCALES],
      orderBy: 'message',
    });
    if (!made) throw new Error(`The source of "${nameOf(catalogue)}" could not be read.`);
    const messages = Object.values(made).flatMap((locale) => Object.values(locale));
    const missing = messages.filter(({ translation }) => !translation).length;
    console.log(`${nameOf(catalogue)}: ${missing} translations missing`);
  }
  await compileStrings();
}

runCommand(main);
