import * as domains from './domains';
import { isJob, runAll } from './shared/jobs';
import { isServed } from './shared/serve';

const exported: unknown[] = Object.values(domains);

export const callables = exported.filter(isServed);

export function runDueJobs(): Promise<void> {
  return runAll(exported.filter(isJob), Date.now());
}
