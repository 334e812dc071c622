import { SEARCH_SORTS, storedSearch } from '@cooking/core/search';
import { LIST_LIMITS, NO_LISTS } from '@cooking/core/search-lists';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useChangeList, useSearchLists } from '@/entities/search-lists';
import { AppText, Button, ChoiceChips, IconButton, Sheet, showToast } from '@/shared/components';
import { space } from '@/shared/design';
import { describeCode, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import type { SearchProps } from '../model/current-search';

type ResultsBarProps = SearchProps & { count: number; hasMore?: boolean; sortable?: boolean };

export function ResultsBar({
  search,
  count,
  hasMore = false,
  sortable = true,
}: ResultsBarProps): ReactElement {
  const t = useText();
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        paddingStart: space.lg,
        paddingEnd: space.xs,
      }}
    >
      <AppText aria-live="polite" variant="small" color="secondary" style={{ flex: 1 }}>
        {hasMore ? t('search.moreThan', { shown: count }) : t('search.resultCount', { count })}
      </AppText>
      {sortable && <SortButton search={search} />}
      {search.link.fromPantry && (
        <IconButton
          icon="basket-outline"
          size={20}
          color="action"
          label={t('search.editPantry')}
          onPress={() => router.push(routes.pantry)}
        />
      )}
      <SaveSearchButton search={search} />
    </View>
  );
}

function SortButton({ search: { query, change } }: SearchProps): ReactElement {
  const t = useText();
  const [choosing, setChoosing] = useState(false);
  const current = t(`search.sort-${query.sort}`);
  return (
    <>
      <Button
        compact
        look="plain"
        icon="swap-vertical"
        label={current}
        aria-label={`${t('search.sort')}: ${current}`}
        style={{ flexShrink: 1, paddingHorizontal: space.sm }}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('search.sort')} onClose={() => setChoosing(false)}>
          <ChoiceChips
            label={t(query.pantry.length > 0 ? 'search.afterFewestMissing' : 'search.sortBy')}
            choices={SEARCH_SORTS}
            nameOf={(sort) => t(`search.sort-${sort}`)}
            value={query.sort}
            onChange={(sort) => {
              setChoosing(false);
              change({ query: { ...query, sort } });
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function SaveSearchButton({ search }: SearchProps): ReactElement {
  const t = useText();
  const { saved } = useSearchLists().data ?? NO_LISTS;
  const changeList = useChangeList();
  const stored = storedSearch(search.link);
  const isSaved = saved.includes(stored);

  function toggle(): void {
    if (isSaved) return changeList('saved', 'exclude', [stored]);
    if (saved.length >= LIST_LIMITS.saved)
      return showToast(describeCode(t, `too-many:${LIST_LIMITS.saved}`));
    changeList('saved', 'include', [stored]);
    showToast(t('search.searchSaved'));
  }

  return (
    <IconButton
      icon={isSaved ? 'star' : 'star-outline'}
      size={20}
      color="action"
      label={t(isSaved ? 'search.forgetSearch' : 'search.saveSearch')}
      onPress={toggle}
    />
  );
}
