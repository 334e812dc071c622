// First, because a function takes the global options as it is defined.
import './deployment';
import { onSchedule } from 'firebase-functions/scheduler';
import { callables, runDueJobs } from './handlers';
import { gateway } from './shared/gateway';

// Of these, Firebase deploys the triggers and ignores the rest.
export * from './domains';

export const api = gateway(callables);

export const onTick = onSchedule(
  { schedule: 'every 1 minutes', memory: '1GiB', timeoutSeconds: 540, maxInstances: 1 },
  runDueJobs,
);
