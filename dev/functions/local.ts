import { Refusal } from '@cooking/core/contract';

export function isLocal(): boolean {
  const { FUNCTIONS_EMULATOR, GCLOUD_PROJECT = '' } = process.env;
  return FUNCTIONS_EMULATOR === 'true' && GCLOUD_PROJECT.startsWith('demo-');
}

/** Guards every stand-in, should one ever be deployed by mistake. */
export function requireLocal(): void {
  if (!isLocal()) throw new Refusal('not-allowed');
}
