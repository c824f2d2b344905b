import path from 'node:path';

import { jestOutcomes, playwrightOutcomes, summaryOf } from './outcomes';

const jestFile = (name, status, tests = {}) => ({
  name: path.resolve(name),
  status,
  assertionResults: Object.entries(tests).map(([fullName, status]) => ({ fullName, status })),
});

test('a Jest file that cannot even load counts as a failure, and a failed test only once', () => {
  const testResults = [
    jestFile('a.test.ts', 'failed'),
    jestFile('b.test.ts', 'failed', { sits: 'passed', stands: 'failed', walks: 'pending' }),
  ];
  expect(jestOutcomes({ testResults })).toEqual([
    { name: 'a.test.ts', status: 'failed' },
    { name: 'b.test.ts: sits', status: 'passed' },
    { name: 'b.test.ts: stands', status: 'failed' },
    { name: 'b.test.ts: walks', status: 'skipped' },
  ]);
});

test('browser tests count at any depth, and a flaky one fails', () => {
  const spec = (title, status) => ({ file: 'a.spec.ts', title, tests: [{ status }] });
  const inner = { specs: [spec('stands', 'flaky'), spec('walks', 'skipped')] };
  const report = { suites: [{ specs: [spec('sits', 'expected')], suites: [inner] }] };
  expect(playwrightOutcomes(report)).toEqual([
    { name: 'a.spec.ts: sits', status: 'passed' },
    { name: 'a.spec.ts: stands', status: 'failed' },
    { name: 'a.spec.ts: walks', status: 'skipped' },
  ]);
});

test('the summary says what was skipped and why, and ends with the counts', () => {
  const outcomes = [
    { name: 'sits', status: 'passed' },
    { name: 'lies', status: 'passed' },
    { name: 'walks', status: 'skipped' },
  ];
  expect(summaryOf(outcomes, ['../shared'])).toBe(
    'Skipped, for lack of ../shared:\n  walks\n\n2 passed, 0 failed, 1 skipped',
  );
});
