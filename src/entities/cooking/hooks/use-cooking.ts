import { currentProgress, NO_PROGRESS, type Progress, type Servings } from '@cooking/core/cooking';
import type { UnitSystem } from '@cooking/core/ingredient';
import { useQuery } from '@tanstack/react-query';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { deviceTable } from '@/modules/device-store';
import { queryClient } from '@/shared/query';

/** One row on this device, the same on every screen that shows it. Undefined while it is read. */
function useRow<Value>(
  tableName: 'cooking.v1' | 'units.v1',
  key: string,
  valueOf: (stored: Value | undefined) => Value,
): [Value | undefined, (change: (value: Value) => Value) => void] {
  const table = deviceTable<Value>(useMyId(), tableName);
  const queryKey = [tableName, key];
  const { data } = useQuery({
    queryKey,
    queryFn: () => table.read(key).then(valueOf, () => valueOf(undefined)),
    networkMode: 'always',
    staleTime: Infinity,
  });
  function update(change: (value: Value) => Value): void {
    const value = change(queryClient.getQueryData<Value>(queryKey) ?? valueOf(undefined));
    queryClient.setQueryData(queryKey, value);
    table.write([[key, value]]).catch(reportFault);
  }
  return [data, update];
}

export type CookingProgress = Progress & {
  loaded: boolean;
  setTimes: (times: number, movedFrom: Servings) => void;
  /** Puts the scaler back to where it starts. */
  forgetTimes: () => void;
  toggleTick: (lineId: string) => void;
  goToStep: (stepId: string) => void;
  /** Clears the ticks and the step. The servings stay. */
  finish: () => void;
};

export function useCookingProgress(recipeId: string): CookingProgress {
  const [progress, update] = useRow<Progress>('cooking.v1', recipeId, (stored) =>
    currentProgress(stored, Date.now()),
  );
  const change = (changesTo: (before: Progress) => Partial<Progress>): void =>
    update((before) => ({ ...before, ...changesTo(before), changedAt: Date.now() }));
  return {
    ...(progress ?? NO_PROGRESS),
    loaded: progress !== undefined,
    setTimes: (times, movedFrom) => change(() => ({ times, movedFrom })),
    forgetTimes: () => change(() => ({ times: null })),
    toggleTick: (lineId) =>
      change(({ tickedIds }) => ({
        tickedIds: tickedIds.includes(lineId)
          ? tickedIds.filter((id) => id !== lineId)
          : [...tickedIds, lineId],
      })),
    goToStep: (stepId) => change(() => ({ stepId })),
    finish: () => change(() => ({ tickedIds: [], stepId: null })),
  };
}

/** The units in which every recipe is shown. */
export function useUnitSystem(): [UnitSystem, (system: UnitSystem) => void] {
  const [system, update] = useRow<UnitSystem>('units.v1', 'system', (kept) => kept ?? 'original');
  return [system ?? 'original', (chosen) => update(() => chosen)];
}
