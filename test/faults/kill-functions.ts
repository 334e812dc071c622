import { execFileSync } from 'node:child_process';

const output = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' }).trim();

/** Processes take seconds to start again, and a run would otherwise do little else. */
const REST_MS = 45_000;

export const killed = { processes: 0, lastAt: 0 };

/**
 * Kills the processes that answer this run's callables and uploads.
 * Triggers are spared: the emulator, unlike the cloud, would not deliver their events again.
 */
export async function killFunctions() {
  if (Date.now() - killed.lastAt < REST_MS) return;
  killed.lastAt = Date.now();
  const hub = await fetch(`http://${process.env.FIREBASE_EMULATOR_HUB}/emulators`);
  const { firestore } = await hub.json();
  const cli = output('ps', '-o', 'ppid=', '-p', String(firestore.pid));
  const children = output('pgrep', '-P', cli).split('\n').join(',');
  const workers = output('ps', 'eww', '-o', 'pid=,args=', '-p', children)
    .split('\n')
    .filter((line) => /\bFUNCTION_TARGET=(api|media)\b/.test(line));
  for (const worker of workers) process.kill(parseInt(worker, 10), 'SIGKILL');
  killed.processes += workers.length;
}
