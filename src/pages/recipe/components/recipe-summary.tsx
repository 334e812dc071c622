import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { space } from '@/shared/design';
import { AvoidWarning } from '@/widgets/avoid-warning';
import { ChangedBanner } from '@/widgets/mine';
import type { Cooking } from '@/widgets/recipe';
import { StoredConflicts } from '@/widgets/recipe-conflicts';
import { Byline } from './byline';
import { Description } from './description';
import { DietFindings } from './diet-findings';
import { RecipeActions } from './recipe-actions';
import { RecipeTags } from './recipe-tags';

export function RecipeSummary({ cooking }: { cooking: Cooking }): ReactElement {
  const { view } = cooking;
  const { recipe } = view;
  return (
    <View style={{ gap: space.sm }}>
      <AppText role="heading" variant="title">
        {recipe.title}
      </AppText>
      <Byline view={view} />
      <RecipeActions cooking={cooking} />
      <AvoidWarning post={view.post} recipe={recipe} />
      <StoredConflicts view={view} />
      <ChangedBanner recipeId={recipe.id} />
      {recipe.description !== '' && <Description text={recipe.description} />}
      <RecipeTags post={view.post} recipe={recipe} />
      {recipe.ingredients.length > 0 && <DietFindings post={view.post} recipe={recipe} />}
    </View>
  );
}
