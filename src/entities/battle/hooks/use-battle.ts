import {
  acceptBattle,
  battleSchema,
  inviteToBattle,
  leaveBattle,
  phaseOf,
  sidesOf,
} from '@cooking/core/battle';
import type { Battle, BattlePhase, Side } from '@cooking/core/battle';
import type { Live } from '@cooking/core/live';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useByServerClock, useWatched } from '@/entities/live';
import { call } from '@/modules/firebase';

export type ShownBattle = Battle & { phase: Exclude<BattlePhase, 'past'>; home: Side; away: Side };

/** A live's invitation or battle, while it runs and for a little after. */
export function useBattle({ id, battleId }: Live): ShownBattle | null {
  const battle = useWatched(battleId && `battles/${battleId}`, battleSchema).value;
  const phase = useByServerClock((now) => (battle ? phaseOf(battle, now) : 'past'));
  return battle && phase !== 'past' ? { ...battle, ...sidesOf(battle, id), phase } : null;
}

/** Takes the id of the rival's live. */
export function useInviteToBattle(liveId: string): UseMutationResult<null, Error, string> {
  return useMutation({
    mutationFn: (rivalLiveId) => call(inviteToBattle, { id: randomUUID(), liveId, rivalLiveId }),
  });
}

export function useBattleMove(
  battleId: string,
): UseMutationResult<null, Error, 'accept' | 'leave'> {
  return useMutation({
    mutationFn: (move) => call(move === 'accept' ? acceptBattle : leaveBattle, { battleId }),
  });
}
