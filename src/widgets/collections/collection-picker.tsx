import type { Collection } from '@cooking/core/cookbook';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, GridList, Icon, Sheet } from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { CollectionFormSheet } from './collection-form';
import { CollectionRow } from './collection-row';
import { useCollectionSummaries, type CollectionSummary } from './use-collection-summaries';

const MOST_IN_FITTED_SHEET = 8;

type CollectionPickerProps = {
  title: string;
  /** Given, each row is a checkbox. */
  checkedIds?: readonly string[];
  leftOutId?: string;
  /** Controls that stand after a row. */
  beside?: (collection: Collection, index: number) => ReactNode;
  onPick: (collection: Collection) => void;
  onClose: () => void;
  children?: ReactNode;
};

/** My collections, and a way to make a new one, which is then picked. */
export function CollectionPicker({
  title,
  checkedIds,
  leftOutId,
  beside,
  onPick,
  onClose,
  children,
}: CollectionPickerProps): ReactElement {
  const t = useText();
  const collections = useCollectionSummaries().filter(({ id }) => id !== leftOutId);
  const [creating, setCreating] = useState(false);
  const [long] = useState(collections.length > MOST_IN_FITTED_SHEET);

  function rowOf({ item: collection }: { item: CollectionSummary }): ReactElement {
    const checked = checkedIds?.includes(collection.id);
    const mark = (
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={checked ? 'accent' : 'secondary'}
      />
    );
    return (
      <View style={[styles.row, long && styles.apart]}>
        <CollectionRow
          collection={collection}
          role={checkedIds ? 'checkbox' : 'button'}
          aria-checked={checked}
          end={checkedIds && mark}
          onPress={() => onPick(collection)}
        />
        {beside?.(collection, collections.indexOf(collection))}
      </View>
    );
  }

  return (
    <Sheet title={title} heightShare={long ? 0.8 : undefined} onClose={onClose}>
      {collections.length === 0 && (
        <AppText color="secondary">{t('cookbook.noCollectionsHint')}</AppText>
      )}
      <Button
        compact
        look="tinted"
        icon="add"
        label={t('cookbook.newCollection')}
        style={long && styles.apart}
        onPress={() => setCreating(true)}
      />
      {long ? (
        <GridList
          items={collections}
          drawDistance={sizes.control}
          contentContainerStyle={styles.list}
          renderItem={rowOf}
        />
      ) : (
        collections.map((item) => <Fragment key={item.id}>{rowOf({ item })}</Fragment>)
      )}
      {children && <View style={long && styles.foot}>{children}</View>}
      {creating && <CollectionFormSheet onCreated={onPick} onClose={() => setCreating(false)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  apart: { marginHorizontal: space.xl, marginBottom: space.md },
  list: { paddingBottom: 0 },
  foot: { paddingHorizontal: space.xl, paddingVertical: space.md },
});
