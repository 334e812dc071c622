import { numbered, segmentOf } from '@cooking/core/cooking';
import { videoPathOf } from '@cooking/core/post';
import type { RecipeView } from '@cooking/core/recipe';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice } from '@/shared/components';
import { corners, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { SourceVideo, useCooking } from '@/widgets/recipe';
import { CookEnd } from './cook-end';
import { CookHeader } from './cook-header';
import { CookStep } from './cook-step';
import { ProgressBar } from './progress-bar';
import { SwipeArea } from './swipe-area';

type CookStepsProps = { view: RecipeView; linkedTimes: number | undefined };

export function CookSteps({ view, linkedTimes }: CookStepsProps): ReactElement {
  const t = useText();
  const cooking = useCooking(view, linkedTimes);
  const [ended, setEnded] = useState(false);
  const { progress } = cooking;
  const { recipe, post } = view;
  const steps = numbered(recipe.steps);
  const step = steps.find(({ id }) => id === progress.stepId) ?? steps[0];
  const header = <CookHeader cooking={cooking} />;

  // Progress is cleared only on leaving, so that one tap too many can be taken back.
  const leave = useEffectEvent(() => {
    if (ended) progress.finish();
  });
  useEffect(() => () => leave(), []);

  if (!progress.loaded) return header;
  if (!step || ended) {
    const openRecipe = (): void => router.dismissTo(routes.recipe(recipe.id));
    return (
      <>
        {header}
        {ended ? (
          <CookEnd cooking={cooking} onPrevious={() => setEnded(false)} />
        ) : (
          <Notice
            icon="list-outline"
            title={t('recipe.noSteps')}
            hint={t('recipe.noStepsHint')}
            action={{ label: t('recipe.openRecipe'), onPress: openRecipe }}
          />
        )}
      </>
    );
  }

  const isLast = step.number === steps.length;
  const move = (by: number): void => {
    const target = steps[step.number - 1 + by];
    if (target) progress.goToStep(target.id);
  };

  return (
    <>
      {header}
      <ProgressBar number={step.number} count={steps.length} />
      <SwipeArea onSwipe={move}>
        {post && videoPathOf(post) !== null && (
          <SourceVideo
            autoPlay
            post={post}
            loop={segmentOf(step, recipe.steps, post.durationSec ?? 0)}
            style={{ height: '38%', marginHorizontal: space.lg, borderRadius: corners.card }}
          />
        )}
        <CookStep key={step.id} cooking={cooking} step={step} count={steps.length} />
      </SwipeArea>
      <View style={{ flexDirection: 'row', gap: space.md, padding: space.lg }}>
        <Button
          look="outlined"
          label={t('recipe.previous')}
          disabled={step.number === 1}
          style={{ flex: 1 }}
          onPress={() => move(-1)}
        />
        <Button
          label={t(isLast ? 'recipe.finish' : 'recipe.next')}
          style={{ flex: 1 }}
          onPress={() => (isLast ? setEnded(true) : move(1))}
        />
      </View>
    </>
  );
}
