import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/shared/components';
import { space } from '@/shared/design';
import type { Shopping } from '../hooks/use-shopping';
import { EntrySheet } from './entry-sheet';

export function RecipeChips({ shopping }: { shopping: Shopping }): ReactElement | null {
  const [openId, setOpenId] = useState<string | null>(null);
  const { recipes } = shopping;
  const open = recipes.find(({ id }) => id === openId);
  if (recipes.length === 0) return null;
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm }}
      >
        {recipes.map(({ id, title }) => (
          <Chip key={id} label={title ?? ''} endIcon="chevron-down" onPress={() => setOpenId(id)} />
        ))}
      </ScrollView>
      {open && (
        <EntrySheet
          entry={open}
          onScale={(times) => shopping.scale(open, times)}
          onRemove={() => shopping.removeEntries([open])}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
