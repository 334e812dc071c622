import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import deployed from '../../firebase.json';
import { bundleFunctions, writeEnvFile } from '../bundles/functions';
import { deadEndPort, type Environment, offlineEnvironment, PROJECT_ID } from './environment';
import { inRoot } from './paths';
import { LOOPBACK, PORTS, type Stack } from './ports';
import { runQuietly, tool } from './processes';

export type EmulatorProject = { stack: Stack; host: string; mediaFolder: string };

function firebaseConfig({ stack, host }: EmulatorProject) {
  const ports = PORTS[stack].emulators;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: deployed.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      // Lets a test keep its documents apart, under a project id of its own.
      singleProjectMode: false,
    },
  };
}

async function writeFunctions(folder: string, mediaFolder: string): Promise<void> {
  await bundleFunctions('dev/functions/index.ts', folder);
  const settings = { ...(await offlineEnvironment()), MEDIA_FOLDER: mediaFolder };
  await writeEnvFile(path.join(folder, '.env.local'), settings);
  // Without a manifest, the CLI loads the functions in a process that gets none of those settings.
  await runQuietly(tool('firebase-functions'), {
    cwd: folder,
    env: {
      FUNCTIONS_MANIFEST_OUTPUT_PATH: 'functions.yaml',
      FUNCTIONS_CONTROL_API: 'true',
      FUNCTIONS_EMULATOR: 'true',
      FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
    },
    failure: 'The functions could not be loaded.',
  });
}

/** Fills a folder with the Firebase project that one run of the emulators serves. */
export async function writeEmulatorProject(
  folder: string,
  project: EmulatorProject,
): Promise<void> {
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(firebaseConfig(project)));
  await cp(inRoot(deployed.firestore.rules), path.join(folder, 'firestore.rules'));
  await writeFunctions(path.join(folder, 'functions'), project.mediaFolder);
}

/**
 * Gives the CLI a home of its own. It then has its own hub locator, knows no Google account, sends
 * no usage figures and fetches no message of the day.
 */
export async function isolateCli(home: string): Promise<Environment> {
  await mkdir(path.join(home, 'configstore'));
  await writeFile(
    path.join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return {
    XDG_CONFIG_HOME: home,
    TMPDIR: home,
    VSCODE_WEBHOOK_PORT: String(await deadEndPort()),
  };
}
