import { z } from 'zod';
import { callable, idSchema, timeSchema } from '../contract';
import type { Live } from '../live';

export const INVITATION_MS = 30_000;
export const BATTLE_MS = 300_000;
/** How long a result, or an invitation's fate, stays on screen. */
const OUTCOME_MS = 30_000;

/** `battles/{id}`. Side A invited side B. */
export const battleSchema = z.object({
  id: idSchema,
  liveAId: idSchema,
  liveBId: idSchema,
  hostAId: idSchema,
  hostBId: idSchema,
  state: z.enum(['invited', 'active', 'finished', 'declined']),
  scoreA: z.int(),
  scoreB: z.int(),
  /** When the present state runs out, or when the battle or invitation ended. */
  endsAt: timeSchema,
  winnerId: idSchema.nullable(),
});
export type Battle = z.infer<typeof battleSchema>;

export type BattlePhase = Battle['state'] | 'expired' | 'past';

/** Judged from the time, so that it does not wait for the server to write the end. */
export function phaseOf(battle: Pick<Battle, 'state' | 'endsAt'>, now: number): BattlePhase {
  const { state, endsAt } = battle;
  if (now < endsAt) return state;
  if (now >= endsAt + OUTCOME_MS) return 'past';
  if (state === 'invited') return 'expired';
  return state === 'active' ? 'finished' : state;
}

/** The host with the higher score, or null on a tie. */
export function winnerOf({ hostAId, hostBId, scoreA, scoreB }: Battle): string | null {
  if (scoreA === scoreB) return null;
  return scoreA > scoreB ? hostAId : hostBId;
}

export type Side = { liveId: string; hostId: string; score: number };

/** A battle as the audience of one of its lives sees it. */
export function sidesOf(battle: Battle, liveId: string): { home: Side; away: Side } {
  const a = { liveId: battle.liveAId, hostId: battle.hostAId, score: battle.scoreA };
  const b = { liveId: battle.liveBId, hostId: battle.hostBId, score: battle.scoreB };
  return liveId === a.liveId ? { home: a, away: b } : { home: b, away: a };
}

export type BattleRefusalCode =
  'live-ended' | 'battle-restricted' | 'battle-busy' | 'invitation-over';

/** Each audience sees both lives, so only lives that everyone may see can meet. */
export function battleFault(lives: Pick<Live, 'state' | 'visibility'>[]): BattleRefusalCode | null {
  if (lives.some(({ state }) => state !== 'live')) return 'live-ended';
  return lives.some(({ visibility }) => visibility !== 'everyone') ? 'battle-restricted' : null;
}

export const inviteToBattle = callable(
  'inviteToBattle',
  z.object({ id: idSchema, liveId: idSchema, rivalLiveId: idSchema }),
  z.null(),
);

const ofBattle = z.object({ battleId: idSchema });

export const acceptBattle = callable('acceptBattle', ofBattle, z.null());

/** Declines or withdraws an invitation, or ends a battle with the score as it stands. */
export const leaveBattle = callable('leaveBattle', ofBattle, z.null());
