import { NO_SEARCH, SEARCH_LIMITS } from '@cooking/core/search';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSearch } from '@/entities/search';
import { AppText, Chip, ChipWrap, ErrorText, TextField } from '@/shared/components';
import { space } from '@/shared/design';
import { describeCode, describeError, formatHandle, useText } from '@/shared/i18n';
import { useSettled } from '@/shared/query/use-settled';
import { CreatorChip } from '@/widgets/search-filters';
import { TYPING_PAUSE_MS } from '../hooks/use-search-link';
import type { SearchProps } from '../model/current-search';

export function CreatorPicker({ search: { query, change } }: SearchProps): ReactElement {
  const t = useText();
  const [text, setText] = useState('');
  const asked = useSettled(text.trim(), TYPING_PAUSE_MS);
  const isFull = query.creators.length >= SEARCH_LIMITS.creators;

  function toggle(id: string): void {
    setText('');
    change({ query: { ...query, creators: xor(query.creators, [id]) } });
  }

  return (
    <View style={{ gap: space.xs }}>
      <TextField
        label={t('search.creators')}
        placeholder={t('search.creatorPlaceholder')}
        error={isFull && text ? describeCode(t, `too-many:${SEARCH_LIMITS.creators}`) : undefined}
        value={text}
        maxLength={SEARCH_LIMITS.text}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setText}
      />
      <ChipWrap style={{ minHeight: 2 * space.huge }}>
        {query.creators.map((id) => (
          <CreatorChip key={id} id={id} onRemove={() => toggle(id)} />
        ))}
        {text !== '' && asked !== '' && !isFull && (
          <Matches text={asked} chosen={query.creators} onChoose={toggle} />
        )}
      </ChipWrap>
    </View>
  );
}

type MatchesProps = { text: string; chosen: string[]; onChoose: (id: string) => void };

function Matches({ text, chosen, onChoose }: MatchesProps): ReactElement | ReactElement[] {
  const t = useText();
  const { results } = useSearch({ ...NO_SEARCH.query, text }, 'creators');
  if (results.isError || results.isPaused)
    return <ErrorText>{describeError(t, results.error)}</ErrorText>;
  if (!results.data?.length) {
    return (
      <AppText variant="small" color="secondary">
        {t(results.data ? 'search.no-creators' : 'common.loading')}
      </AppText>
    );
  }
  return results.data
    .filter(({ id }) => !chosen.includes(id))
    .map(({ id, person }) => {
      const name = formatHandle(person.handle);
      return (
        <Chip
          key={id}
          icon="add"
          label={name}
          aria-label={t('search.add', { name })}
          onPress={() => onChoose(id)}
        />
      );
    });
}
