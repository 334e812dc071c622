import { Refusal, type CommonRefusalCode } from '@cooking/core/contract';
import { z } from 'zod';

const refusedCallSchema = z.object({
  details: z.object({
    code: z.string(),
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});

const deniedSchema = z.object({
  code: z.enum(['permission-denied', 'not-found', 'invalid-argument']),
});

/** The server's "no" becomes a Refusal. Anything else is a fault that may pass, and stays as it is. */
export function asRefusal(error: unknown, whenDenied: CommonRefusalCode = 'unavailable'): unknown {
  const details = refusedCallSchema.safeParse(error).data?.details;
  if (details) return new Refusal<string>(details.code, details.values);
  return deniedSchema.safeParse(error).success ? new Refusal(whenDenied) : error;
}
