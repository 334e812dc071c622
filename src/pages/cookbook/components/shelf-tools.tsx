import { COOKBOOK_SORTS } from '@cooking/core/cookbook';
import { memo, useState, type ReactElement } from 'react';
import { Chip, ChoiceChips, IconButton, Sheet } from '@/shared/components';
import { useText } from '@/shared/i18n';
import type { Shelf } from '../hooks/use-shelf';
import { EditCollectionSheet } from './edit-collection-sheet';

type ShelfToolsProps = Pick<Shelf, 'collection' | 'sort' | 'setSort'> & {
  hasText: boolean;
  onSelect: () => void;
};

/** The controls that stand beside the filters. */
export const ShelfTools = memo(function ShelfTools(props: ShelfToolsProps): ReactElement {
  const { collection, sort, setSort, hasText, onSelect } = props;
  const t = useText();
  const [sheet, setSheet] = useState<'sort' | 'edit' | null>(null);
  const close = (): void => setSheet(null);
  const nameOf = (choice: Shelf['sort']): string => t(`cookbook.sort-${choice}`);
  return (
    <>
      <Chip
        icon="swap-vertical-outline"
        label={nameOf(sort)}
        aria-label={`${t('cookbook.sort')}: ${nameOf(sort)}`}
        onPress={() => setSheet('sort')}
      />
      <IconButton icon="checkmark-circle-outline" label={t('cookbook.select')} onPress={onSelect} />
      {collection && (
        <IconButton
          icon="create-outline"
          label={t('cookbook.editCollection')}
          onPress={() => setSheet('edit')}
        />
      )}
      {sheet === 'edit' && collection && (
        <EditCollectionSheet collection={collection} onClose={close} />
      )}
      {sheet === 'sort' && (
        <Sheet title={collection?.name ?? t('cookbook.title')} onClose={close}>
          <ChoiceChips<Shelf['sort']>
            label={t('cookbook.sort')}
            choices={hasText ? ['match', ...COOKBOOK_SORTS] : COOKBOOK_SORTS}
            nameOf={nameOf}
            value={sort}
            onChange={(choice) => {
              close();
              setSort(choice);
            }}
          />
        </Sheet>
      )}
    </>
  );
});
