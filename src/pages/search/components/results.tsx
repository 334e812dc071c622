import {
  SEARCH_GROUPS,
  storedSearch,
  type ExclusionFinding,
  type Found,
} from '@cooking/core/search';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useStillShown } from '@/entities/post';
import { useDoubtful, useSearch, useSetAside } from '@/entities/search';
import {
  AppText,
  Button,
  GridList,
  ListEnd,
  QueryState,
  RowsSkeleton,
  SectionTabs,
} from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import type { Fetched } from '@/shared/query';
import {
  CheckLabelHeading,
  DoubtfulShortcut,
  HeldBackNote,
  useDoubtfulSection,
} from '@/widgets/food-findings';
import type { SearchProps } from '../model/current-search';
import { ClosestNote } from './closest-note';
import { CorrectionNote } from './correction-note';
import { FoundItem } from './found-item';
import { NoResults } from './no-results';
import { ResultsBar } from './results-bar';

const HEADING = { id: 'check-the-label' };

type Row = (Fetched<Found> & { findings?: ExclusionFinding[] }) | typeof HEADING;

export function Results({ search, above }: SearchProps & { above: ReactNode }): ReactElement {
  const t = useText();
  const stillShown = useStillShown();
  const isShown = ({ id, person, fetchedAt }: Fetched<Found>): boolean =>
    stillShown({ id, authorId: person.id, fetchedAt });
  const { query } = search;
  const asked = storedSearch(search.link);
  const { results, answer } = useSearch(query, search.link.group);
  const group = search.link.group ?? answer?.group ?? 'recipes';
  const sure = results.data?.filter(isShown);
  const isEarlier = results.isPlaceholderData;

  const followUp = { query, group, closest: answer?.closest ?? false };
  const setsAside = answer?.refuses === true && !isEarlier && group !== 'creators';
  const setAside = useSetAside(setsAside ? followUp : null);
  const heldBack = setAside.data?.heldBack;
  const section = useDoubtfulSection(asked + group, setAside.data);
  const reachesSection = section !== null && (section.alone || !results.hasNextPage);
  const showsDoubtful = reachesSection && section.open;
  const doubtful = useDoubtful(followUp, showsDoubtful);

  const rows: Row[] | undefined = sure && [
    ...(section?.alone ? [] : sure),
    ...(reachesSection ? [HEADING] : []),
    ...((showsDoubtful && doubtful.data?.filter(isShown)) || []),
  ];
  const last = showsDoubtful ? doubtful : results;
  const canGoOn = last.hasNextPage && !last.isFetching && !last.isError;

  const list = useRef<FlashListRef<Row[]>>(null);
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
      {answer?.closest && !isEarlier && !!rows?.length && (
        <ClosestNote search={search} rewording={answer.rewording} />
      )}
      {heldBack && <HeldBackNote {...heldBack} />}
      {!!sure?.length && !section?.alone && (
        <ResultsBar
          search={search}
          count={sure.length}
          hasMore={results.hasNextPage}
          sortable={group !== 'creators'}
        />
      )}
      {section && <DoubtfulShortcut section={section} sureCount={sure?.length ?? 0} />}
      {setAside.isError && !!rows?.length && <SetAsideFailed onRetry={() => setAside.refetch()} />}
    </>
  );

  function whyEmpty(): ReactElement {
    if (!answer || isEarlier) return <QueryState query={results} skeleton={<RowsSkeleton />} />;
    if (setsAside && !setAside.data)
      return <QueryState query={setAside} skeleton={<RowsSkeleton />} />;
    const title = t(heldBack ? 'findings.nothingElse' : `search.no-${group}`);
    return <NoResults search={search} title={title} answer={answer} />;
  }

  return (
    <GridList
      ref={list}
      items={rows}
      // By position, so that a screen reader meets the rows in their new order after a sort.
      keyExtractor={(_, position) => String(position)}
      getItemType={([row]) => (row === HEADING ? 'heading' : 'found')}
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={() => canGoOn && void last.fetchNextPage()}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={header}
      ListEmptyComponent={whyEmpty()}
      ListFooterComponent={
        showsDoubtful && doubtful.isPending ? (
          <QueryState query={doubtful} skeleton={<RowsSkeleton />} />
        ) : (
          rows && <ListEnd<Found> query={last} />
        )
      }
      renderItem={({ item }) =>
        'person' in item ? (
          <View style={isEarlier && { opacity: 0.5 }}>
            <FoundItem found={item} group={group} onOpen={search.open} />
          </View>
        ) : (
          section && <CheckLabelHeading section={section} />
        )
      }
    />
  );
}

function SetAsideFailed({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useText();
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', paddingStart: space.lg }}>
      <AppText variant="small" color="secondary" style={{ flex: 1 }}>
        {t('findings.doubtfulFailed')}
      </AppText>
      <Button compact look="plain" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}
