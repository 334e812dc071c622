import { createInterface } from 'node:readline/promises';
import { readCommand, runBackOffice } from './backoffice/command';
import { inert } from './backoffice/printing';
import { withLocalEmulators } from './local/local-emulators';
import { inRoot } from './local/paths';
import { runCommand } from './run-command';

async function ask(question: string): Promise<string> {
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  return terminal.question(question).finally(() => terminal.close());
}

runCommand(async (args) => {
  const command = readCommand(args);
  const { project } = command;
  const sessionFile = inRoot(`.local-data/backoffice/${encodeURIComponent(project ?? 'local')}.v1`);
  const run = (): Promise<void> =>
    runBackOffice(command, {
      print: console.log,
      ask,
      sessionFile,
      loadOperator: () => import('./backoffice/operator'),
    }).catch((error: Error) => {
      throw new Error(inert(error.message), { cause: error });
    });
  if (project === undefined || project.startsWith('demo-')) {
    return process.env.FUNCTIONS_EMULATOR_HOST ? run() : withLocalEmulators(run);
  }
  process.env.GCLOUD_PROJECT = process.env.GOOGLE_CLOUD_PROJECT = project;
  await run();
});
