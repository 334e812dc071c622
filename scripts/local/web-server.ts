import { createServer } from 'node:http';
import sirv from 'sirv';
import { webFolder } from '../bundles/web';
import { listen, LOOPBACK, PORTS, type Stack } from './ports';

/** Serves a stack's web build for as long as `work` runs. */
export async function withWebServer<Result>(
  stack: Stack,
  work: (url: string) => Promise<Result>,
): Promise<Result> {
  const server = createServer(
    sirv(webFolder(stack), {
      single: true,
      gzip: true,
      etag: true,
      setHeaders: (response) => response.setHeader('Cache-Control', 'no-cache'),
    }),
  );
  // The server alone must not keep a command alive once its emulators have gone.
  await listen(server.unref(), PORTS[stack].web);
  try {
    return await work(`http://${LOOPBACK}:${PORTS[stack].web}`);
  } finally {
    server.close().closeAllConnections();
  }
}
