import { build } from 'esbuild';

import { bin } from '../../package.json';
import { buildWeb, WEB_DIST } from '../build/build-web';
import { runCommand } from './run-command';

// Makes dist/, which is all that the package holds: the built app and the command that serves it.
runCommand(async () => {
  await buildWeb({ outDir: WEB_DIST });
  await build({
    entryPoints: ['tools/commands/pet-camera.ts'],
    outfile: bin['pet-camera'],
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
  });
});
