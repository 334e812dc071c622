import { run, tool } from './local/processes';
import { runCommand } from './run-command';
import { runBrowserTests, runFaultTests } from './suite/browser-tests';
import { checkNativeProjects } from './suite/native-projects';
import { runPhoneTests } from './suite/phone-tests';
import { checkReleaseBundle } from './suite/release-bundles';
import { runVitest } from './suite/runners';
import { runServerTests } from './suite/server-tests';
import { showTally, type Tally, tallyOfCheck, total } from './suite/tally';

type Stage = () => Promise<Tally>;

const check = (name: string, ...args: string[]) => run(tool(name, ...args)).then(tallyOfCheck);

const STAGES = new Map<string, Stage>([
  ['lint', () => check('eslint', '.', '--max-warnings', '0')],
  ['format', () => check('prettier', '--check', '.')],
  ['app-types', () => check('tsc', '-p', 'tsconfig.json')],
  ['node-types', () => check('tsc', '-p', 'tsconfig.node.json')],
  ['core', () => runVitest('core')],
  ['units', () => runVitest('.')],
  ['server', runServerTests],
  ['phone', runPhoneTests],
  ['browser', runBrowserTests],
  ['faults', runFaultTests],
  ['prebuild', checkNativeProjects],
  ['web-bundle', () => checkReleaseBundle('web')],
  ['ios-bundle', () => checkReleaseBundle('ios')],
  ['android-bundle', () => checkReleaseBundle('android')],
]);

async function runStage(name: string, stage: Stage) {
  console.log(`\n▶ ${name}`);
  const start = Date.now();
  const tally = await stage().catch((error: Error) => {
    console.error(error.message);
    return tallyOfCheck(false);
  });
  return { name, ...tally, seconds: Math.round((Date.now() - start) / 1000) };
}

runCommand(async (chosen) => {
  if (!chosen.every((name) => STAGES.has(name))) {
    throw new Error(`Usage: npm test -- [${[...STAGES.keys()].join('|')}]...`);
  }
  const results = [];
  for (const [name, stage] of STAGES) {
    if (chosen.length === 0 || chosen.includes(name)) results.push(await runStage(name, stage));
  }
  console.table(Object.fromEntries(results.map(({ name, ...figures }) => [name, figures])));
  const tally = total(results);
  console.log(showTally(tally));
  if (tally.failed > 0) process.exitCode = 1;
});
