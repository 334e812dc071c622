/** Long enough for a dough that rests overnight, and short enough that next week starts afresh. */
const KEPT_FOR_MS = 48 * 60 * 60 * 1000;

/** How far someone has come with one recipe. */
export type Progress = {
  /** Null until the scaler is moved. */
  times: number | null;
  tickedIds: string[];
  stepId: string | null;
  changedAt: number;
};

export const NO_PROGRESS: Progress = { times: null, tickedIds: [], stepId: null, changedAt: 0 };

export function currentProgress(stored: Progress | undefined, now: number): Progress {
  return stored && now - stored.changedAt < KEPT_FOR_MS ? stored : NO_PROGRESS;
}
