import { existsSync } from 'node:fs';
import { inBuild } from '../local/paths';
import { findOnPath, runQuietly } from '../local/processes';

/** The path of SeaweedFS's one program, which is installed from conda-forge if there is none. */
export async function requireSeaweedFs(): Promise<string> {
  const folder = inBuild('tools/seaweedfs');
  const weed = findOnPath('weed') ?? `${folder}/bin/weed`;
  if (existsSync(weed)) return weed;
  if (!findOnPath('micromamba')) {
    throw new Error('SeaweedFS was not found: put `weed` on PATH, or `micromamba` to install it.');
  }
  console.error('Installing SeaweedFS…');
  const from = ['--override-channels', '--channel', 'conda-forge'];
  await runQuietly(['micromamba', 'create', '--yes', '--prefix', folder, ...from, 'seaweedfs'], {
    failure: 'SeaweedFS could not be installed.',
  });
  return weed;
}
