import { parseArgs } from 'node:util';

import { postgresBin } from '@test/backend/postgres';
import { browserPath } from '@test/e2e/support/browser';
import { missingForFootage } from '@test/support/footage';

import { generate } from '../build/generate';
import { pickNames } from '../build/pick-names';
import { summaryOf, type Outcome } from '../test/outcomes';
import { STAGES } from '../test/stages';
import { runCommand } from './run-command';

runCommand(async (args) => {
  const { values, positionals } = parseArgs({
    args,
    // Adds the release builds, and lets nothing be skipped.
    options: { all: { type: 'boolean' } },
    allowPositionals: true,
  });
  const stages = pickNames(Object.keys(STAGES), positionals).filter(
    (stage) => stage !== 'release' || values.all || positionals.includes(stage),
  );

  await generate();
  const outcomes: Outcome[] = [];
  for (const stage of stages) outcomes.push(...(await STAGES[stage]()));

  const missing = [
    ...(browserPath ? [] : ['Chrome or Chromium']),
    ...(postgresBin ? [] : ['PostgreSQL']),
    ...missingForFootage,
  ];
  console.log(`\n${summaryOf(outcomes, missing)}`);
  const allowed = values.all ? ['passed'] : ['passed', 'skipped'];
  if (!outcomes.every(({ status }) => allowed.includes(status))) process.exitCode = 1;
});
