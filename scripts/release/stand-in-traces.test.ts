import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { bundleFunctions } from '../bundles/functions';
import { inBuild, inRoot } from '../local/paths';
import { refuseStandInsIn, TRACES } from './stand-in-traces';

it('looks for strings that the stand-ins still have', () => {
  const source = readdirSync(inRoot('dev'), { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => readFileSync(inRoot('dev', name), 'utf8'))
    .join();
  expect(TRACES.filter((trace) => !source.includes(trace))).toEqual([]);
});

it("refuses the emulator's own bundle", async () => {
  const folder = inBuild('example-release', 'with-stand-ins');
  await bundleFunctions('dev/functions/index.ts', folder);
  await expect(refuseStandInsIn(folder)).rejects.toThrow(/enterAsDemoCook.*runJobs, MEDIA_FOLDER/);
});
