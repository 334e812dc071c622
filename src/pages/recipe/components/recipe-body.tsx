import { numbered } from '@cooking/core/cooking';
import { videoPathOf } from '@cooking/core/post';
import type { RecipeView } from '@cooking/core/recipe';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeptPicture } from '@/entities/cookbook';
import { Button } from '@/shared/components';
import { corners, sizes, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { useCommentedVideo } from '@/widgets/comments';
import { Picture } from '@/widgets/picture';
import { GroupHeading, IngredientList, SourceVideo, useCooking } from '@/widgets/recipe';
import type { SourceVideoHandle } from '@/widgets/recipe';
import { AfterSteps } from './after-steps';
import { RecipeSection } from './recipe-section';
import { RecipeSkeleton } from './recipe-skeleton';
import { RecipeSummary } from './recipe-summary';
import { ShoppingButton } from './shopping-button';
import { StepRow } from './step-row';

const MEDIA_SHARE = 0.27;

export function RecipeBody({ view }: { view: RecipeView }): ReactElement {
  const t = useText();
  const bottom = useSafeAreaInsets().bottom + space.lg;
  const height = Math.round(useWindowDimensions().height * MEDIA_SHARE);
  const cooking = useCooking(view);
  const video = useRef<SourceVideoHandle>(null);
  const { recipe, post } = view;
  const hasVideo = post !== null && videoPathOf(post) !== null;
  const photo = useKeptPicture(recipe.photoPath ?? post?.thumbPath ?? null);
  const steps = new Map(numbered(recipe.steps).map((step) => [step.id, step]));
  const watch = (seconds: number): void => video.current?.playFrom(seconds);
  useCommentedVideo(recipe.postId, watch);
  if (!cooking.progress.loaded) return <RecipeSkeleton />;

  return (
    <>
      {hasVideo && <SourceVideo ref={video} post={post} style={{ height }} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + sizes.control }}
      >
        {!hasVideo && photo.path && <Picture {...photo} style={{ height }} />}
        <View style={{ gap: space.xxl, padding: space.xl }}>
          <RecipeSummary cooking={cooking} />
          {recipe.ingredients.length > 0 && (
            <RecipeSection title={t('recipe.ingredients')}>
              <IngredientList cooking={cooking} />
              <ShoppingButton cooking={cooking} />
            </RecipeSection>
          )}
          {recipe.steps.length > 0 && (
            <RecipeSection title={t('recipe.steps')}>
              {recipe.steps.map(({ id, text }) => {
                const step = steps.get(id);
                if (!step) return <GroupHeading key={id} text={text} />;
                return <StepRow key={id} cooking={cooking} step={step} onWatch={watch} />;
              })}
            </RecipeSection>
          )}
          <AfterSteps cooking={cooking} />
        </View>
      </ScrollView>
      {steps.size > 0 && (
        <Button
          icon="flame"
          label={t(cooking.progress.stepId ? 'recipe.keepCooking' : 'recipe.startCooking')}
          style={{ position: 'absolute', bottom, end: space.lg, borderRadius: corners.pill }}
          onPress={() => router.push(routes.cookMode(recipe.id))}
        />
      )}
    </>
  );
}
