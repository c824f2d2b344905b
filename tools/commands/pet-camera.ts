#!/usr/bin/env node
import path from 'node:path';
import { parseArgs } from 'node:util';

import { description, version } from '../../package.json';
import { serveDemo } from '../serve/serve-demo';
import { runCommand } from './run-command';

const HELP = `${description}

Usage: pet-camera [--help] [--version]

Serves the app on localhost and prints its address. PORT picks the port, and
PET_CAMERA_DATA the folder in which the demo backend keeps its subscriptions.`;

// The installed command. It is bundled into dist/, beside the built app.
runCommand(async (args) => {
  const { values } = parseArgs({
    args,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) console.log(HELP);
  else if (values.version) console.log(version);
  else await serveDemo(path.join(__dirname, 'web'));
});
