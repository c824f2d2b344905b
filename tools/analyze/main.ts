import { Option, program } from 'commander';

import { FREQUENCIES, LOCALES, PERSONALITIES, SPECIES } from '@/pipeline/types';

import { runCommand } from '../commands/run-command';
import { decodeFrames } from '../node/frames';
import { loadModels } from '../node/models';
import { analyzeFrames, DEFAULT_SPEAKER, type Speaker } from './analyze-frames';

function option(name: keyof Speaker, description: string): Option {
  return new Option(`--${name} <${name}>`, description).default(DEFAULT_SPEAKER[name]);
}

program
  .name('npm run -s analyze --')
  .description('Prints the poses, postures and captions of each photo or video as a JSON line.')
  .addOption(option('name', "the pet's name"))
  .addOption(option('species', "the pet's species").choices(SPECIES))
  .addOption(option('personality', 'its voice').choices(PERSONALITIES))
  .addOption(option('locale', "the captions' language").choices(LOCALES))
  .addOption(option('frequency', 'how often it speaks').choices(FREQUENCIES))
  .argument('<file...>');

runCommand(async () => {
  const speaker = program.parse().opts<Speaker>();
  const models = await loadModels();
  // npm runs scripts from the project's root, but files are named from where the user stands.
  process.chdir(process.env.INIT_CWD ?? '.');
  for (const file of program.args) {
    try {
      const { samples, captions } = await analyzeFrames(models, decodeFrames(file), speaker);
      console.log(JSON.stringify({ file, samples, captions }));
    } catch (error) {
      console.log(JSON.stringify({ file, error: (error as Error).message }));
      process.exitCode = 1;
    }
  }
});
