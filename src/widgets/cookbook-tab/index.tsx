import { SHELVES } from '@cooking/core/cookbook';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCollections, useItems, useShownCollections } from '@/entities/cookbook';
import { useMyId } from '@/entities/session';
import {
  AppText,
  GridList,
  PagedList,
  QueryState,
  RowsSkeleton,
  Tappable,
} from '@/shared/components';
import { corners, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { Cover, summaryText, useShelfSummaries } from '@/widgets/collections';

const COLUMNS = 2;

type Tile = { id: string; name: string; coverPath: string | null; detail?: () => string };

function tileOf({ item: { id, name, coverPath, detail } }: { item: Tile }): ReactElement {
  const route = id === SHELVES.all ? routes.cookbook : routes.collection(id);
  return (
    <Tappable role="link" label={name} style={styles.tile} onPress={() => router.push(route)}>
      <Cover path={coverPath} style={styles.cover} />
      <AppText variant="label" numberOfLines={1}>
        {name}
      </AppText>
      {detail && (
        <AppText variant="caption" color="secondary">
          {detail()}
        </AppText>
      )}
    </Tappable>
  );
}

type CookbookTabProps = { ownerId: string; header: ReactElement };

function MyCollections({ header }: CookbookTabProps): ReactElement {
  const t = useText();
  const query = useItems();
  const collections = useCollections();
  const summaryOf = useShelfSummaries();
  const tiles = useMemo((): Tile[] => {
    const { count, coverPath } = summaryOf(SHELVES.all);
    const detail = t('cookbook.items', { count });
    return [
      { id: SHELVES.all, name: t('cookbook.everything'), coverPath, detail: () => detail },
      ...collections.map((collection) => {
        const summary = { ...collection, ...summaryOf(collection.id) };
        return { ...summary, detail: () => summaryText(t, summary) };
      }),
    ];
  }, [t, collections, summaryOf]);
  return (
    <GridList
      items={query.data && tiles}
      columns={COLUMNS}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryState query={query} skeleton={<RowsSkeleton />} />}
      renderItem={tileOf}
    />
  );
}

function ShownCollections({ ownerId, header }: CookbookTabProps): ReactElement {
  const t = useText();
  return (
    <PagedList
      query={useShownCollections(ownerId)}
      columns={COLUMNS}
      ListHeaderComponent={header}
      skeleton={<RowsSkeleton />}
      empty={{
        icon: 'book-outline',
        title: t('cookbook.noCollections'),
        hint: t('cookbook.noShownHint'),
      }}
      renderItem={tileOf}
    />
  );
}

/** A profile's Cookbook section: all of mine, or the collections that someone shows me. */
export function CookbookTab(props: CookbookTabProps): ReactElement {
  return useMyId() === props.ownerId ? (
    <MyCollections {...props} />
  ) : (
    <ShownCollections {...props} />
  );
}

const styles = StyleSheet.create({
  tile: { padding: space.sm },
  cover: { aspectRatio: 4 / 3, marginBottom: space.sm, borderRadius: corners.card },
});
