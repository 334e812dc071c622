import { SEARCH_GROUPS, storedSearch, type Found } from '@cooking/core/search';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useBlockedSince } from '@/entities/relation';
import { useSearch } from '@/entities/search';
import { GridList, ListEnd, QueryState, RowsSkeleton, SectionTabs } from '@/shared/components';
import { useText } from '@/shared/i18n';
import type { Fetched } from '@/shared/query';
import type { SearchProps } from '../model/current-search';
import { ClosestNote } from './closest-note';
import { CorrectionNote } from './correction-note';
import { FoundItem } from './found-item';
import { NoResults } from './no-results';
import { ResultsBar } from './results-bar';

export function Results({ search, above }: SearchProps & { above: ReactNode }): ReactElement {
  const t = useText();
  const blockedSince = useBlockedSince();
  const { results, answer } = useSearch(search.query, search.link.group);
  const group = search.link.group ?? answer?.group ?? 'recipes';
  const items = results.data?.filter(
    ({ person, fetchedAt }) => !blockedSince(person.id, fetchedAt),
  );
  const isEarlier = results.isPlaceholderData;
  const canGoOn = results.hasNextPage && !results.isFetching && !results.isError;

  const list = useRef<FlashListRef<Fetched<Found>[]>>(null);
  const asked = storedSearch(search.link);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [asked]);

  const header = (
    <>
      {above}
      <SectionTabs
        sections={SEARCH_GROUPS}
        nameOf={(name) => t(`search.${name}`)}
        value={group}
        onChange={(chosen) => search.change({ group: chosen })}
      />
      {answer?.correction && !isEarlier && (
        <CorrectionNote search={search} correction={answer.correction} />
      )}
      {answer?.closest && !isEarlier && !!items?.length && (
        <ClosestNote search={search} rewording={answer.rewording} />
      )}
      {!!items?.length && (
        <ResultsBar
          search={search}
          count={items.length}
          hasMore={results.hasNextPage}
          sortable={group !== 'creators'}
        />
      )}
    </>
  );

  return (
    <GridList
      ref={list}
      items={items}
      // By position, so that a screen reader meets the rows in their new order after a sort.
      keyExtractor={(_, position) => String(position)}
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={() => canGoOn && void results.fetchNextPage()}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={header}
      ListEmptyComponent={
        answer && !isEarlier ? (
          <NoResults search={search} title={t(`search.no-${group}`)} answer={answer} />
        ) : (
          <QueryState query={results} skeleton={<RowsSkeleton />} />
        )
      }
      ListFooterComponent={items && <ListEnd query={results} />}
      renderItem={({ item }) => (
        <View style={isEarlier && { opacity: 0.5 }}>
          <FoundItem found={item} group={group} onOpen={search.open} />
        </View>
      )}
    />
  );
}
