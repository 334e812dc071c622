import { SHELVES } from '@cooking/core/cookbook';
import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCollections } from '@/entities/cookbook';
import { Chip, IconButton } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import type { Shelf } from '../hooks/use-shelf';
import { CollectionsSheet } from './collections-sheet';

/** The rest are in the sheet, where they are easier to find than along a strip. */
const MOST_CHIPS = 10;

type ShelfChipsProps = Pick<Shelf, 'id' | 'counts' | 'open'>;

export const ShelfChips = memo(function ShelfChips({
  id,
  counts,
  open,
}: ShelfChipsProps): ReactElement {
  const t = useText();
  const [managing, setManaging] = useState(false);
  const fixed = (
    ...ids: (typeof SHELVES)[keyof typeof SHELVES][]
  ): { id: string; name: string }[] =>
    ids
      .filter((one) => one === SHELVES.all || counts.has(one))
      .map((one) => ({ id: one, name: t(`cookbook.shelf${one}`) }));
  const collections = useCollections();
  const shelves = [
    ...fixed(SHELVES.all),
    ...collections.slice(MOST_CHIPS).filter((one) => one.id === id),
    ...collections.slice(0, MOST_CHIPS),
    ...fixed(SHELVES.own, SHELVES.videos, SHELVES.removed),
  ];
  return (
    <View style={styles.bar}>
      <IconButton
        icon="albums-outline"
        color="action"
        label={t('cookbook.collections')}
        onPress={() => setManaging(true)}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <View role="tablist" style={styles.tabs}>
          {shelves.map((shelf) => (
            <Chip
              key={shelf.id}
              role="tab"
              label={`${shelf.name} · ${counts.get(shelf.id) ?? 0}`}
              selected={shelf.id === id}
              onPress={() => open(shelf.id)}
            />
          ))}
        </View>
        {collections.length > MOST_CHIPS && (
          <Chip
            endIcon="chevron-forward"
            label={t('cookbook.allCollections')}
            onPress={() => setManaging(true)}
          />
        )}
      </ScrollView>
      {managing && <CollectionsSheet onOpen={open} onClose={() => setManaging(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: space.sm,
    paddingTop: space.sm,
  },
  tabs: { flexDirection: 'row', gap: space.sm },
  chips: { gap: space.sm, paddingEnd: space.lg },
});
