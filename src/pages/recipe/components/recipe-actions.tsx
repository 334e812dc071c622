import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMyId } from '@/entities/session';
import { IconButton } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { PostReactions } from '@/widgets/reaction';
import type { Cooking } from '@/widgets/recipe';
import { LabelledSaveButton } from '@/widgets/save';
import { ShareButton } from '@/widgets/share';

export function RecipeActions({ cooking: { view } }: { cooking: Cooking }): ReactElement {
  const t = useText();
  const mine = useMyId() === view.recipe.authorId;
  return (
    <View
      style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: space.sm }}
    >
      <LabelledSaveButton subject={view} />
      {view.post && <PostReactions post={view.post} />}
      <ShareButton
        subject={{ type: 'recipe', id: view.recipe.id }}
        audience={view.post?.visibility ?? 'private'}
        recipeId={view.recipe.id}
      />
      {mine && (
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => router.push(routes.editRecipe(view.recipe.id))}
        />
      )}
    </View>
  );
}
