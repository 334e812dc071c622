import { Refusal, type Callable } from '@cooking/core/contract';
import type { CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod';
import { refuseIfLockedOut } from './lockouts';

/** Who is asking, when, and the host name by which they reached the server. */
export type Caller = { userId: string; now: number; host: string; signedInAt?: number };

export type InputOf<Contract extends Callable> = z.output<Contract['input']>;
export type OutputOf<Contract extends Callable> = z.output<Contract['output']>;

type Answer = (request: CallableRequest<unknown>) => Promise<unknown>;

/** A handler bound to its contract. The gateway serves each one that a domain's index exports. */
export type Served = Answer & { contract: Callable };

export function isServed(value: unknown): value is Served {
  return typeof value === 'function' && 'contract' in value;
}

function inputOf<Contract extends Callable>(contract: Contract, data: unknown): InputOf<Contract> {
  const input = contract.input.safeParse(data);
  if (input.success) return input.data as InputOf<Contract>;
  throw new Refusal('invalid-input', { field: input.error.issues[0]?.path.join('.') ?? '' });
}

function answering(contract: Callable, answer: Answer): Served {
  // Parsing the answer drops every field that the contract does not name.
  const parsedAnswer: Answer = async (request) => contract.output.parse(await answer(request));
  return Object.assign(parsedAnswer, { contract });
}

/** Makes a handler a callable for the signed in, unless they are suspended or being deleted. */
export function serve<Contract extends Callable>(
  contract: Contract,
  handler: (input: InputOf<Contract>, caller: Caller) => Promise<OutputOf<Contract>>,
): Served {
  return answering(contract, async ({ auth, data, rawRequest }) => {
    if (!auth) throw new Refusal('signed-out');
    const input = inputOf(contract, data);
    await refuseIfLockedOut(auth.uid, contract.name);
    return handler(input, {
      userId: auth.uid,
      now: Date.now(),
      host: rawRequest.headers.host ?? '',
      signedInAt: (auth.token?.auth_time ?? 0) * 1000,
    });
  });
}

/** As `serve`, but open to the signed out. */
export function serveAnyone<Contract extends Callable>(
  contract: Contract,
  handler: (input: InputOf<Contract>) => Promise<OutputOf<Contract>>,
): Served {
  return answering(contract, ({ data }) => handler(inputOf(contract, data)));
}
