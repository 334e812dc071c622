import { isRefusal, Refusal } from '@cooking/core/contract';

const SILENCE_MS = 20_000;

type Limits = { mostBytes: number; signal: AbortSignal; silenceMs?: number };

async function readBody(
  response: Response,
  mostBytes: number,
  onBytes: () => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: [offset: number, bytes: Uint8Array][] = [];
  const reader = response.body?.getReader();
  let size = 0;
  for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
    chunks.push([size, part.value]);
    size += part.value.length;
    if (size > mostBytes) throw new Refusal<string>('entry-too-large', { name: response.url });
    onBytes();
  }
  const whole = new Uint8Array(size);
  for (const [offset, bytes] of chunks) whole.set(bytes, offset);
  return whole;
}

/** Fetches from any site, from this device and without its cookies. Every failure is a refusal. */
export async function fetchBytes(
  url: string,
  { mostBytes, signal, silenceMs = SILENCE_MS }: Limits,
): Promise<{ bytes: Uint8Array<ArrayBuffer>; contentType: string }> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  let silence = setTimeout(abort, signal.aborted ? 0 : silenceMs);
  signal.addEventListener('abort', abort);
  try {
    const response = await fetch(url, {
      signal: request.signal,
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
    });
    if (!response.ok) throw new Refusal<string>('site-refused', { status: response.status });
    const bytes = await readBody(response, mostBytes, () => {
      clearTimeout(silence);
      silence = setTimeout(abort, silenceMs);
    });
    return { bytes, contentType: response.headers.get('content-type') ?? '' };
  } catch (error) {
    abort();
    // A browser does not tell a site that is down from one that it may not read.
    throw isRefusal(error) ? error : new Refusal<string>('site-unreachable');
  } finally {
    clearTimeout(silence);
    signal.removeEventListener('abort', abort);
  }
}
