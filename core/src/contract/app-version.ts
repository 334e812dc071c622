import { z } from 'zod';
import { callable } from './callable';

/** The version of this app, which the stores show and each request names. */
export const APP_VERSION = '0.2.0';

/** Its requests name no version. */
export const FIRST_APP_VERSION = '0.1.0';

export const VERSION_PATTERN = /^\d{1,6}\.\d{1,6}\.\d{1,6}$/;

export function isOlderVersion(version: string, than: string): boolean {
  const others = than.split('.').map(Number);
  const differences = version.split('.').map((part, at) => Number(part) - (others[at] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

/** Every callable is served by the one Cloud Function `api`. */
export function callablePath(name: string): string {
  return `api/${APP_VERSION}/${name}`;
}

export function readCallablePath(path: string): { name: string; appVersion: string } {
  const [name = '', version = ''] = path.split('/').reverse();
  return { name, appVersion: VERSION_PATTERN.test(version) ? version : FIRST_APP_VERSION };
}

/**
 * The details of the server's answer to an app that is too old. They have no `code`, so that no
 * app, the first included, takes them for a refusal and gives up what it was sending.
 */
export const tooOldSchema = z.object({ oldestAppVersion: z.string() });
export type TooOld = z.infer<typeof tooOldSchema>;

/** Does nothing, and so fails only for an app that is too old. */
export const checkAppVersion = callable('checkAppVersion', z.null(), z.null());
