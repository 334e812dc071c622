import { phaseOf, winnerOf, type Battle, type leaveBattle } from '@cooking/core/battle';
import { Refusal } from '@cooking/core/contract';
import type { Live } from '@cooking/core/live';
import { Timestamp } from 'firebase-admin/firestore';
import { lives } from '../live/store';
import { loadStanding } from '../relation/standings';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { battles, loadBattle } from './store';

/** Gifts read their live in their transaction, so once this commits the score is final. */
function stopScoring({ id, liveAId, liveBId }: Battle): Promise<void> {
  return db.runTransaction(async (transaction) => {
    for (const live of await transaction.getAll(lives.doc(liveAId), lives.doc(liveBId))) {
      if (live.get('battleId') === id) transaction.update(live.ref, { scoring: null });
    }
  });
}

function declareResult(id: string, now: number): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const battle = await loadBattle(id, transaction);
    if (battle?.state !== 'active') return;
    const endsAt = Timestamp.fromMillis(Math.min(now, battle.endsAt));
    transaction.update(battles.doc(id), { state: 'finished', winnerId: winnerOf(battle), endsAt });
  });
}

/** Declines an open invitation, or finishes a battle. Safe to repeat. */
export async function closeBattle(id: string, now: number): Promise<void> {
  const battle = await db.runTransaction(async (transaction) => {
    const found = await loadBattle(id, transaction);
    if (found && phaseOf(found, now) === 'invited') {
      transaction.update(battles.doc(id), { state: 'declined', endsAt: Timestamp.fromMillis(now) });
    }
    return found;
  });
  if (battle?.state !== 'active') return;
  await stopScoring(battle);
  await declareResult(id, now);
}

/** Finishes a live's battle once its time is up, or one host has blocked the other. */
export async function tendBattle(live: Live, now: number): Promise<void> {
  const battle = await loadBattle(live.battleId);
  if (battle?.state !== 'active') return;
  if (now >= battle.endsAt || (await loadStanding(battle.hostAId, battle.hostBId)).blocked) {
    await closeBattle(battle.id, now);
  }
}

export async function handleLeaveBattle(
  { battleId }: InputOf<typeof leaveBattle>,
  { userId, now }: Caller,
): Promise<null> {
  const battle = await loadBattle(battleId);
  if (battle?.hostAId !== userId && battle?.hostBId !== userId) throw new Refusal('unavailable');
  await closeBattle(battleId, now);
  return null;
}
