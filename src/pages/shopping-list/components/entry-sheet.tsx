import { MULTIPLIERS } from '@cooking/core/cooking';
import { formatAmount } from '@cooking/core/ingredient';
import { RECIPE_LIMITS } from '@cooking/core/recipe';
import type { ShoppingEntry } from '@cooking/core/shopping';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ChoiceChips, MenuRow, Sheet } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

const SERVINGS = Array.from({ length: RECIPE_LIMITS.servings }, (_, index) => index + 1);

type EntrySheetProps = {
  entry: ShoppingEntry;
  onScale: (times: number) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function EntrySheet({ entry, onScale, onRemove, onClose }: EntrySheetProps): ReactElement {
  const t = useText();
  const { id, title, servings, times } = entry;
  return (
    <Sheet title={title ?? ''} onClose={onClose}>
      {servings === null ? (
        <ChoiceChips
          label={t('recipe.batchSize')}
          choices={MULTIPLIERS}
          nameOf={(qty) => `×${formatAmount({ qty, unit: null }, 'en')}`}
          value={times}
          onChange={onScale}
        />
      ) : (
        <ChoiceChips
          label={t('recipe.servings')}
          choices={SERVINGS}
          nameOf={String}
          value={Math.round(servings * times)}
          onChange={(chosen) => onScale(chosen / servings)}
        />
      )}
      <MenuRow
        icon="restaurant-outline"
        label={t('shopping.openRecipe')}
        onPress={() => {
          onClose();
          router.push(routes.recipe(id));
        }}
      />
      <MenuRow
        danger
        icon="trash-outline"
        label={t('shopping.removeRecipe')}
        onPress={() => {
          onClose();
          onRemove();
        }}
      />
    </Sheet>
  );
}
