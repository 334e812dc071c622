import * as contracts from '@cooking/core/live';
import { Timestamp } from 'firebase-admin/firestore';
import { handleAcceptBattle, handleInviteToBattle } from '../../src/battle/invite';
import { callAs, callerOf } from './call';
import { db, uniqueId, type Someone } from './make';

export type SomeLive = { id: string; host: Someone };

/** The person's id stands for their device, unless another is chosen. */
export function beatOf(live: Someone, user: Someone, choices = {}) {
  return { liveId: live.id, visitId: user.id, arriving: true, ...choices };
}

export function setTime(path: string, field: string, fromNowMs: number) {
  return db.doc(path).update(field, Timestamp.fromMillis(Date.now() + fromNowMs));
}

/** Puts a live on air, where it stays for ten minutes unless its host beats again. */
export async function makeLive(host: Someone, choices = {}): Promise<SomeLive> {
  const live = { id: uniqueId(), host };
  const details = { title: 'Fresh pasta', tags: ['pasta'], visibility: 'everyone', ...choices };
  await callAs(host, contracts.startLive, { id: live.id, ...details });
  await callAs(host, contracts.hostLive, beatOf(live, host));
  await setTime(`liveRooms/${live.id}`, 'expiresAt', 600_000);
  return live;
}

export function attend(live: Someone, user: Someone, choices = {}) {
  return callAs(user, contracts.attendLive, beatOf(live, user, choices));
}

/** Attends with no device, and is not taken for gone. */
export async function linger(live: Someone, user: Someone) {
  await attend(live, user);
  await setTime(`liveViewers/${live.id}_${user.id}`, 'seenAt', 600_000);
}

export function leave(live: Someone, user: Someone) {
  return callAs(user, contracts.leaveLive, beatOf(live, user));
}

export async function invite(from: SomeLive, to: SomeLive, now = Date.now()) {
  const id = uniqueId();
  await handleInviteToBattle({ id, liveId: from.id, rivalLiveId: to.id }, callerOf(from.host, now));
  return id;
}

export async function makeBattle(a: SomeLive, b: SomeLive) {
  const battleId = await invite(a, b);
  await handleAcceptBattle({ battleId }, callerOf(b.host));
  return battleId;
}
