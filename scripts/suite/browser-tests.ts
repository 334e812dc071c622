import { checkIndexes } from '../indexes/check';
import { requireChromiumWithVideo } from '../local/chromium';
import { addDemoContent } from '../local/demo-content';
import { withTestEmulators } from '../local/test-emulators';
import { withTestStack } from '../local/test-stack';
import { warmUpFunctions } from '../local/warm-up';
import { runPlaywright } from './runners';
import { type Tally, tallyOfCheck, total } from './tally';

export function runBrowserTests(args: string[] = []): Promise<Tally> {
  return withTestStack(async ({ url }) => {
    process.env.APP_URL = url;
    await Promise.all([addDemoContent(), requireChromiumWithVideo()]);
    await warmUpFunctions();
    return total([await runPlaywright(args), tallyOfCheck(await checkIndexes())]);
  });
}

export function runFaultTests(): Promise<Tally> {
  return withTestEmulators(async () => {
    await requireChromiumWithVideo();
    return runPlaywright(['--config', 'test/faults']);
  });
}
