import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { space, useColors } from '../design';
import { describeError, useText } from '../i18n';
import type { Fetched, PagedQuery } from '../query';
import { AppText } from './app-text';
import { Button } from './button';
import { GridList, type GridListProps } from './grid-list';
import { Notice, type NoticeProps } from './notice';
import { QueryState, shownData } from './query-view';

type PagedListProps<Item> = Omit<GridListProps<Fetched<Item>>, 'items'> & {
  query: PagedQuery<Item>;
  skeleton: ReactNode;
  empty: NoticeProps;
  /** Leaves out what a change on this device has already removed. */
  keep?: (item: Fetched<Item>) => boolean;
};

const SCREENFUL = 12;

/** An endless list with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  empty,
  keep,
  ...props
}: PagedListProps<Item>): ReactElement {
  const loaded = shownData(query);
  const items = keep ? loaded?.filter(keep) : loaded;
  const { fetchNextPage } = query;
  const canGoOn = query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;

  // Blocks can thin a page until the list is too short to scroll to its end.
  const tooShort = canGoOn && (items?.length ?? 0) < SCREENFUL;
  useEffect(() => {
    if (tooShort) void fetchNextPage({ cancelRefetch: false });
  }, [tooShort, fetchNextPage]);

  const whenEmpty = query.hasNextPage ? null : <Notice {...empty} />;
  return (
    <GridList
      items={items}
      onEndReached={() => canGoOn && void fetchNextPage({ cancelRefetch: false })}
      // Any more, and merely opening a list would read its second page.
      onEndReachedThreshold={0.25}
      ListEmptyComponent={items ? whenEmpty : <QueryState query={query} skeleton={skeleton} />}
      ListFooterComponent={items && <ListEnd query={query} />}
      {...props}
    />
  );
}

export function ListEnd<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  const t = useText();
  const colors = useColors();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={{ margin: space.xl }}
      />
    );
  }
  if (!query.isError && !(query.isPaused && query.hasNextPage)) return null;
  const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return (
    <View style={{ alignItems: 'center', padding: space.xl }}>
      <AppText variant="small" color="secondary" align="center">
        {describeError(t, query.error)}
      </AppText>
      {query.isError && (
        <Button compact look="plain" label={t('common.retry')} onPress={() => retry()} />
      )}
    </View>
  );
}
