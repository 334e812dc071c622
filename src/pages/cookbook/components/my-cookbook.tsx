import { isOnShelf } from '@cooking/core/cookbook';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Screen, ScreenHeader } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { FilterChips, SearchBox } from '@/widgets/search-filters';
import { useShelf } from '../hooks/use-shelf';
import { CookbookMenu } from './cookbook-menu';
import { SelectionBar } from './selection-bar';
import { ShelfChips } from './shelf-chips';
import { ShelfGrid } from './shelf-grid';
import { ShelfRemarks } from './shelf-notices';
import { ShelfTools } from './shelf-tools';

const FILTER_KINDS = ['with', 'without', 'time', 'rating', 'diet', 'cuisine'] as const;
const MENU = <CookbookMenu />;

export function MyCookbook({ firstShelfId }: { firstShelfId: string }): ReactElement {
  const t = useText();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const shelf = useShelf(firstShelfId, selectedIds !== null);
  const { query, setQuery, collection, sort, setSort } = shelf;
  const startSelecting = useCallback(() => setSelectedIds((ids) => ids ?? new Set()), []);
  const stopSelecting = (): void => setSelectedIds(null);
  const toggle = useCallback((id: string) => {
    setSelectedIds((before) => {
      const ids = new Set(before);
      return ids.delete(id) ? ids : ids.add(id);
    });
  }, []);

  // A selection lasts through searches, but only what is on this shelf is acted on.
  const selected = [...(selectedIds ?? [])]
    .flatMap((id) => shelf.cookbook.data?.get(id) ?? [])
    .filter((item) => isOnShelf(item, shelf.id));

  const selectingActions = selectedIds && (
    <>
      <Button
        compact
        look="plain"
        label={t('cookbook.selectAll')}
        onPress={() => setSelectedIds(new Set([...selected, ...shelf.items].map(({ id }) => id)))}
      />
      <IconButton icon="close" label={t('common.cancel')} onPress={stopSelecting} />
    </>
  );

  const hasText = query.text.trim() !== '';
  const tools = useMemo(
    () => (
      <ShelfTools
        collection={collection}
        sort={sort}
        setSort={setSort}
        hasText={hasText}
        onSelect={startSelecting}
      />
    ),
    [collection, sort, setSort, hasText, startSelecting],
  );

  return (
    <Screen>
      <ScreenHeader
        title={
          selectedIds
            ? t('cookbook.selected', { count: selected.length })
            : (collection?.name ?? t('cookbook.title'))
        }
        back={!selectedIds}
        actions={selectingActions ?? MENU}
      >
        <View style={styles.box}>
          <SearchBox
            label={t('cookbook.find')}
            placeholder={t('cookbook.findPlaceholder')}
            text={query.text}
            onType={shelf.setText}
          />
        </View>
      </ScreenHeader>
      {shelf.cookbook.data && <ShelfChips id={shelf.id} counts={shelf.counts} open={shelf.open} />}
      {(shelf.counts.has(shelf.id) || collection) && (
        <FilterChips query={query} kinds={FILTER_KINDS} onChange={setQuery}>
          {tools}
        </FilterChips>
      )}
      <ShelfRemarks shelf={shelf} />
      <ShelfGrid
        shelf={shelf}
        selectedIds={selectedIds}
        onToggle={toggle}
        onSelect={startSelecting}
      />
      {selectedIds && <SelectionBar shelf={shelf} items={selected} onDone={stopSelecting} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: space.lg, paddingBottom: space.md } });
