import type { ReactElement } from 'react';
import { useAddToShoppingList } from '@/entities/shopping';
import { Button } from '@/shared/components';
import { useText } from '@/shared/i18n';
import type { Cooking } from '@/widgets/recipe';

export function ShoppingButton({ cooking: { view, scale } }: { cooking: Cooking }): ReactElement {
  const t = useText();
  const add = useAddToShoppingList();
  return (
    <Button
      compact
      look="outlined"
      icon="cart-outline"
      label={t('shopping.addToList')}
      onPress={() => add([{ ...view.recipe, times: scale.times }])}
    />
  );
}
