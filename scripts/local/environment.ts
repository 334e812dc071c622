import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import once from 'lodash/once';
import { listen, LOOPBACK, PORTS, type Stack } from './ports';

/** Firebase never contacts its real services for a project whose id starts with `demo-`. */
export const PROJECT_ID = 'demo-cooking';

/** By default a burst of calls starts a process for each, and all of them time out. */
export const PARALLEL_CALLS = 4;

export function functionUrl(path: string): string {
  return `http://${process.env.FUNCTIONS_EMULATOR_HOST}/${PROJECT_ID}/us-central1/${path}`;
}

export type Environment = Record<string, string>;

/** A loopback port that this process holds until it ends, and that answers 404 to everything. */
export const deadEndPort = once(async (): Promise<number> => {
  const server = createServer((_, response) =>
    response.writeHead(404, { connection: 'close' }).end(),
  );
  await listen(server, 0);
  return (server.unref().address() as AddressInfo).port;
});

/**
 * Keeps the tools on this machine. Google's libraries contact a cloud metadata address by default,
 * and inside the Functions emulator turning detection off does not stop them.
 */
export async function offlineEnvironment(): Promise<Environment> {
  const deadEnd = `${LOOPBACK}:${await deadEndPort()}`;
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: deadEnd,
    // The older name, which wins where a shell has it set.
    GCE_METADATA_IP: deadEnd,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NO_UPDATE_NOTIFIER: '1',
  };
}

/** Points this process, and every process that it starts from now on, at a stack's emulators. */
export async function connectTo(stack: Stack, mediaFolder: string): Promise<void> {
  const ports = PORTS[stack].emulators;
  Object.assign(process.env, await offlineEnvironment(), {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK}:${ports.functions}`,
    FIREBASE_EMULATOR_HUB: `${LOOPBACK}:${ports.hub}`,
    MEDIA_FOLDER: mediaFolder,
  });
}
