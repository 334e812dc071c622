import { expect, it } from 'vitest';
import { showTally, tallyOfCheck, tallyOfRun, total } from './tally';

it('adds up checks and the counts of both kinds of report', () => {
  const tallies = [
    tallyOfCheck(true),
    tallyOfCheck(false),
    tallyOfRun(true, { numPassedTests: 40, numFailedTests: 0 }),
    tallyOfRun(false, { stats: { expected: 7, unexpected: 2, flaky: 1 } }),
  ];
  expect(showTally(total(tallies))).toBe('48 passed, 4 failed');
});

it('counts a runner that failed outside any test', () => {
  expect(tallyOfRun(false, { numPassedTests: 5, numFailedTests: 0 })).toEqual({
    passed: 5,
    failed: 1,
  });
  expect(tallyOfRun(false, null)).toEqual({ passed: 0, failed: 1 });
});
