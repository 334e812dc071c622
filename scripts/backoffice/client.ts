import { callablePath, Refusal, type Callable } from '@cooking/core/contract';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { z } from 'zod';

// A moderator has no credentials of the project's. They sign in, and call functions, as the app does.

function setting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`Set ${name}, as for the app.`);
  return value;
}

const isLocal = (): boolean => setting('GCLOUD_PROJECT').startsWith('demo-');

function authUrl(path: string): string {
  return isLocal()
    ? `http://${setting('FIREBASE_AUTH_EMULATOR_HOST')}/${path}?key=local`
    : `https://${path}?key=${setting('EXPO_PUBLIC_FIREBASE_API_KEY')}`;
}

function functionUrl(path: string): string {
  const project = setting('GCLOUD_PROJECT');
  return isLocal()
    ? `http://${setting('FUNCTIONS_EMULATOR_HOST')}/${project}/us-central1/${path}`
    : `https://us-central1-${project}.cloudfunctions.net/${path}`;
}

export function mediaUrl(): string {
  return isLocal() ? functionUrl('media') : setting('EXPO_PUBLIC_MEDIA_URL');
}

const faultSchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.object({ code: z.string() }).nullish().catch(null),
  }),
});

async function post(url: string, body: object, headers = {}): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { ...headers, 'content-type': 'application/json' },
  });
  const answer: unknown = await response.json().catch(() => null);
  if (response.ok) return answer;
  const error = faultSchema.safeParse(answer).data?.error;
  if (error?.details) throw new Refusal<string>(error.details.code);
  throw new Error(`The server answered ${error?.message ?? response.status}.`);
}

const accounts = (verb: string, body: object): Promise<unknown> =>
  post(authUrl(`identitytoolkit.googleapis.com/v1/accounts:${verb}`), body);

async function keepSession(sessionFile: string, answer: unknown): Promise<void> {
  const { refreshToken } = z.object({ refreshToken: z.string() }).parse(answer);
  await mkdir(dirname(sessionFile), { recursive: true });
  await writeFile(sessionFile, refreshToken, { mode: 0o600 });
}

export async function sendLink(email: string): Promise<void> {
  const continueUrl = isLocal() ? 'http://localhost' : setting('EXPO_PUBLIC_WEB_URL');
  await accounts('sendOobCode', {
    requestType: 'EMAIL_SIGNIN',
    email,
    continueUrl,
    canHandleCodeInApp: true,
  });
}

export async function signInWithLink(
  sessionFile: string,
  email: string,
  link: string,
): Promise<void> {
  const oobCode = URL.canParse(link) ? new URL(link).searchParams.get('oobCode') : null;
  if (!oobCode) throw new Error('That is not a sign-in link.');
  await keepSession(sessionFile, await accounts('signInWithEmailLink', { email, oobCode }));
}

/** The emulator sends no mail, and the demo cooks have no address. */
export async function signInLocally(
  sessionFile: string,
  makeToken: () => Promise<string>,
): Promise<void> {
  if (!isLocal()) throw new Error('Sign in with your e-mail address.');
  const token = await makeToken();
  await keepSession(
    sessionFile,
    await accounts('signInWithCustomToken', { token, returnSecureToken: true }),
  );
}

export type Call = <Contract extends Callable>(
  contract: Contract,
  data: z.input<Contract['input']>,
) => Promise<z.output<Contract['output']>>;

export async function connect(sessionFile: string): Promise<Call> {
  const refreshToken = await readFile(sessionFile, 'utf8').catch(() => {
    throw new Refusal('signed-out');
  });
  const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
  const tokens = await post(authUrl('securetoken.googleapis.com/v1/token'), grant);
  const authorization = `Bearer ${z.object({ id_token: z.string() }).parse(tokens).id_token}`;
  return async (contract, data) => {
    const answer = await post(
      functionUrl(callablePath(contract.name)),
      { data },
      { authorization },
    );
    const { result } = z.object({ result: z.unknown() }).parse(answer);
    return contract.output.parse(result) as z.output<(typeof contract)['output']>;
  };
}
