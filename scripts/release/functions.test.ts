import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { PROJECT_ID } from '../local/environment';
import { inRoot } from '../local/paths';
import { runQuietly } from '../local/processes';
import { buildRelease } from './build';
import { loadSettings } from './settings';

const SECRETS = { MEDIA_SECRET_ACCESS_KEY: 'one', TURN_SECRET: 'two' };
let folder;

/** `runQuietly` and the `demo-` project keep Google's libraries on this machine. */
const runThere = (command, env = {}) =>
  runQuietly(command, {
    cwd: folder,
    env: { GCLOUD_PROJECT: PROJECT_ID, NODE_PATH: '', ...env },
    failure: `${command[0]} failed.`,
  });

function ask(name, env) {
  const request = JSON.stringify({ data: null, rawRequest: { path: `/${name}`, headers: {} } });
  const script = `(async () => require('.').api.run(${request}))().catch(({ message }) => {
    console.error(message);
    process.exitCode = 1;
  })`;
  return runThere([process.execPath, '--env-file=.env', '--eval', script], env);
}

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'cooking-functions-'));
  await buildRelease('functions', folder, loadSettings(inRoot('.env.example')));
  await runThere([
    'npm',
    'install',
    '--prefix',
    folder,
    '--prefer-offline',
    '--no-audit',
    '--no-fund',
  ]);
  return () => rm(folder, { recursive: true });
}, 300_000);

it('installs outside the checkout, and lists its functions as a deployment asks', async () => {
  await runThere([path.join(folder, 'node_modules/.bin/firebase-functions')], {
    FUNCTIONS_MANIFEST_OUTPUT_PATH: 'functions.json',
    FUNCTIONS_CONTROL_API: 'true',
  });
  const { endpoints } = JSON.parse(await readFile(path.join(folder, 'functions.json'), 'utf8'));
  const namesWith = (trigger) => Object.keys(endpoints).filter((name) => endpoints[name][trigger]);
  expect(namesWith('callableTrigger')).toEqual(['api']);
  expect(namesWith('scheduleTrigger')).toEqual(['onTick']);
  expect(namesWith('eventTrigger')).toContain('onLikeWritten');
  expect(endpoints).not.toHaveProperty('media');
  for (const { secretEnvironmentVariables } of Object.values(endpoints)) {
    expect(secretEnvironmentVariables.map(({ key }) => key)).toEqual(Object.keys(SECRETS));
  }
});

it('answers callables, but has no demo cook even where the emulator would run it', async () => {
  const env = { ...SECRETS, FUNCTIONS_EMULATOR: 'true' };
  await expect(ask('getFeed', env)).rejects.toThrow('signed-out');
  await expect(ask('enterAsDemoCook', env)).rejects.toThrow('There is no callable of that name.');
});

it("refuses to run with a folder in place of the bucket's key", async () => {
  await expect(ask('requestUpload', { MEDIA_FOLDER: folder, TURN_SECRET: 'two' })).rejects.toThrow(
    'MEDIA_SECRET_ACCESS_KEY is not set.',
  );
});
