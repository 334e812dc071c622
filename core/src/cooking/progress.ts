/** Long enough for a dough that rests overnight, and short enough that next week starts afresh. */
const KEPT_FOR_MS = 48 * 60 * 60 * 1000;

/** The recipe's own servings and my usual ones, which decide where the scaler starts. */
export type Servings = { own: number | null; usual: number | null };

/** How far someone has come with one recipe. */
export type Progress = {
  /** Null until the scaler is moved. */
  times: number | null;
  /** What they were when it was moved. */
  movedFrom?: Servings;
  tickedIds: string[];
  stepId: string | null;
  changedAt: number;
};

export const NO_PROGRESS: Progress = { times: null, tickedIds: [], stepId: null, changedAt: 0 };

export function currentProgress(stored: Progress | undefined, now: number): Progress {
  return stored && now - stored.changedAt < KEPT_FOR_MS ? stored : NO_PROGRESS;
}

/** Where the scaler was moved to, unless the recipe's servings or my usual ones have changed since. */
export function movedTimes(
  { times, movedFrom }: Progress,
  { own, usual }: Servings,
): number | null {
  return !movedFrom || (movedFrom.own === own && movedFrom.usual === usual) ? times : null;
}
