import { runCommand } from './run-command';
import { runBrowserTests } from './suite/browser-tests';

runCommand(async (args) => {
  const { failed } = await runBrowserTests(args);
  if (failed > 0) process.exitCode = 1;
});
