import type { ReactElement } from 'react';
import { useText } from '@/shared/i18n';
import { Mine } from '@/widgets/mine';
import type { Cooking } from '@/widgets/recipe';
import { ThreadPreview } from '@/widgets/recipe-comments';
import { MorePhotos } from './more-photos';
import { MoreWithFoods } from './more-with-foods';
import { RecipeSection } from './recipe-section';

export function AfterSteps({ cooking: { view } }: { cooking: Cooking }): ReactElement {
  const t = useText();
  return (
    <>
      <MorePhotos recipe={view.recipe} />
      <Mine view={view} />
      {view.post && (
        <RecipeSection title={t('comment.comments')}>
          <ThreadPreview post={view.post} />
        </RecipeSection>
      )}
      <MoreWithFoods recipe={view.recipe} />
    </>
  );
}
