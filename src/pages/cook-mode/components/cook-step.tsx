import { stepIngredients, type Numbered } from '@cooking/core/cooking';
import type { StepLine } from '@cooking/core/recipe';
import { useEffect, useMemo, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { AppText, ChipWrap } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { IngredientRow, StepText, StepTimers, type Cooking } from '@/widgets/recipe';
import { AskAboutStep, LineNotes } from '@/widgets/recipe-comments';

/** A longer step is set a size smaller, so that more of it shows without touching the screen. */
const LONG_STEP = 160;

type CookStepProps = { cooking: Cooking; step: Numbered<StepLine>; count: number };

export function CookStep({ cooking, step, count }: CookStepProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const { recipe, post } = cooking.view;
  const { text, section, number } = step;
  const place = t('recipe.stepOf', { number, total: count });
  const lines = useMemo(() => stepIngredients(recipe, { text, section }), [recipe, text, section]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(place), [place]);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ gap: space.md, padding: space.lg }}>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md }}>
        <AppText role="heading" variant="strong" color="action">
          {place}
        </AppText>
        {section !== null && <AppText color="secondary">{section}</AppText>}
      </View>
      <StepText
        text={text}
        scale={cooking.scale}
        variant={text.length > LONG_STEP ? 'heading' : 'title'}
      />
      <ChipWrap>
        <StepTimers recipe={recipe} step={step} />
        <AskAboutStep view={cooking.view} stepId={step.id} />
      </ChipWrap>
      {post && <LineNotes post={post} lineId={step.id} />}
      {lines.length > 0 && (
        <View
          style={{
            padding: space.md,
            paddingBottom: space.xs,
            borderRadius: corners.card,
            backgroundColor: colors.page,
          }}
        >
          <AppText variant="label" color="secondary">
            {t('recipe.fromTheList')}
          </AppText>
          {lines.map((line) => (
            <IngredientRow key={line.id} cooking={cooking} line={line} section={line.section} />
          ))}
        </View>
      )}
    </ScrollView>
  );
}
