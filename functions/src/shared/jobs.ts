/** Scheduled work: a plain function of the time, which is safe to run again or twice at once. */
export type Job = ((now: number) => Promise<unknown>) & { isJob: true };

/** Each job that a domain's index exports runs once a minute, and does whatever is due. */
export function everyMinute(work: (now: number) => Promise<unknown>): Job {
  return Object.assign((now: number) => work(now), { isJob: true as const });
}

export function isJob(value: unknown): value is Job {
  return typeof value === 'function' && 'isJob' in value;
}

/** A job that fails does not stop the others. */
export async function runAll(jobs: Job[], now: number): Promise<void> {
  const outcomes = await Promise.allSettled(jobs.map((job) => job(now)));
  const faults = outcomes.flatMap((outcome) => ('reason' in outcome ? [outcome.reason] : []));
  if (faults.length > 0) throw new AggregateError(faults, 'Some scheduled work failed.');
}
