import {
  asksForAnything,
  NO_SEARCH,
  storedSearch,
  withText,
  type SearchLink,
} from '@cooking/core/search';
import { avoidListOf, NO_LISTS, withRecent } from '@cooking/core/search-lists';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { outdateResults } from '@/entities/search';
import { useChangeList, useSearchLists } from '@/entities/search-lists';
import { Notice, QueryState, RowsSkeleton, Screen } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { useOnline } from '@/shared/query';
import { ActiveFilters } from '../components/active-filters';
import { OfflineResults } from '../components/offline-results';
import { Results } from '../components/results';
import { SearchHeader } from '../components/search-header';
import { StartView } from '../components/start-view';
import { Suggestions } from '../components/suggestions';
import { useSearchLink } from '../hooks/use-search-link';
import type { CurrentSearch } from '../model/current-search';

export function SearchScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const online = useOnline();
  const lists = useSearchLists();
  const changeList = useChangeList();
  const { link: validLink, show, typed, setTyped, fits } = useSearchLink();
  const [typing, setTyping] = useState(false);

  const link = validLink ?? NO_SEARCH;
  const mine = lists.data ?? NO_LISTS;
  const query = useMemo(
    () => ({
      ...link.query,
      language,
      avoid: avoidListOf(mine),
      pantry: link.fromPantry ? mine.pantry : [],
    }),
    [link, language, mine],
  );

  function remember(made: SearchLink): void {
    const stored = storedSearch(made);
    if (!lists.data || !asksForAnything(made) || mine.recent[0] === stored) return;
    changeList('recent', 'replace', withRecent(mine.recent, stored));
  }

  function change(changes: Partial<SearchLink>): void {
    setTyping(false);
    show({ ...link, ...changes });
  }

  function submit(made: SearchLink): void {
    Keyboard.dismiss();
    change(made);
    remember(made);
  }

  const search: CurrentSearch = {
    link,
    query,
    change,
    submit,
    open: (route) => {
      Keyboard.dismiss();
      remember(link);
      outdateResults();
      router.push(route);
    },
  };

  function body(): ReactNode {
    if (!fits) return null;
    if (!validLink) {
      const action = { label: t('search.newSearch'), onPress: () => change(NO_SEARCH) };
      return (
        <Notice
          icon="link-outline"
          title={t('search.badLink')}
          hint={t('search.badLinkHint')}
          action={action}
        />
      );
    }
    if (!asksForAnything(link)) return <StartView search={search} />;
    if (link.fromPantry && query.pantry.length === 0) {
      if (!lists.data) return <QueryState query={lists} skeleton={<RowsSkeleton />} />;
      const action = { label: t('search.editPantry'), onPress: () => router.push(routes.pantry) };
      return (
        <Notice
          icon="basket-outline"
          title={t('search.emptyPantry')}
          hint={t('search.pantryHint')}
          action={action}
        />
      );
    }
    if (!online) return <OfflineResults search={search} />;
    return <Results search={search} above={typing && <Suggestions search={search} />} />;
  }

  return (
    <Screen>
      <SearchHeader
        text={typed}
        onType={(text) => {
          setTyped(text);
          setTyping(text !== '');
        }}
        onSubmit={() => fits && submit(withText(link, typed))}
        onLeave={asksForAnything(link) ? () => change(NO_SEARCH) : undefined}
      />
      <ActiveFilters search={search} />
      {body()}
    </Screen>
  );
}
