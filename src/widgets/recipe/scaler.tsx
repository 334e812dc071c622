import { MULTIPLIERS } from '@cooking/core/cooking';
import { formatAmount, type UnitSystem } from '@cooking/core/ingredient';
import { RECIPE_LIMITS } from '@cooking/core/recipe';
import { scaleYieldText } from '@cooking/core/recipe-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Segments } from './segments';
import { SteppedSlider } from './stepped-slider';
import type { Cooking } from './use-cooking';

const SYSTEMS: readonly UnitSystem[] = ['original', 'metric', 'us'];

export function Scaler({ cooking }: { cooking: Cooking }): ReactElement {
  const t = useText();
  const colors = useColors();
  const { view, scale, setTimes, setSystem } = cooking;
  const { servings: base, yieldText, language } = view.recipe;
  const servings = Math.round((base ?? 1) * scale.times);
  const yielded = yieldText && scaleYieldText(yieldText, scale.times, language);

  return (
    <View
      style={{
        gap: base === null ? space.sm : 0,
        padding: space.sm,
        paddingTop: space.md,
        borderRadius: corners.card,
        borderWidth: 1,
        borderColor: colors.border,
      }}
    >
      <AppText variant="strong" align="center" aria-live="polite">
        {base === null
          ? (yielded ?? t('recipe.batchSize'))
          : t('recipe.servingCount', { count: servings })}
      </AppText>
      {base !== null && yieldText && (
        <AppText variant="caption" color="secondary" align="center">
          {t('recipe.originalYield', { yield: yieldText })}
        </AppText>
      )}
      {base === null ? (
        <Segments
          label={t('recipe.batchSize')}
          choices={MULTIPLIERS}
          nameOf={(qty) => `×${formatAmount({ qty, unit: null }, 'en')}`}
          value={scale.times}
          onChange={setTimes}
        />
      ) : (
        <SteppedSlider
          labels={[t('recipe.fewerServings'), t('recipe.servings'), t('recipe.moreServings')]}
          least={1}
          most={RECIPE_LIMITS.servings}
          value={servings}
          onChange={(chosen) => setTimes(chosen / base)}
        />
      )}
      <Segments
        label={t('recipe.units')}
        choices={SYSTEMS}
        nameOf={(system) => t(`recipe.units-${system}`)}
        value={scale.system}
        onChange={setSystem}
      />
    </View>
  );
}
