import { offeredTimers, type Numbered } from '@cooking/core/cooking';
import type { Recipe, StepLine } from '@cooking/core/recipe';
import { useMemo, type ReactNode } from 'react';
import { useText } from '@/shared/i18n';
import { TimerChip } from '@/widgets/timers';

type StepTimersProps = { recipe: Recipe; step: Numbered<StepLine> };

/** A chip for each of a step's timers, to go inside a `ChipWrap`. */
export function StepTimers({ recipe: { id, title }, step }: StepTimersProps): ReactNode {
  const t = useText();
  const { text, timerSec, number } = step;
  const lengths = useMemo(() => offeredTimers({ text, timerSec }), [text, timerSec]);
  const name = t('recipe.step', { number });
  return lengths.map((seconds, index) => (
    <TimerChip
      key={seconds}
      request={{
        id: [id, step.id, seconds].join('_'),
        name: lengths.length > 1 ? `${name} (${index + 1})` : name,
        seconds,
        recipe: { id, title },
      }}
    />
  ));
}
