import { Argument, Option, program } from 'commander';

import { runCommand } from '../commands/run-command';
import { writeContactSheet } from './contact-sheet';
import { PARTS, type EvalOptions } from './parts';
import { withWorkers } from './workers';

program
  .name('npm run eval --')
  .description("Scores the shipped models through the app's own pipeline.")
  .addOption(new Option('--split <split>').choices(['validation', 'test']).default('validation'))
  .option('--photos <folder>', 'the unpacked training photos', 'training/work/photos')
  .addArgument(new Argument('[part...]').choices(Object.keys(PARTS)).default(Object.keys(PARTS)));

runCommand(async () => {
  const options = program.parse().opts<EvalOptions>();
  await withWorkers(async (workers) => {
    for (const part of program.processedArgs[0] as (keyof typeof PARTS)[]) {
      console.log(`\n${part}, ${options.split} split`);
      const mistakes = await PARTS[part](workers, options);
      // Looking at the test split's mistakes would be tuning on it.
      if (options.split === 'validation' && mistakes.length > 0) {
        await writeContactSheet(`out/eval/${part}.png`, mistakes);
      }
    }
  });
});
