import type { RecipeView } from '@cooking/core/recipe';
import { sheetText } from '@cooking/core/recipe-sheet';
import type { ReactElement } from 'react';
import { shownData, showToast } from '@/shared/components';
import { describeError, useLanguage, useText } from '@/shared/i18n';
import { useOnline } from '@/shared/query';
import { useCooking, useOpenRecipe } from '@/widgets/recipe';
import { sheetOfView } from '@/widgets/recipe-export';
import { shareOutside } from './share-outside';
import { IconTile } from './tile';

/** It loads the recipe beforehand, because a browser shares only straight after a tap. */
export function RecipeTextTile({ id }: { id: string }): ReactElement {
  const t = useText();
  const online = useOnline();
  const query = useOpenRecipe(id);
  const view = shownData(query);
  if (view) return <ReadyTile view={view} />;
  return (
    <IconTile
      icon="document-text-outline"
      label={t('share.asText')}
      disabled={online && !query.error}
      onPress={() => {
        showToast(describeError(t, query.error));
        query.refetch();
      }}
    />
  );
}

function ReadyTile({ view }: { view: RecipeView }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { scale } = useCooking(view);
  const text = (): string => sheetText(sheetOfView(t, view, { ...scale, language }));
  return (
    <IconTile
      icon="document-text-outline"
      label={t('share.asText')}
      onPress={() => shareOutside({ type: 'recipe', id: view.recipe.id }, text())}
    />
  );
}
