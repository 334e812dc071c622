import { movedTimes, offeredTimes } from '@cooking/core/cooking';
import type { ShowOptions, UnitSystem } from '@cooking/core/ingredient';
import type { RecipeView } from '@cooking/core/recipe';
import { useMemo } from 'react';
import { useUsualServings } from '@/entities/cookbook';
import { useCookingProgress, useUnitSystem, type CookingProgress } from '@/entities/cooking';

/** A recipe as this cook is making it. The recipe page and cook mode show the same one. */
export type Cooking = {
  view: RecipeView;
  progress: CookingProgress;
  scale: Required<ShowOptions>;
  setTimes: (times: number) => void;
  setSystem: (system: UnitSystem) => void;
};

/** `linkedTimes` is the multiplier that a link asked for. It holds until the scaler is moved. */
export function useCooking(view: RecipeView, linkedTimes?: number): Cooking {
  const { id, servings, language } = view.recipe;
  const progress = useCookingProgress(id);
  const [system, setSystem] = useUnitSystem();
  const usual = useUsualServings(id);
  const usualTimes = usual && servings ? usual / servings : 1;
  const start = { own: servings, usual };
  const times = offeredTimes(servings, movedTimes(progress, start) ?? linkedTimes ?? usualTimes);
  const scale = useMemo(() => ({ times, system, language }), [times, system, language]);
  return {
    view,
    progress,
    scale,
    setSystem,
    setTimes: (chosen) => progress.setTimes(chosen, start),
  };
}
