import { callablePath, type Callable } from '@cooking/core/contract';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import { asRefusal } from './refusals';
import { functions } from './services';

const TIMEOUT_MS = 30_000;

export async function callByName(name: string, input: unknown): Promise<unknown> {
  try {
    return (await httpsCallable(functions, callablePath(name), { timeout: TIMEOUT_MS })(input))
      .data;
  } catch (error) {
    throw asRefusal(error);
  }
}

export async function call<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Callable<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  return contract.output.parse(await callByName(contract.name, input));
}
