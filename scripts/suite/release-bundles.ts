import { inBuild, inRoot } from '../local/paths';
import { buildRelease, type Part } from '../release/build';
import { loadSettings } from '../release/settings';
import { type Tally, tallyOfCheck } from './tally';

/** Builds a release with the example settings. The build itself refuses local-only code. */
export async function checkReleaseBundle(part: Part): Promise<Tally> {
  await buildRelease(part, inBuild('example-release', part), loadSettings(inRoot('.env.example')));
  return tallyOfCheck(true);
}
