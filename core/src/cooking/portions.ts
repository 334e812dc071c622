import { RECIPE_LIMITS } from '../recipe';

/** How a recipe without a number of servings can be scaled. */
export const MULTIPLIERS: readonly number[] = [0.5, 1, 1.5, 2, 3, 4];

/** The nearest multiplier that the scaler offers: a whole number of servings, or one of the list. */
export function offeredTimes(servings: number | null, wanted: number): number {
  if (!(wanted > 0 && Number.isFinite(wanted))) return 1;
  if (servings !== null) {
    return Math.min(Math.max(Math.round(wanted * servings), 1), RECIPE_LIMITS.servings) / servings;
  }
  return MULTIPLIERS.reduce((best, times) =>
    Math.abs(times - wanted) < Math.abs(best - wanted) ? times : best,
  );
}
