import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { type EmulatorProject, isolateCli, writeEmulatorProject } from './emulator-project';
import { connectTo, type Environment, PARALLEL_CALLS, PROJECT_ID } from './environment';
import { alsoOnInterrupt, type Cleanup, haltIfInterrupted } from './interruption';
import { requireJava } from './java';
import { inBuild } from './paths';
import { LOOPBACK, PORTS, requireFreePorts, type Stack, waitForRelease } from './ports';
import { findOnPath, stopRunningCommands } from './processes';

// A first start may have to download the CLI and the Firestore emulator.
const START_LIMIT_MS = 10 * 60_000;

export type Emulators = {
  /** Rejects if the emulators end before `stop` is called. */
  crashed: Promise<never>;
  /** Ends them at once, without saving. */
  stop: Cleanup;
};

/** Throws one sentence if Java is missing or a port is taken. */
export async function requireEmulatorsCanStart(stack: Stack, host = LOOPBACK): Promise<void> {
  requireJava();
  await requireFreePorts(Object.values(PORTS[stack].emulators), host);
}

function forkCli(folder: string, args: string[], env: Environment, log: string): ChildProcess {
  const installed = findOnPath('firebase');
  const cli = installed ? [installed] : ['npx', '--yes', '--prefer-offline', 'firebase-tools@14'];
  const output = openSync(log, 'w');
  const child = fork(path.join(__dirname, 'emulator-supervisor.mjs'), [...cli, ...args], {
    cwd: folder,
    // Out of Ctrl-C's reach, so that the data can be saved first.
    detached: true,
    execArgv: [],
    stdio: ['ignore', output, output, 'ipc'],
    env: {
      ...process.env,
      ...env,
      FUNCTIONS_EMULATOR_PARALLEL: String(PARALLEL_CALLS),
      // The CLI asks npm for the newest firebase-functions whenever it loads the triggers.
      ...(installed && { npm_config_offline: 'true', npm_config_cache: path.join(folder, 'npm') }),
      npm_config_update_notifier: 'false',
    },
  });
  closeSync(output);
  return child;
}

function supervise(child: ChildProcess, log: string): Emulators {
  const exited = once(child, 'exit');
  let stopping = false;
  const crashed = new Promise<never>((_, reject) => {
    child.on('exit', () => {
      if (!stopping) reject(new Error(`The emulators stopped unexpectedly: see ${log}`));
    });
  });
  const stop = async () => {
    stopping = true;
    if (child.connected) child.disconnect();
    await exited;
  };
  return { crashed, stop };
}

async function waitUntilReady({ crashed }: Emulators, log: string): Promise<void> {
  const deadline = Date.now() + START_LIMIT_MS;
  while (Date.now() < deadline) {
    await Promise.race([crashed, setTimeout(100)]);
    const output = await readFile(log, 'utf8');
    if (output.includes('Failed to load function definition')) break;
    if (output.includes('All emulators ready')) return;
  }
  throw new Error(`The emulators did not start: see ${log}`);
}

/** Starts Auth, Firestore and Functions, and points this process's environment at them. */
export async function startEmulators(
  project: EmulatorProject,
  snapshot?: string,
): Promise<Emulators> {
  const { stack, host, mediaFolder } = project;
  await requireEmulatorsCanStart(stack, host);
  console.error('Starting the emulators…');
  await connectTo(stack, mediaFolder);

  const log = inBuild('logs', `${stack}-emulators.log`);
  await mkdir(path.dirname(log), { recursive: true });
  // The functions must lie under node_modules' folder, and the CLI's sockets need a short path.
  const folder = await mkdtemp(inBuild(`${stack}-emulators-`));
  const cliHome = await mkdtemp(path.join(tmpdir(), 'cooking-'));
  let emulators: Emulators | undefined;
  const stop = alsoOnInterrupt(async () => {
    // After a crash, Metro or a test runner would otherwise carry on without a server.
    await stopRunningCommands();
    await emulators?.stop();
    await waitForRelease(Object.values(PORTS[stack].emulators), host);
    await keepFirestoreLog(folder, stack);
    for (const used of [folder, cliHome]) await rm(used, { recursive: true, maxRetries: 3 });
  });

  try {
    await writeEmulatorProject(folder, project);
    const env = await isolateCli(cliHome);
    const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
    await haltIfInterrupted();
    const child = forkCli(folder, snapshot ? [...args, '--import', snapshot] : args, env, log);
    emulators = supervise(child, log);
    await waitUntilReady(emulators, log);
    return { crashed: emulators.crashed, stop };
  } catch (error) {
    await haltIfInterrupted();
    await stop();
    throw error;
  }
}

async function keepFirestoreLog(folder: string, stack: Stack): Promise<void> {
  const log = path.join(folder, 'firestore-debug.log');
  if (existsSync(log)) await rename(log, inBuild('logs', `${stack}-firestore.log`));
}
