import { NO_SEARCH, SEARCH_LIMITS } from '@cooking/core/search';
import xor from 'lodash/xor';
import { use, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { findCreator, useSearch } from '@/entities/search';
import { AppText, Chip, ChipWrap, ErrorText, showToast, TextField } from '@/shared/components';
import { space } from '@/shared/design';
import { describeCode, describeError, formatHandle, useText } from '@/shared/i18n';
import { useSettled } from '@/shared/query/use-settled';
import { ClearCount, CreatorChip, usePickerText } from '@/widgets/search-filters';
import { TYPING_PAUSE_MS } from '../hooks/use-search-link';
import type { SearchProps } from '../model/current-search';

type CreatorPickerProps = SearchProps & {
  /** It may be called after the sheet has closed, so it must read the search as it is by then. */
  onFound: (id: string) => void;
};

export function CreatorPicker({
  search: { query, change },
  onFound,
}: CreatorPickerProps): ReactElement {
  const t = useText();
  const [text, setText] = usePickerText(add);
  const asked = useSettled(text.trim(), TYPING_PAUSE_MS);
  const isFull = query.creators.length >= SEARCH_LIMITS.creators;
  const clears = use(ClearCount);
  const latestClears = useRef(clears);
  useEffect(() => {
    latestClears.current = clears;
  }, [clears]);

  function toggle(id: string): void {
    setText('');
    change({ query: { ...query, creators: xor(query.creators, [id]) } });
  }

  function add(typed: string): void {
    const name = typed.trim();
    if (name === '' || isFull) return;
    findCreator(name).then(
      (id) => {
        if (latestClears.current !== clears) return;
        if (id === null) return showToast(t('search.noOneCreator', { name }));
        setText('');
        onFound(id);
      },
      (error) => showToast(describeError(t, error)),
    );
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
        enterKeyHint="done"
        blurOnSubmit={text === ''}
        onChangeText={setText}
        onSubmitEditing={() => add(text)}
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
