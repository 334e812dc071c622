// Runs the Firebase CLI in the current folder until it ends or the parent process goes, even by a
// crash. Then it ends all that the CLI started.
import { execFileSync, spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const [program, ...args] = process.argv.slice(2);
const ownRules = `--rules ${path.resolve('firestore.rules')}`;
const cli = spawn(program, args, { detached: true, stdio: ['ignore', 'inherit', 'inherit'] });

function kill(id) {
  try {
    process.kill(id, 'SIGKILL');
  } catch {
    // It has ended already.
  }
}

/** The CLI detaches Java, which is then known only by the rules file in this run's own folder. */
function firestoreIds() {
  return execFileSync('ps', ['-A', '-ww', '-o', 'pid=', '-o', 'args='], { maxBuffer: Infinity })
    .toString()
    .split('\n')
    .filter((line) => line.includes(ownRules))
    .map((line) => parseInt(line, 10));
}

async function endAll() {
  if (cli.pid) kill(-cli.pid);
  for (let ids = firestoreIds(); ids.length > 0; ids = firestoreIds()) {
    ids.forEach(kill);
    await setTimeout(100);
  }
  process.exit();
}

cli.on('exit', endAll);
for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(event, endAll);
if (!process.connected) await endAll();
