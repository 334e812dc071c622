import { idSchema } from '@cooking/core/contract';
import { mediaTypeOf } from '@cooking/core/media';
import { AwsClient, AwsV4Signer } from 'aws4fetch';
import { CACHED_FOR_GOOD, UPLOAD_SECONDS, type MediaStore } from './store';

/** `url` is the bucket's own, with its name in the host or in the path. */
export type Bucket = { url: string; region: string; accessKeyId: string; secretAccessKey: string };

const MISSING = 404;
const ALREADY_THERE = 412;
const REMOVED_AT_ONCE = 100;
const TIMEOUT_MS = 20_000;

function headersFor(path: string): Record<string, string> {
  return {
    'content-type': mediaTypeOf(path).contentType,
    'cache-control': CACHED_FOR_GOOD,
    'if-none-match': '*',
  };
}

/** Keeps files in a bucket of any S3-compatible service that has conditional writes. */
export function s3Store({ url, ...credentials }: Bucket): MediaStore {
  const signing = { ...credentials, service: 's3' };
  const client = new AwsClient({ ...signing, retries: 3 });

  async function ask(path: string, request: RequestInit, alsoExpected?: number) {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await client.fetch(`${url}/${path}`, { ...request, signal });
    const { ok, status, headers } = response;
    const body = Buffer.from(await response.arrayBuffer());
    if (ok || status === alsoExpected) return { ok, headers, body };
    const code = /<Code>(\w+)</.exec(body.toString())?.[1] ?? response.statusText;
    throw new Error(`The media bucket answered ${request.method} with ${status} ${code}.`);
  }

  async function remove(path: string): Promise<void> {
    await ask(path, { method: 'DELETE' }, MISSING);
  }

  async function somePathsOf(ownerId: string): Promise<string[]> {
    const query = new URLSearchParams({
      'list-type': '2',
      'max-keys': String(REMOVED_AT_ONCE),
      prefix: `${idSchema.parse(ownerId)}/`,
    });
    const { body } = await ask(`?${query}`, { method: 'GET' });
    // A media path has no character that XML escapes.
    return body.toString().match(/(?<=<Key>)[^<]+/g) ?? [];
  }

  return {
    async uploadTarget({ path, bytes }, { now }) {
      const headers = headersFor(path);
      // The bucket refuses any other value of a signed header. The device adds the length itself.
      const signed = await new AwsV4Signer({
        ...signing,
        method: 'PUT',
        url: `${url}/${path}?X-Amz-Expires=${UPLOAD_SECONDS}`,
        headers: { ...headers, 'content-length': String(bytes) },
        datetime: new Date(now).toISOString().replace(/[:-]|\.\d+/g, ''),
        signQuery: true,
        allHeaders: true,
      }).sign();
      return { url: signed.url.href, headers };
    },

    async put(path, content) {
      const request = { method: 'PUT', headers: headersFor(path), body: Buffer.from(content) };
      if ((await ask(path, request, ALREADY_THERE)).ok) return true;
      return (await ask(path, { method: 'GET' })).body.equals(content);
    },

    async sizeOf(path) {
      const { ok, headers } = await ask(path, { method: 'HEAD' }, MISSING);
      return ok ? Number(headers.get('content-length')) : null;
    },

    remove,

    async removeAllOf(ownerId) {
      let paths: string[];
      do {
        paths = await somePathsOf(ownerId);
        await Promise.all(paths.map(remove));
      } while (paths.length > 0);
    },
  };
}
