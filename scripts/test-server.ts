import { runCommand } from './run-command';
import { runServerTests } from './suite/server-tests';

runCommand(async (args) => {
  const { failed } = await runServerTests(args);
  if (failed > 0) process.exitCode = 1;
});
