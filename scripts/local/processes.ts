import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Environment, offlineEnvironment } from './environment';
import { alsoOnInterrupt, type Cleanup, haltIfInterrupted } from './interruption';
import { inRoot, ROOT } from './paths';

export type Command = [program: string, ...args: string[]];
type Options = { env?: Environment; cwd?: string };

const running = new Set<Cleanup>();

/** The command of an installed package. */
export const tool = (name: string, ...args: string[]): Command => [
  inRoot('node_modules/.bin', name),
  ...args,
];

export function findOnPath(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.resolve(folder, name))
    .find((file) => existsSync(file));
}

async function execute([program, ...args]: Command, options: Options, stdio: StdioOptions) {
  const env = { ...process.env, ...(await offlineEnvironment()), ...options.env };
  await haltIfInterrupted();
  const child = spawn(program, args, { cwd: options.cwd ?? ROOT, env, stdio });
  const closed = once(child, 'close');
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (data) => chunks.push(data));
  const stop = alsoOnInterrupt(async () => {
    child.kill('SIGINT');
    const deadline = setTimeout(() => child.kill('SIGKILL'), 5000);
    if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
    clearTimeout(deadline);
  });
  running.add(stop);
  await closed.finally(stop).finally(() => running.delete(stop));
  await haltIfInterrupted();
  return { succeeded: child.exitCode === 0, output: Buffer.concat(chunks).toString() };
}

/** Runs a command in this terminal, and says whether it succeeded. */
export async function run(command: Command, options: Options = {}): Promise<boolean> {
  return (await execute(command, options, 'inherit')).succeeded;
}

/** Runs a command in silence. If it fails, throws its output followed by `failure`. */
export async function runQuietly(
  command: Command,
  options: Options & { failure: string },
): Promise<void> {
  const { succeeded, output } = await execute(command, options, ['ignore', 'pipe', 'pipe']);
  if (!succeeded) throw new Error(`${output.trim()}\n\n${options.failure}`);
}

export async function stopRunningCommands(): Promise<void> {
  await Promise.all([...running].map((stop) => stop()));
}
