import { commentSettingsSchema, withFilteredWords } from '@cooking/core/comment';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Chip, ChipWrap, DiscardGuard, TextField } from '@/shared/components';
import { space } from '@/shared/design';
import { describeCode, useText } from '@/shared/i18n';

type FilteredWordsProps = { words: string[]; onChange: (words: string[]) => void };

export function FilteredWords({ words, onChange }: FilteredWordsProps): ReactElement {
  const t = useText();
  const [typed, setTyped] = useState('');
  const added = commentSettingsSchema.shape.filteredWords.safeParse(
    withFilteredWords(words, typed),
  );
  const fault = added.error?.issues[0]?.message;
  const hasTyped = typed.trim() !== '';

  function add(): void {
    if (!added.success || !hasTyped) return;
    onChange(added.data);
    setTyped('');
  }

  return (
    <View style={{ gap: space.md }}>
      <TextField
        label={t('comment.filteredWords')}
        hint={t('comment.filteredWordsHint')}
        error={fault && describeCode(t, fault)}
        autoCapitalize="none"
        enterKeyHint="done"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
      />
      <Button
        compact
        look="tinted"
        icon="add"
        label={t('comment.addWords')}
        disabled={!hasTyped || !added.success}
        onPress={add}
      />
      <ChipWrap>
        {words.map((word) => (
          <Chip
            key={word}
            label={word}
            aria-label={t('comment.removeNamed', { name: word })}
            endIcon="close"
            onPress={() => onChange(words.filter((other) => other !== word))}
          />
        ))}
      </ChipWrap>
      <DiscardGuard unsaved={hasTyped} />
    </View>
  );
}
