import { DIET_IDS, dietName, type DietId } from '@cooking/core/diet';
import { contradictedDiets, suggestDiets } from '@cooking/core/diet-check';
import type { RecipeContent } from '@cooking/core/recipe';
import { languageOfLines, typedIngredients } from '@cooking/core/recipe-edit';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { AppText, Chip, ChipWrap, ErrorText, FieldFrame } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';
import type { Form } from './types';

type DietsFieldProps = { form: Form; before: RecipeContent };

export function DietsField({ form: { control }, before }: DietsFieldProps): ReactElement {
  const t = useText();
  const appLanguage = useLanguage();
  const { value: chosen, onChange } = useController({ control, name: 'diets' }).field;
  const lists = useDeferredValue(useWatch({ control, name: ['ingredients', 'steps'] }));

  const { suggested, objections } = useMemo(() => {
    const lines = typedIngredients(lists[0]);
    const language = languageOfLines(lists.flat(), before);
    return {
      suggested: new Set<DietId>(suggestDiets({ ingredients: lines, steps: lists[1], language })),
      objections: contradictedDiets(lines, chosen, language).flatMap(({ diet, lines: indexes }) =>
        indexes.map((index) => ({ diet, index, line: lines[index]?.text ?? '' })),
      ),
    };
  }, [lists, chosen, before]);

  function chips(diets: DietId[]): ReactElement {
    return (
      <ChipWrap>
        {diets.map((diet) => (
          <Chip
            key={diet}
            role="checkbox"
            selected={chosen.includes(diet)}
            label={dietName(diet, appLanguage)}
            onPress={() => onChange(DIET_IDS.filter((id) => chosen.includes(id) !== (id === diet)))}
          />
        ))}
      </ChipWrap>
    );
  }

  return (
    <FieldFrame label={t('recipe.diets')}>
      {suggested.size > 0 && (
        <>
          <AppText variant="small" color="good">
            {t('recipe.suggestedDiets')}
          </AppText>
          {chips([...suggested])}
          <AppText variant="small" color="secondary">
            {t('recipe.otherDiets')}
          </AppText>
        </>
      )}
      {chips(DIET_IDS.filter((diet) => !suggested.has(diet)))}
      {objections.map(({ diet, index, line }) => (
        <ErrorText key={`${diet} ${index}`}>
          {t('recipe.dietObjection', { diet: dietName(diet, appLanguage), line })}
        </ErrorText>
      ))}
    </FieldFrame>
  );
}
