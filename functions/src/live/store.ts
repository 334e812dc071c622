import { idSchema, Refusal, timeSchema } from '@cooking/core/contract';
import { liveSchema, type Live, type LiveRefusalCode } from '@cooking/core/live';
import { maySee } from '@cooking/core/visibility';
import { z } from 'zod';
import { loadStanding } from '../relation/standings';
import { parsed, type Reader } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller } from '../shared/serve';

export const lives = db.collection('lives');
export const rooms = db.collection('liveRooms');
export const guestLists = db.collection('liveGuests');
export const stills = db.collection('liveStills');
export const viewers = db.collection('liveViewers');
export const signals = db.collection('liveSignals');
export const lines = db.collection('liveLines');
export const gates = db.collection('liveGates');
export const mutes = db.collection('liveMutes');

/** What changes at each of the host's beats, apart from the live so that it wakes no listener. */
export const roomSchema = z.object({
  visitId: idSchema.nullable(),
  expiresAt: timeSchema,
  /** The last follow that was told of the live: empty at first, and null once all have been. */
  announcedUpTo: z.string().nullable(),
});
export type Room = z.infer<typeof roomSchema>;

export async function loadLive(id: string, reader: Reader = db): Promise<Live | null> {
  const [snapshot] = await reader.getAll(lives.doc(id));
  return snapshot ? parsed(liveSchema, snapshot) : null;
}

export async function requireVisibleLive(
  id: string,
  { userId, now }: Pick<Caller, 'userId' | 'now'>,
  reader: Reader = db,
): Promise<Live> {
  const live = await loadLive(id, reader);
  if (live && maySee(await loadStanding(userId, live.hostId), live, now)) return live;
  throw new Refusal('unavailable');
}

export async function requireOwnLive(id: string, hostId: string): Promise<Live> {
  const live = await loadLive(id);
  if (live?.hostId !== hostId) throw new Refusal('unavailable');
  return live;
}

export function refusal(code: LiveRefusalCode): Error {
  return new Refusal<LiveRefusalCode>(code);
}
