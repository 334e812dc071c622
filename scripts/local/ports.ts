import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { emulators } from '../../firebase.json';

export const LOOPBACK = '127.0.0.1';
export const ALL_INTERFACES = '0.0.0.0';

const RELEASE_LIMIT_MS = 20_000;

/** `npm start` runs the local stack. Tests and benchmarks run the test stack beside it. */
export type Stack = 'local' | 'test';

const portsFrom = (offset: number) => ({
  web: 8000 + offset,
  metro: 8081 + offset,
  emulators: {
    auth: emulators.auth.port + offset,
    firestore: emulators.firestore.port + offset,
    websocket: emulators.firestore.websocketPort + offset,
    functions: emulators.functions.port + offset,
    hub: emulators.hub.port + offset,
    logging: emulators.logging.port + offset,
    eventarc: emulators.eventarc.port + offset,
    tasks: emulators.tasks.port + offset,
  },
});

export const PORTS = { local: portsFrom(0), test: portsFrom(10_000) };

/** The value of EXPO_PUBLIC_EMULATOR_PORTS. */
export function appPorts(stack: Stack): string {
  const { auth, firestore, functions } = PORTS[stack].emulators;
  return [auth, firestore, functions].join(',');
}

export async function listen(server: Server, port: number, host = LOOPBACK): Promise<void> {
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use: stop the program that holds it, which may be another run of this command, and try again.`,
    );
  });
}

export async function requireFreePorts(ports: number[], host = LOOPBACK): Promise<void> {
  for (const port of ports) {
    const probe = createServer((socket) => socket.destroy());
    await listen(probe, port, host);
    await once(probe.close(), 'close');
  }
}

/** A killed process keeps its ports until its memory has been given back, which takes a while. */
export async function waitForRelease(ports: number[], host = LOOPBACK): Promise<void> {
  const deadline = Date.now() + RELEASE_LIMIT_MS;
  while (Date.now() < deadline) {
    try {
      return await requireFreePorts(ports, host);
    } catch {
      await setTimeout(100);
    }
  }
}
