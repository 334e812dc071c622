import sumBy from 'lodash/sumBy';

export type Tally = { passed: number; failed: number };

/** Vitest writes Jest's format. */
type JestReport = { numPassedTests: number; numFailedTests: number };
type PlaywrightReport = { stats: { expected: number; unexpected: number; flaky: number } };
export type Report = JestReport | PlaywrightReport;

export const tallyOfCheck = (succeeded: boolean): Tally => ({
  passed: Number(succeeded),
  failed: Number(!succeeded),
});

/** A runner can fail with no failed test, as when a file does not load: that counts as one. */
export function tallyOfRun(succeeded: boolean, report: Report | null): Tally {
  if (!report) return { passed: 0, failed: Number(!succeeded) };
  const { passed, failed } =
    'stats' in report
      ? { passed: report.stats.expected, failed: report.stats.unexpected + report.stats.flaky }
      : { passed: report.numPassedTests, failed: report.numFailedTests };
  return { passed, failed: Math.max(failed, Number(!succeeded)) };
}

export const total = (tallies: Tally[]): Tally => ({
  passed: sumBy(tallies, 'passed'),
  failed: sumBy(tallies, 'failed'),
});

export const showTally = ({ passed, failed }: Tally): string =>
  `${passed} passed, ${failed} failed`;
