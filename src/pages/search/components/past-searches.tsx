import { chosenFilters, readStoredSearch, type SearchLink } from '@cooking/core/search';
import { NO_LISTS } from '@cooking/core/search-lists';
import without from 'lodash/without';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useChangeList, useSearchLists } from '@/entities/search-lists';
import { Button, IconButton, MenuRow, type IconName } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { useFilterLabels } from '@/widgets/search-filters';
import type { SearchProps } from '../model/current-search';
import { Section } from './section';

const SHOWN_AT_FIRST = 3;

export function PastSearches({ search }: SearchProps): ReactElement {
  const t = useText();
  const { recent, saved } = useSearchLists().data ?? NO_LISTS;
  const changeList = useChangeList();
  return (
    <>
      <SearchRows
        title={t('search.recent')}
        icon="time-outline"
        searches={recent}
        action={
          <Button
            compact
            look="plain"
            label={t('search.clearFilters')}
            aria-label={t('search.clearRecent')}
            style={{ paddingHorizontal: space.md }}
            onPress={() => changeList('recent', 'replace', [])}
          />
        }
        onOpen={search.submit}
        onRemove={(stored) => changeList('recent', 'replace', without(recent, stored))}
      />
      <SearchRows
        title={t('search.saved')}
        icon="star-outline"
        searches={[...saved].reverse()}
        onOpen={search.change}
        onRemove={(stored) => changeList('saved', 'exclude', [stored])}
      />
    </>
  );
}

type SearchRowsProps = {
  title: string;
  icon: IconName;
  searches: string[];
  action?: ReactNode;
  onOpen: (link: SearchLink) => void;
  onRemove: (stored: string) => void;
};

function SearchRows({
  title,
  icon,
  searches,
  action,
  onOpen,
  onRemove,
}: SearchRowsProps): ReactElement | null {
  const t = useText();
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  if (searches.length === 0) return null;

  return (
    <Section title={title} action={action}>
      {searches.slice(0, count).map((stored) => {
        const link = readStoredSearch(stored);
        return (
          link && (
            <SearchRow
              key={stored}
              icon={icon}
              link={link}
              onOpen={() => onOpen(link)}
              onRemove={() => onRemove(stored)}
            />
          )
        );
      })}
      {searches.length > count && (
        <Button
          compact
          look="plain"
          label={t('search.showAll')}
          onPress={() => setCount(Infinity)}
        />
      )}
    </Section>
  );
}

type SearchRowProps = {
  icon: IconName;
  link: SearchLink;
  onOpen: () => void;
  onRemove: () => void;
};

function SearchRow({
  icon,
  link: { query, fromPantry },
  onOpen,
  onRemove,
}: SearchRowProps): ReactElement {
  const t = useText();
  const filters = useFilterLabels(chosenFilters(query));
  const name = [query.text, fromPantry && t('search.pantry'), ...filters]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center' }}>
      <View style={{ flex: 1 }}>
        <MenuRow icon={icon} label={name} onPress={onOpen} />
      </View>
      <IconButton
        icon="close"
        size={18}
        color="secondary"
        label={t('search.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}
