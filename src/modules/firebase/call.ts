import { callablePath, readKnown, type Callable, type Reading } from '@cooking/core/contract';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import { asRefusal } from './refusals';
import { functions } from './services';
import { noteIfTooOld } from './too-old';

const TIMEOUT_MS = 30_000;

export async function callByName(name: string, input: unknown): Promise<unknown> {
  // The SDK would send a field that is undefined as null, which an optional field refuses.
  const data: unknown = JSON.parse(JSON.stringify(input ?? null));
  try {
    return (await httpsCallable(functions, callablePath(name), { timeout: TIMEOUT_MS })(data)).data;
  } catch (error) {
    noteIfTooOld(error);
    throw asRefusal(error);
  }
}

/** As `call`, for an answer that is kept, and must be asked for again if part of it was unknown. */
export async function callAndRead<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Callable<Input, Output>,
  input: z.input<Input>,
): Promise<Reading<z.output<Output>>> {
  return readKnown(contract.output, await callByName(contract.name, input));
}

export async function call<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Callable<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  return (await callAndRead(contract, input)).value;
}
