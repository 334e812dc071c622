import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { deadEndPort, offlineEnvironment } from './environment';
import { requireJava } from './java';
import { listen, requireFreePorts, waitForRelease } from './ports';

afterEach(() => vi.unstubAllEnvs());

function putJavaOnPath(banner) {
  const folder = mkdtempSync(`${tmpdir()}/java-`);
  onTestFinished(() => rmSync(folder, { recursive: true }));
  if (banner) writeFileSync(`${folder}/java`, `#!/bin/sh\necho '${banner}' >&2`, { mode: 0o755 });
  vi.stubEnv('PATH', folder);
}

it.each([null, 'java version "1.8.0_401"', 'Unable to locate a Java Runtime.'])(
  'asks for Java when it answers %s',
  (banner) => {
    putJavaOnPath(banner);
    expect(requireJava).toThrow('needs Java 17 or later');
  },
);

it('accepts a later Java', () => {
  putJavaOnPath('openjdk version "21" 2023-09-19');
  expect(requireJava).not.toThrow();
});

it('names a port that is taken', async () => {
  const port = await deadEndPort();
  await expect(requireFreePorts([port])).rejects.toThrow(`Port ${port} is in use`);
});

it('waits for a port that is given back late', async () => {
  const server = createServer();
  await listen(server, 0);
  const { port } = server.address();
  setTimeout(() => server.close(), 300);
  await waitForRelease([port]);
  expect(server.listening).toBe(false);
});

it('sends metadata requests to a loopback port that this process holds', async () => {
  const { GCE_METADATA_HOST } = await offlineEnvironment();
  expect(GCE_METADATA_HOST).toBe(`127.0.0.1:${await deadEndPort()}`);
  expect((await fetch(`http://${GCE_METADATA_HOST}/`)).status).toBe(404);
});
