import { Refusal } from '@cooking/core/contract';
import type { DeviceFiles } from './types';

const objectUrls = new Map<string, string>();

async function mediaFolder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('media', { create: true });
}

async function locate(path: string): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
  const [owner = '', name = ''] = path.split('/');
  return { folder: await (await mediaFolder()).getDirectoryHandle(owner, { create: true }), name };
}

function unlessMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function forgetUrl(path: string): void {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

async function blobAt(uri: string): Promise<Blob> {
  const response = await fetch(uri).catch(() => null);
  if (!response) throw new Refusal<string>('file-missing');
  return response.blob();
}

export const deviceFiles: DeviceFiles = {
  write: async (path, source) => {
    const content = 'uri' in source ? await blobAt(source.uri) : source.bytes;
    const { folder, name } = await locate(path);
    const writable = await (await folder.getFileHandle(name, { create: true })).createWritable();
    try {
      await writable.write(content);
      await writable.close();
    } catch (error) {
      // The file was created empty, and would pass for the one that did not fit.
      if ((await (await folder.getFileHandle(name)).getFile()).size === 0)
        await folder.removeEntry(name);
      throw error;
    }
    if ('uri' in source && source.spare) URL.revokeObjectURL(source.uri);
    forgetUrl(path);
  },
  urlOf: async (path) => {
    const { folder, name } = await locate(path);
    const file = await (await folder.getFileHandle(name).catch(unlessMissing))?.getFile();
    if (!file) return null;
    const url = objectUrls.get(path) ?? URL.createObjectURL(file);
    objectUrls.set(path, url);
    return url;
  },
  remove: async (path) => {
    const { folder, name } = await locate(path);
    await folder.removeEntry(name).catch(unlessMissing);
    forgetUrl(path);
  },
  removeFolder: async (name) => {
    await (await mediaFolder()).removeEntry(name, { recursive: true }).catch(unlessMissing);
  },
  sizeOf: async (uri) => {
    const { headers, body } = await fetch(uri);
    await body?.cancel();
    return Number(headers.get('content-length'));
  },
  download: async (url) => {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`The download was answered with ${response.status}.`);
    return URL.createObjectURL(await response.blob());
  },
  // fetch cannot report an upload's progress.
  upload: async (uri, { url, headers }, onProgress, signal) => {
    const body = await blobAt(uri);
    signal?.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () => resolve(request.status);
      request.onerror = () => reject(new Error('The upload was cut off.'));
      request.onabort = () => reject(signal?.reason);
      signal?.addEventListener('abort', () => request.abort(), { once: true });
      request.send(body);
    });
  },
};
