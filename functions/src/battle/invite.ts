import { BATTLE_MS, battleFault, INVITATION_MS, phaseOf } from '@cooking/core/battle';
import type { acceptBattle, BattleRefusalCode, inviteToBattle } from '@cooking/core/battle';
import { Refusal } from '@cooking/core/contract';
import type { Live } from '@cooking/core/live';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { lives, requireVisibleLive } from '../live/store';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { battles, loadBattle } from './store';

/** The caller's live and their rival's, if the two may meet. */
async function requirePair(
  transaction: Transaction,
  [ownId, rivalId]: [string, string],
  caller: Caller,
): Promise<[Live, Live]> {
  const own = await requireVisibleLive(ownId, caller, transaction);
  const rival = await requireVisibleLive(rivalId, caller, transaction);
  if (own.hostId !== caller.userId || rival.hostId === caller.userId) {
    throw new Refusal('not-allowed');
  }
  const fault = battleFault([own, rival]);
  if (fault) throw new Refusal<BattleRefusalCode>(fault);
  return [own, rival];
}

async function requireFree(transaction: Transaction, live: Live, now: number): Promise<void> {
  const latest = await loadBattle(live.battleId, transaction);
  if (latest && (latest.state === 'active' || phaseOf(latest, now) === 'invited')) {
    throw new Refusal<BattleRefusalCode>('battle-busy');
  }
}

export async function handleInviteToBattle(
  { id, liveId, rivalLiveId }: InputOf<typeof inviteToBattle>,
  caller: Caller,
): Promise<null> {
  await db.runTransaction(async (transaction) => {
    const earlier = await loadBattle(id, transaction);
    if (earlier && earlier.hostAId !== caller.userId) throw new Refusal('not-allowed');
    if (earlier) return;
    const [a, b] = await requirePair(transaction, [liveId, rivalLiveId], caller);
    for (const live of [a, b]) await requireFree(transaction, live, caller.now);
    const sides = { liveAId: a.id, liveBId: b.id, hostAId: a.hostId, hostBId: b.hostId };
    const endsAt = Timestamp.fromMillis(caller.now + INVITATION_MS);
    transaction.create(
      battles.doc(id),
      versioned({ ...sides, state: 'invited', scoreA: 0, scoreB: 0, endsAt, winnerId: null }),
    );
    for (const live of [a, b]) transaction.update(lives.doc(live.id), { battleId: id });
  });
  return null;
}

export async function handleAcceptBattle(
  { battleId }: InputOf<typeof acceptBattle>,
  caller: Caller,
): Promise<null> {
  await db.runTransaction(async (transaction) => {
    const battle = await loadBattle(battleId, transaction);
    if (battle?.hostBId !== caller.userId) throw new Refusal('unavailable');
    const phase = phaseOf(battle, caller.now);
    if (phase === 'active') return;
    if (phase !== 'invited') throw new Refusal<BattleRefusalCode>('invitation-over');
    const pair = await requirePair(transaction, [battle.liveBId, battle.liveAId], caller);
    if (pair.some((live) => live.battleId !== battleId)) {
      throw new Refusal<BattleRefusalCode>('invitation-over');
    }
    const until = Timestamp.fromMillis(caller.now + BATTLE_MS);
    transaction.update(battles.doc(battleId), { state: 'active', endsAt: until });
    transaction.update(lives.doc(battle.liveAId), { scoring: { field: 'scoreA', until } });
    transaction.update(lives.doc(battle.liveBId), { scoring: { field: 'scoreB', until } });
  });
  return null;
}
