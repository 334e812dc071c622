import { titleOf, type Item } from '@cooking/core/cookbook';
import { fold } from '@cooking/core/text';
import { useState, type ReactElement } from 'react';
import { readContent, useItems } from '@/entities/cookbook';
import { useMyId } from '@/entities/session';
import {
  AppText,
  Button,
  MenuRow,
  QueryView,
  RowsSkeleton,
  Sheet,
  showToast,
  TextField,
} from '@/shared/components';
import { useText } from '@/shared/i18n';

const MOST_SHOWN = 8;

type RecipePickerProps = {
  /** The recipe that this post has had, which it may take again. */
  ownId: string | null | undefined;
  onChoose: (recipeId: string) => void;
  onWrite: () => void;
  onClose: () => void;
};

/** My latest recipes, and a search by title for the rest. */
export function RecipePicker({
  ownId,
  onChoose,
  onWrite,
  onClose,
}: RecipePickerProps): ReactElement {
  const t = useText();
  const myId = useMyId();
  const query = useItems();
  const [typed, setTyped] = useState('');
  const mine = [...(query.data?.values() ?? [])].filter(({ own, face }) => own && face);
  const found = mine
    .filter((item) => fold(titleOf(item)).includes(fold(typed.trim())))
    .sort((a, b) => b.version - a.version);

  async function choose(item: Item): Promise<void> {
    // If the device's copy cannot be read, the server still checks.
    const content = await readContent(myId, item).catch(() => undefined);
    if (content?.post && item.id !== ownId) return showToast(t('create.error-recipe-posted'));
    onChoose(item.id);
    onClose();
  }

  return (
    <Sheet title={t('create.attachRecipe')} onClose={onClose}>
      <Button
        look="tinted"
        icon="create-outline"
        label={t('create.writeRecipe')}
        onPress={onWrite}
      />
      {mine.length > MOST_SHOWN && (
        <TextField label={t('create.findRecipe')} value={typed} onChangeText={setTyped} />
      )}
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {() =>
          found.length === 0 ? (
            <AppText color="secondary">{t('create.noRecipes')}</AppText>
          ) : (
            found
              .slice(0, MOST_SHOWN)
              .map((item) => (
                <MenuRow
                  key={item.id}
                  icon="restaurant-outline"
                  label={titleOf(item)}
                  onPress={() => choose(item)}
                />
              ))
          )
        }
      </QueryView>
    </Sheet>
  );
}
