import { runCommand } from './run-command';
import { runVitest } from './suite/runners';
import { requireSeaweedFs } from './suite/seaweedfs';
import { showTally } from './suite/tally';

runCommand(async (args) => {
  process.env.WEED_PATH = await requireSeaweedFs();
  const tally = await runVitest('test/media', args);
  console.log(showTally(tally));
  if (tally.failed > 0) process.exitCode = 1;
});
