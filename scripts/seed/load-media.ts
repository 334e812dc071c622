// Runs before the emulators are known, so it imports none of the server's code.
import { MEDIA_TYPES, MEGABYTE, type MediaExtension } from '@cooking/core/media';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { readFile, stat } from 'node:fs/promises';
import sharp from 'sharp';

export const FEED_SIZE = { width: 1080, height: 1920 };

type Picture = { extension: MediaExtension; bytes: Buffer; aspectRatio: number };
type ClipMeasures = { aspectRatio: number; durationSec: number };

function unreadable(file: string, kind: string): (cause: unknown) => never {
  return (cause) => {
    throw new Error(`${file} cannot be read as ${kind}.`, { cause });
  };
}

/** Upright, no larger than `bounds`, and without metadata such as where it was taken. */
async function reducedPicture(file: string, bounds: typeof FEED_SIZE) {
  const { format, width, height, exif, xmp } = await sharp(file).metadata();
  const fits = width <= bounds.width && height <= bounds.height;
  if ((format === 'webp' || format === 'jpeg') && fits && !exif && !xmp) {
    const extension: MediaExtension = format === 'jpeg' ? 'jpg' : format;
    return { extension, bytes: await readFile(file), aspectRatio: width / height };
  }
  const { data, info } = await sharp(file)
    .autoOrient()
    .resize({ ...bounds, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return { extension: 'jpg' as const, bytes: data, aspectRatio: info.width / info.height };
}

export function loadPicture(file: string, bounds = FEED_SIZE): Promise<Picture> {
  return reducedPicture(file, bounds).catch(unreadable(file, 'a picture'));
}

async function measureClip(bytes: Buffer): Promise<ClipMeasures> {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('It has no picture.');
  return {
    aspectRatio: (await track.getDisplayWidth()) / (await track.getDisplayHeight()),
    durationSec: await track.computeDuration(),
  };
}

export async function loadClip(file: string): Promise<{ bytes: Buffer; measures: ClipMeasures }> {
  const { maxBytes } = MEDIA_TYPES.mp4;
  if ((await stat(file)).size > maxBytes) {
    throw new Error(`${file} is larger than ${maxBytes / MEGABYTE} MB.`);
  }
  const bytes = await readFile(file);
  const measures = await measureClip(bytes).catch(unreadable(file, 'an MP4 video'));
  return { bytes, measures };
}
