// The entry point of the functions that the emulator runs.
import './stand-ins';
import { onRequest } from 'firebase-functions/https';
import { callables, runDueJobs } from '../../functions/src/handlers';
import { gateway } from '../../functions/src/shared/gateway';
import { serveAnyone } from '../../functions/src/shared/serve';
import { enterAsDemoCook, runJobs } from '../contracts';
import { handleEnterAsDemoCook } from './demo-cook';
import { handleMediaRequest } from './folder-server';
import { requireLocal } from './local';

export * from '../../functions/src/domains';

async function handleRunJobs(): Promise<null> {
  requireLocal();
  await runDueJobs();
  return null;
}

export const api = gateway([
  ...callables,
  serveAnyone(enterAsDemoCook, handleEnterAsDemoCook),
  serveAnyone(runJobs, handleRunJobs),
]);

// It sets its own CORS headers: Firebase's vary by origin, and hide the range headers.
export const media = onRequest({ cors: false }, handleMediaRequest);
