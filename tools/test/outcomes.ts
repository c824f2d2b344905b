import path from 'node:path';

import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';

export interface Outcome {
  name: string;
  status: 'passed' | 'failed' | 'skipped';
}

export interface JestReport {
  testResults: {
    name: string;
    status: string;
    assertionResults: { fullName: string; status: string }[];
  }[];
}

/** Adds a failure named `name` when something failed outside every test: an import, a crash. */
export function withFailure(outcomes: Outcome[], name: string): Outcome[] {
  return outcomes.some(({ status }) => status === 'failed')
    ? outcomes
    : [...outcomes, { name, status: 'failed' }];
}

export function jestOutcomes(report: JestReport): Outcome[] {
  return report.testResults.flatMap((suite) => {
    const file = path.relative('.', suite.name);
    const outcomes = suite.assertionResults.map(({ fullName, status }): Outcome => ({
      name: `${file}: ${fullName}`,
      status: status === 'passed' || status === 'failed' ? status : 'skipped',
    }));
    return suite.status === 'failed' ? withFailure(outcomes, file) : outcomes;
  });
}

const PLAYWRIGHT_STATUSES = {
  expected: 'passed',
  unexpected: 'failed',
  flaky: 'failed',
  skipped: 'skipped',
} as const;

export function playwrightOutcomes({ suites = [] }: JSONReport | JSONReportSuite): Outcome[] {
  return suites.flatMap((suite) => [
    ...suite.specs.flatMap(({ file, title, tests }) =>
      tests.map(({ status }) => ({
        name: `${file}: ${title}`,
        status: PLAYWRIGHT_STATUSES[status],
      })),
    ),
    ...playwrightOutcomes(suite),
  ]);
}

/** Names what was skipped and what failed, and ends with the counts. */
export function summaryOf(outcomes: Outcome[], missing: string[]): string {
  const [passed, failed, skipped] = ['passed', 'failed', 'skipped'].map((wanted) =>
    outcomes.filter(({ status }) => status === wanted).map(({ name }) => `  ${name}`),
  );
  const why = missing.length > 0 ? `, for lack of ${missing.join(', ')}` : '';
  return [
    ...(skipped.length > 0 ? [`Skipped${why}:`, ...new Set(skipped), ''] : []),
    ...(failed.length > 0 ? ['Failed:', ...new Set(failed), ''] : []),
    `${passed.length} passed, ${failed.length} failed, ${skipped.length} skipped`,
  ].join('\n');
}
