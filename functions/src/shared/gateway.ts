import { readSettings, versionSettings } from '@cooking/core/config';
import { isOlderVersion, isRefusal, readCallablePath, type TooOld } from '@cooking/core/contract';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { Served } from './serve';

// Firebase's own "unavailable" means "try again", which a refusal never does.
const STATUS_OF_REFUSAL = new Map<string, FunctionsErrorCode>([
  ['signed-out', 'unauthenticated'],
  ['invalid-input', 'invalid-argument'],
  ['not-allowed', 'permission-denied'],
  ['unavailable', 'not-found'],
  ['too-fast', 'resource-exhausted'],
]);

function turnAwayIfTooOld(appVersion: string): void {
  const oldestAppVersion = readSettings(versionSettings, process.env).OLDEST_APP_VERSION;
  if (!isOlderVersion(appVersion, oldestAppVersion)) return;
  const details: TooOld = { oldestAppVersion };
  throw new HttpsError('failed-precondition', 'This app is too old. Update it.', details);
}

/**
 * One Cloud Function that answers every callable, by the last part of the request's path. They then
 * share one cold start and one copy of the catalogue.
 */
export function gateway(callables: Served[]): CallableFunction<unknown, Promise<unknown>> {
  const byName = new Map(callables.map((served) => [served.contract.name, served]));
  return onCall({ memory: '1GiB' }, async (request) => {
    const { name, appVersion } = readCallablePath(request.rawRequest.path);
    turnAwayIfTooOld(appVersion);
    const served = byName.get(name);
    if (!served) throw new HttpsError('unimplemented', 'There is no callable of that name.');
    try {
      return await served(request);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { code, values } = error;
      const status = STATUS_OF_REFUSAL.get(code) ?? 'failed-precondition';
      throw new HttpsError(status, code, { code, values });
    }
  });
}
