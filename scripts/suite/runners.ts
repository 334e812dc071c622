import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Environment } from '../local/environment';
import { inBuild } from '../local/paths';
import { type Command, run, tool } from '../local/processes';
import { type Tally, tallyOfRun } from './tally';

export const reportFile = (runner: string): string => inBuild('reports', `${runner}.json`);

async function countTests(command: Command, report: string, env?: Environment): Promise<Tally> {
  await mkdir(path.dirname(report), { recursive: true });
  await rm(report, { force: true });
  const succeeded = await run(command, { env });
  return tallyOfRun(
    succeeded,
    existsSync(report) ? JSON.parse(await readFile(report, 'utf8')) : null,
  );
}

export function runVitest(root: string, args: string[] = []): Promise<Tally> {
  const report = reportFile('vitest');
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${report}`];
  return countTests(tool('vitest', 'run', '--root', root, ...reporters, ...args), report);
}

export function runJest(env: Environment): Promise<Tally> {
  const report = reportFile('jest');
  // The app is made to run until it is killed, and Firebase's timers never end.
  return countTests(tool('jest', '--forceExit', '--json', `--outputFile=${report}`), report, env);
}

export function runPlaywright(args: string[]): Promise<Tally> {
  return countTests(tool('playwright', 'test', ...args), reportFile('playwright'));
}
