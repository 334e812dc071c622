import { Refusal } from '@cooking/core/contract';
import { LARGEST_SOURCE_MB, roomSec, SHORTEST_CLIP_SEC } from '@cooking/core/editing';
import type { EditingRefusalCode, Footage, Photo, Project, Speed } from '@cooking/core/editing';
import { MEGABYTE } from '@cooking/core/media';
import { POST_LIMITS } from '@cooking/core/post';
import { randomUUID } from 'expo-crypto';
import { changeDraft, draftOf } from '@/entities/publishing';
import { bytesAt, deviceMediaStore } from '@/modules/media-store';
import { redrawPhoto } from '@/modules/photo-redraw';
import { keepPhoto } from '@/modules/photos';
import { loadRenderer } from './load-renderer';

/** More than a post shows, so that a crop stays sharp. */
const KEPT_PHOTO_SIDE = 2560;

export function changeProject(draftId: string, changes: Partial<Project>): void {
  changeDraft(draftId, { project: { ...draftOf(draftId).project, ...changes } });
}

/** Moves a spare video into the device's media store. If that fails, it stays where it was. */
export async function keepFootage(uid: string, uri: string): Promise<Footage> {
  if ((await bytesAt(uri)) > LARGEST_SOURCE_MB * MEGABYTE) {
    throw new Refusal<EditingRefusalCode>('video-too-large', { megabytes: LARGEST_SOURCE_MB });
  }
  const measures = await (await loadRenderer()).measureVideo(uri).catch(() => {
    throw new Refusal<EditingRefusalCode>('video-unreadable');
  });
  if (measures.lengthSec < SHORTEST_CLIP_SEC)
    throw new Refusal<EditingRefusalCode>('clip-too-short');
  // An iPhone tells a file's format by its name.
  const path = `${uid}/${randomUUID()}.${/\.mov$/i.test(uri) ? 'mov' : 'mp4'}`;
  await deviceMediaStore.put(path, { uri, spare: true });
  return { ...measures, path };
}

/** Answers whether all of it fitted. The rest is trimmed off, and the editor can bring it back. */
export async function addClip(
  uid: string,
  draftId: string,
  uri: string,
  speed: Speed,
): Promise<boolean> {
  const room = roomSec(draftOf(draftId).project.clips, speed);
  if (room === 0) throw new Refusal<EditingRefusalCode>('post-full', POST_LIMITS);
  const footage = await keepFootage(uid, uri);
  const clip = { ...footage, fromSec: 0, toSec: Math.min(footage.lengthSec, room), speed };
  changeProject(draftId, { clips: [...draftOf(draftId).project.clips, clip] });
  return footage.lengthSec <= room;
}

export async function addPhoto(uid: string, draftId: string, uri: string): Promise<void> {
  if (draftOf(draftId).project.photos.length >= POST_LIMITS.photos) {
    throw new Refusal<EditingRefusalCode>('post-full', POST_LIMITS);
  }
  const upright = await redrawPhoto(uri, KEPT_PHOTO_SIDE).catch(() => {
    throw new Refusal<string>('photo-unreadable');
  });
  const size = await (await loadRenderer()).measurePhoto(upright);
  const path = await keepPhoto(uid, upright);
  const photo: Photo = { ...size, path, quarterTurns: 0, shape: 'whole', focus: 0.5 };
  changeProject(draftId, { photos: [...draftOf(draftId).project.photos, photo] });
}
