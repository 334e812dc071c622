import { deletingCollection, isOnShelf, sortItems, type Collection } from '@cooking/core/cookbook';
import { useState, type ReactElement } from 'react';
import { useCookbookActions, useFromCookbook } from '@/entities/cookbook';
import { Divider, GridList, MenuRow, Sheet, showToast } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { CollectionFormSheet } from '@/widgets/collections';
import { ShareButton } from '@/widgets/share';
import { Card, CARD_COLUMNS, GRID_STYLE } from './card';

type EditCollectionProps = { collection: Collection; onClose: () => void };

export function EditCollectionSheet({ collection, onClose }: EditCollectionProps): ReactElement {
  const t = useText();
  const { change, changeWithUndo } = useCookbookActions();
  const [choosingCover, setChoosingCover] = useState(false);
  const { id, visibility, coverId } = collection;
  const items = useFromCookbook((cookbook) => cookbook.items);
  const pictured = [...items.values()].filter(
    (item) => item.face?.picturePath && isOnShelf(item, id),
  );

  function chooseCover(chosenId: string): void {
    setChoosingCover(false);
    change({ edits: [{ id, coverId: chosenId }] });
    showToast(t('cookbook.coverChosen'));
  }

  return (
    <CollectionFormSheet collection={collection} onClose={onClose}>
      <Divider />
      {visibility !== 'private' && (
        <ShareButton as={MenuRow} subject={{ type: 'collection', id }} audience={visibility} />
      )}
      {pictured.length > 0 && (
        <MenuRow
          icon="image-outline"
          label={t('cookbook.chooseCover')}
          onPress={() => setChoosingCover(true)}
        />
      )}
      <MenuRow
        danger
        icon="trash-outline"
        label={t('cookbook.deleteCollection')}
        onPress={() => {
          onClose();
          changeWithUndo(deletingCollection(id), t('cookbook.collectionDeleted'));
        }}
      />
      {choosingCover && (
        <Sheet
          title={t('cookbook.chooseCover')}
          heightShare={0.8}
          onClose={() => setChoosingCover(false)}
        >
          <GridList
            items={sortItems(pictured, 'saved').flatMap(({ face }) => face ?? [])}
            columns={CARD_COLUMNS}
            contentContainerStyle={GRID_STYLE}
            renderItem={({ item: face }) => (
              <Card
                id={face.id}
                title={face.title}
                face={face}
                selected={face.id === coverId}
                onPress={chooseCover}
              />
            )}
          />
        </Sheet>
      )}
    </CollectionFormSheet>
  );
}
