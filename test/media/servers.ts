import { AwsClient } from 'aws4fetch';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { vi } from 'vitest';
import { handleMediaRequest } from '../../dev/functions/folder-server';
import { folderStore } from '../../dev/functions/folder-store';
import { s3Store } from '../../functions/src/media/s3-store';
import { listen, LOOPBACK } from '../../scripts/local/ports';

const scratchFolder = () => mkdtemp(path.join(tmpdir(), 'cooking-media-'));

/** The folder, behind what the Functions emulator adds to a request. */
export async function startFolder() {
  const folder = await scratchFolder();
  vi.stubEnv('MEDIA_FOLDER', folder);
  vi.stubEnv('FUNCTIONS_EMULATOR', 'true').stubEnv('GCLOUD_PROJECT', 'demo-cooking');
  const prefix = '/demo-cooking/us-central1/media';
  const server = createServer(async (request, response) => {
    const added = { path: request.url.slice(prefix.length), rawBody: await buffer(request) };
    await handleMediaRequest(Object.assign(request, added), response);
  });
  await listen(server, 0);
  const host = `${LOOPBACK}:${server.address().port}`;
  async function stop() {
    server.close().closeAllConnections();
    await rm(folder, { recursive: true });
  }
  return { store: folderStore(folder), host, publicUrl: `http://${host}${prefix}`, stop };
}

async function freePorts(names) {
  const probes = names.map(() => createServer());
  for (const probe of probes) await listen(probe, 0);
  const ports = Object.fromEntries(names.map((name, at) => [name, probes[at].address().port]));
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return ports;
}

/** A bucket that anyone may read and nobody may list, as the deployment page asks for. */
export async function startSeaweedFs() {
  const folder = await scratchFolder();
  const keys = { region: 'us-east-1', accessKeyId: 'cooking', secretAccessKey: randomUUID() };
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  const identities = [
    { name: 'server', credentials, actions: ['Admin'] },
    { name: 'anonymous', actions: ['Read'] },
  ];
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = await freePorts(
    ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]),
  );
  const options = {
    ...ports,
    ip: LOOPBACK,
    'ip.bind': LOOPBACK,
    dir: folder,
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 100,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': path.join(folder, 'filer.sock'),
    s3: true,
    's3.config': path.join(folder, 's3.json'),
    's3.localSocket': path.join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  // An empty environment and a home of its own keep the user's keys and settings from it.
  const weed = spawn(process.env.WEED_PATH, ['server', ...flags], {
    cwd: folder,
    env: { HOME: folder, TMPDIR: folder },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const closed = once(weed, 'close');
  let log = '';
  weed.stderr.on('data', (text) => (log += text));
  async function stop() {
    weed.kill('SIGKILL');
    await closed;
    await rm(folder, { recursive: true });
  }

  const url = `http://${LOOPBACK}:${ports['s3.port']}/media`;
  const store = s3Store({ url, ...keys });
  const admin = new AwsClient({ ...keys, service: 's3', retries: 0 });
  async function storeFirstFile() {
    await admin.fetch(url, { method: 'PUT' });
    await store.put(`first/${randomUUID()}.jpg`, Buffer.alloc(10_000));
  }
  await vi.waitFor(storeFirstFile, { timeout: 120_000, interval: 250 }).catch(async (cause) => {
    await stop();
    throw new Error(`${log.slice(-4000)}\nSeaweedFS did not start.`, { cause });
  });
  return { store, host: '', publicUrl: url, stop };
}
