import { callable } from '@cooking/core/contract';
import { z } from 'zod';

/** Open to the signed out: a custom token for one of the demo cooks. */
export const enterAsDemoCook = callable(
  'enterAsDemoCook',
  z.null(),
  z.object({ token: z.string() }),
);

/** Runs the scheduled work, since the emulator never does. */
export const runJobs = callable('runJobs', z.null(), z.null());
