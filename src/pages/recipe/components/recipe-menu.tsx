import type { RecipeView } from '@cooking/core/recipe';
import { isOnlyItsRecipe } from '@cooking/core/recipe-edit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { wishRecipeDeleted } from '@/entities/recipe';
import { useMyId } from '@/entities/session';
import { ConfirmSheet, IconButton, MenuRow, Sheet, showToast } from '@/shared/components';
import { useText, type TextKey } from '@/shared/i18n';
import { goBack, routes } from '@/shared/navigation';
import { useCooking } from '@/widgets/recipe';
import { RecipeExportRows } from '@/widgets/recipe-export';
import { ReportRow, ReportSheet } from '@/widgets/report';

function deletionHint({ recipe, post }: RecipeView): TextKey {
  if (post === null) return 'recipe.deleteHint';
  return isOnlyItsRecipe(post, recipe) ? 'recipe.deleteWithPostHint' : 'recipe.deletePostedHint';
}

export function RecipeMenu({ view }: { view: RecipeView }): ReactElement {
  const t = useText();
  const { recipe, post } = view;
  const mine = useMyId() === recipe.authorId;
  const cooking = useCooking(view);
  const [sheet, setSheet] = useState<'menu' | 'delete' | 'report' | null>(null);
  const close = (): void => setSheet(null);
  const closeAnd = (act: () => void) => (): void => {
    close();
    act();
  };

  function remove(): void {
    goBack();
    void wishRecipeDeleted(recipe);
    showToast(t('recipe.deleted'));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <Sheet title={t('recipe.recipe')} onClose={close}>
          {post && (
            <MenuRow
              icon="play-circle-outline"
              label={t('recipe.openPost')}
              onPress={closeAnd(() => router.push(routes.post(post.id)))}
            />
          )}
          <RecipeExportRows view={view} times={cooking.scale.times} system={cooking.scale.system} />
          <MenuRow
            icon="refresh-outline"
            label={t('recipe.startOver')}
            onPress={closeAnd(cooking.progress.finish)}
          />
          {mine && (
            <MenuRow
              danger
              icon="trash-outline"
              label={t('recipe.delete')}
              onPress={() => setSheet('delete')}
            />
          )}
          {!mine && post && <ReportRow onPress={() => setSheet('report')} />}
        </Sheet>
      )}
      {sheet === 'report' && post && (
        <ReportSheet targetType="post" targetId={post.id} onClose={close} />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={t('recipe.deleteTitle')}
          hint={t(deletionHint(view))}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
