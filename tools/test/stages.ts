import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { runBin } from '../build/run-bin';
import { jestOutcomes, playwrightOutcomes, withFailure, type Outcome } from './outcomes';

const REPORT = path.resolve('test-results/report.json');

function succeeds(name: string, ...command: Parameters<typeof runBin>): Promise<boolean> {
  console.log(`\n== ${name}`);
  return runBin(...command).then(
    () => true,
    () => false,
  );
}

/** A tool that counts as one test. */
async function check(name: string, script: string, args: string[]): Promise<Outcome> {
  return { name, status: (await succeeds(name, script, args)) ? 'passed' : 'failed' };
}

/** A test runner that writes its results to `REPORT`. */
async function suite<Report>(
  name: string,
  outcomesOf: (report: Report) => Outcome[],
  ...command: Parameters<typeof runBin>
): Promise<Outcome[]> {
  await mkdir(path.dirname(REPORT), { recursive: true });
  await rm(REPORT, { force: true });
  const passed = await succeeds(name, ...command);
  if (!existsSync(REPORT)) return [{ name, status: 'failed' }];
  const outcomes = outcomesOf(JSON.parse(await readFile(REPORT, 'utf8')) as Report);
  return passed ? outcomes : withFailure(outcomes, name);
}

function jestSuite(name: string, args: string[]): Promise<Outcome[]> {
  return suite(name, jestOutcomes, 'jest/bin/jest.js', [...args, '--json', '--outputFile', REPORT]);
}

export const STAGES: Record<string, () => Promise<Outcome[]>> = {
  lint: () =>
    Promise.all([
      check('Formatting', 'prettier/bin/prettier.cjs', ['--check', '--log-level=warn', '.']),
      check('Lint', 'eslint/bin/eslint.js', ['--max-warnings=0', '.']),
    ]),
  types: () =>
    Promise.all(
      ['ios', 'android', 'web', 'node'].map((target) =>
        check(`Types (${target})`, 'typescript/bin/tsc', ['-p', `tsconfig.${target}.json`]),
      ),
    ),
  unit: () => jestSuite('Unit and screen tests', ['--maxWorkers=100%']),
  browser: () =>
    suite(
      'Browser tests',
      playwrightOutcomes,
      '@playwright/test/cli.js',
      ['test', '--reporter=list,json'],
      { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT },
    ),
  release: () => jestSuite('Release builds', ['--config=test/release/jest.config.js']),
};
