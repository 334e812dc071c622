import { hasUnseenChanges, titleOf, type Item } from '@cooking/core/cookbook';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { ImportCard } from '@/widgets/exchange-progress';
import { DoubtfulShortcut, SavedHeldBackNote } from '@/widgets/food-findings';
import { Placeholder } from '@/widgets/mine';
import type { Shelf } from '../hooks/use-shelf';
import { Card, GRID_STYLE, openFace } from './card';
import { CardGrid } from './card-grid';
import { DoubtfulCards } from './doubtful-cards';
import { EmptyShelf } from './shelf-notices';

type ShelfGridProps = {
  shelf: Shelf;
  /** Null unless cards are being selected. */
  selectedIds: ReadonlySet<string> | null;
  onToggle: (id: string) => void;
  onSelect: () => void;
};

const IMPORT_CARD = <ImportCard />;
const NO_ITEMS: Item[] = [];

export function ShelfGrid({
  shelf,
  selectedIds,
  onToggle,
  onSelect,
}: ShelfGridProps): ReactElement {
  const t = useText();
  const list = useRef<FlashListRef<Item[]>>(null);
  const [placeholderId, setPlaceholderId] = useState('');
  const all = shelf.cookbook.data;
  const placeholder = all?.get(placeholderId);
  const closePlaceholder = (): void => setPlaceholderId('');

  useEffect(() => {
    if (!list.current?.getAbsoluteLastScrollOffset()) return;
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [shelf.id, shelf.query, shelf.sort]);

  const open = useCallback(
    (id: string) => {
      const face = all?.get(id)?.face;
      if (face) openFace(face);
      else setPlaceholderId(id);
    },
    [all],
  );

  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <Card
        id={item.id}
        title={titleOf(item)}
        face={item.face}
        rating={item.rating}
        own={item.own}
        changed={hasUnseenChanges(item)}
        selected={selectedIds?.has(item.id)}
        onPress={selectedIds ? onToggle : open}
        onLongPress={onToggle}
      />
    ),
    [selectedIds, onToggle, open],
  );

  const { found, section } = shelf;
  const doubtful = found && section && (
    <DoubtfulCards
      section={section}
      items={found.doubtfulItems}
      exclusions={found.exclusions}
      renderItem={renderItem}
    />
  );

  return (
    <>
      <CardGrid
        listRef={list}
        items={section?.alone ? NO_ITEMS : shelf.items}
        typing={shelf.typing}
        renderItem={renderItem}
        below={doubtful}
      >
        {IMPORT_CARD}
        {(found?.heldBackItem || section) && (
          <View style={{ marginHorizontal: -GRID_STYLE.paddingHorizontal }}>
            {found?.heldBackItem && (
              <SavedHeldBackNote item={found.heldBackItem} exclusions={found.exclusions} />
            )}
            {section && <DoubtfulShortcut section={section} sureCount={shelf.items.length} />}
          </View>
        )}
        {shelf.items.length === 0 && !section && <EmptyShelf shelf={shelf} onSelect={onSelect} />}
      </CardGrid>
      {placeholder && !placeholder.face && (
        <Sheet title={titleOf(placeholder) || t('cookbook.video')} onClose={closePlaceholder}>
          <Placeholder item={placeholder} onRemoved={closePlaceholder} />
        </Sheet>
      )}
    </>
  );
}
