import { callablePath, Refusal, type Callable, type Page } from '@cooking/core/contract';
import { functionUrl } from '../../../scripts/local/environment';
import { auth } from '../../src/shared/firebase';
import type { Caller, OutputOf } from '../../src/shared/serve';
import type { Someone } from './make';

const { FIREBASE_AUTH_EMULATOR_HOST, FUNCTIONS_EMULATOR_HOST = '' } = process.env;

export { functionUrl };

/** The second argument of a handler that is called directly. */
export function callerOf(user: Someone, now = Date.now()): Caller {
  return { userId: user.id, now, host: FUNCTIONS_EMULATOR_HOST };
}

async function postJson(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

type Tokens = { idToken: string; refreshToken: string };

export function tokensFor(customToken: string): Promise<Tokens> {
  const url = `http://${FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=local`;
  return postJson(url, { token: customToken, returnSecureToken: true });
}

export async function tokensOf(user: Someone): Promise<Tokens> {
  return tokensFor(await auth.createCustomToken(user.id));
}

/** Calls a function over HTTP as the app does. A refusal is thrown as core's `Refusal`. */
export async function callAs<Contract extends Callable>(
  user: Someone | null,
  contract: Contract,
  data: unknown,
): Promise<OutputOf<Contract>> {
  const idToken = user && (await tokensOf(user)).idToken;
  const headers = idToken ? { authorization: `Bearer ${idToken}` } : {};
  const { result, error } = await postJson(
    functionUrl(callablePath(contract.name)),
    { data },
    headers,
  );
  if (error?.details) throw new Refusal<string>(error.details.code, error.details.values);
  if (error) throw new Error(`${contract.name} failed: ${error.message}`);
  return contract.output.parse(result) as OutputOf<Contract>;
}

/** Every item of a paged list, in order. */
export async function allPages<Item>(
  pageAt: (cursor: string | null) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await pageAt(cursor);
    items.push(...page.items);
    cursor = page.next;
  } while (cursor !== null);
  return items;
}
