import { filing, SHELVES, titleOf, unsaving } from '@cooking/core/cookbook';
import type { Collection, Item, Undoable } from '@cooking/core/cookbook';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { readContent, useCookbookActions } from '@/entities/cookbook';
import { wishRecipeDeleted } from '@/entities/recipe';
import { useMyId } from '@/entities/session';
import { useAddToShoppingList } from '@/entities/shopping';
import {
  AppText,
  ConfirmSheet,
  Icon,
  ScreenFooter,
  showToast,
  Tappable,
} from '@/shared/components';
import type { IconName } from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { useText, type TextKey } from '@/shared/i18n';
import { CollectionPicker } from '@/widgets/collections';
import type { Shelf } from '../hooks/use-shelf';

type SelectionBarProps = { shelf: Shelf; items: Item[]; onDone: () => void };
type Action = [icon: IconName, label: TextKey, onPress: () => unknown];

export function SelectionBar({ shelf, items, onDone }: SelectionBarProps): ReactElement {
  const t = useText();
  const myId = useMyId();
  const { changeWithUndo } = useCookbookActions();
  const addToShoppingList = useAddToShoppingList();
  const [sheet, setSheet] = useState<'addTo' | 'moveTo' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  const { collection } = shelf;
  const removal = unsaving(items.map(({ id }) => id));

  function finish(undoable: Undoable, message: string): void {
    onDone();
    changeWithUndo(undoable, message);
  }

  function file({ id: into, name }: Collection): void {
    if (sheet === 'addTo') finish(filing(items, { into }), t('cookbook.addedTo', { name }));
    else finish(filing(items, { into, outOf: shelf.id }), t('cookbook.movedTo', { name }));
  }

  function remove(): void {
    if (!collection) return finish(removal, t('cookbook.unsaved'));
    finish(
      filing(items, { outOf: shelf.id }),
      t('cookbook.removedFrom', { name: collection.name }),
    );
  }

  function restore(): void {
    finish({ changes: removal.undo, undo: removal.changes }, t('cookbook.restored'));
  }

  function deleteForGood(): void {
    onDone();
    for (const item of items) void wishRecipeDeleted({ id: item.id, title: titleOf(item) });
  }

  async function shop(): Promise<void> {
    const wanted = items.filter(({ face }) => face?.kind === 'recipe');
    const contents = await Promise.all(wanted.map((item) => readContent(myId, item)));
    const recipes = wanted.flatMap(({ usualServings }, at) => {
      const recipe = contents[at]?.recipe;
      if (!recipe) return [];
      return {
        ...recipe,
        times: usualServings && recipe.servings ? usualServings / recipe.servings : 1,
      };
    });
    if (recipes.length < wanted.length) return showToast(t('cookbook.notOnDevice'));
    onDone();
    addToShoppingList(recipes);
  }

  const moving: Action[] = collection
    ? [['arrow-redo-outline', 'cookbook.moveTo', () => setSheet('moveTo')]]
    : [];
  const actions: Action[] =
    shelf.id === SHELVES.removed
      ? [
          ['arrow-undo-outline', 'cookbook.restore', restore],
          ['trash-outline', 'cookbook.deleteForGood', () => setSheet('delete')],
        ]
      : [
          ['albums-outline', 'cookbook.addTo', () => setSheet('addTo')],
          ...moving,
          ['cart-outline', 'cookbook.shop', shop],
          ['remove-circle-outline', 'common.remove', remove],
        ];

  return (
    <ScreenFooter>
      <View role="toolbar" style={{ flexDirection: 'row' }}>
        {actions.map(([icon, label, onPress]) => (
          <Tappable
            key={label}
            label={t(label)}
            disabled={items.length === 0}
            style={{ flex: 1, minHeight: sizes.touch, alignItems: 'center', gap: space.xs }}
            onPress={onPress}
          >
            <Icon name={icon} size={24} color="action" />
            <AppText variant="caption" weight="SemiBold" align="center">
              {t(label)}
            </AppText>
          </Tappable>
        ))}
      </View>
      {(sheet === 'addTo' || sheet === 'moveTo') && (
        <CollectionPicker
          title={t(`cookbook.${sheet}`)}
          leftOutId={shelf.id}
          onPick={file}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={t('cookbook.selected', { count: items.length })}
          hint={t('cookbook.deleteHint')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteForGood}
          onClose={close}
        />
      )}
    </ScreenFooter>
  );
}
