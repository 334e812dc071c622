import { mediaPathSchema, mediaTypeOf } from '@cooking/core/media';
import { fileTypeFromBuffer } from 'file-type';
import type { Request } from 'firebase-functions/https';
import { STATUS_CODES, type ServerResponse } from 'node:http';
import send from 'send';
import { folderStore, mediaFolder } from './folder-store';
import { isLocal } from './local';
import { TICKET_HEADER, ticketAllows } from './tickets';

const METHODS = 'GET, HEAD, PUT, OPTIONS';

// Any origin may ask: what guards a file is its unguessable path, and an upload its ticket.
const COMMON_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Expose-Headers', 'Accept-Ranges, Content-Length, Content-Range, ETag'],
  ['X-Content-Type-Options', 'nosniff'],
]);

const PREFLIGHT_HEADERS = {
  'Access-Control-Allow-Methods': METHODS,
  'Access-Control-Allow-Headers': `content-type, range, if-range, ${TICKET_HEADER}`,
  'Access-Control-Max-Age': '86400',
};

type SendFault = Error & { status?: number; headers?: Record<string, string> };

function refuse(response: ServerResponse, status: number, reason: string, headers = {}): void {
  const plainAndUncached = { 'Content-Type': 'text/plain', 'Cache-Control': 'no-store' };
  response.writeHead(status, { ...headers, ...plainAndUncached }).end(reason);
}

function sendFile(path: string, request: Request, response: ServerResponse): void {
  response.setHeader('Content-Type', mediaTypeOf(path).contentType);
  send(request, path, { root: mediaFolder(), maxAge: '1y', immutable: true })
    .on('error', ({ status = 500, headers }: SendFault) => {
      if (response.headersSent) response.destroy();
      else refuse(response, status, STATUS_CODES[status] ?? '', headers);
    })
    .pipe(response);
}

async function receiveFile(
  path: string,
  request: Request,
  response: ServerResponse,
): Promise<void> {
  // A request without a body has no `rawBody`, whatever its type says.
  const content = request.rawBody ?? Buffer.alloc(0);
  const { contentType } = mediaTypeOf(path);
  if (
    request.headers['content-type'] !== contentType ||
    !ticketAllows(request.headers[TICKET_HEADER], { path, bytes: content.length }, Date.now())
  ) {
    return refuse(response, 403, 'No valid ticket for this path, type and size.');
  }
  if ((await fileTypeFromBuffer(content))?.mime !== contentType) {
    return refuse(response, 415, `The file is not ${contentType}.`);
  }
  if (!(await folderStore(mediaFolder()).put(path, content))) {
    return refuse(response, 412, 'This path already holds another file.');
  }
  response.writeHead(204).end();
}

/** Serves the folder store over HTTP, as an object store would serve itself. */
export async function handleMediaRequest(
  request: Request,
  response: ServerResponse,
): Promise<void> {
  for (const [name, value] of COMMON_HEADERS) response.setHeader(name, value);
  const path = mediaPathSchema.safeParse(request.path.slice(1));
  if (!path.success || !isLocal()) return refuse(response, 404, 'Not Found');
  switch (request.method) {
    case 'GET':
    case 'HEAD':
      return sendFile(path.data, request, response);
    case 'PUT':
      return receiveFile(path.data, request, response);
    case 'OPTIONS':
      response.writeHead(204, PREFLIGHT_HEADERS).end();
      return;
    default:
      return refuse(response, 405, 'Method Not Allowed', { Allow: METHODS });
  }
}
