import { checkIndexes } from '../indexes/check';
import { withTestEmulators } from '../local/test-emulators';
import { runVitest } from './runners';
import { type Tally, tallyOfCheck, total } from './tally';

export function runServerTests(args: string[] = []): Promise<Tally> {
  return withTestEmulators(async () =>
    total([await runVitest('functions', args), tallyOfCheck(await checkIndexes())]),
  );
}
