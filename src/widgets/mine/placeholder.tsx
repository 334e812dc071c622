import { unsaving, type Item } from '@cooking/core/cookbook';
import type { ReactElement } from 'react';
import { useCookbookActions } from '@/entities/cookbook';
import { AppText, Button } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { Note } from './note';

type PlaceholderProps = { item: Item; onRemoved: () => void };

/** What stays of something saved that I may no longer see: my notes, and a way to let it go. */
export function Placeholder({ item, onRemoved }: PlaceholderProps): ReactElement {
  const t = useText();
  const { change, changeWithUndo } = useCookbookActions();
  return (
    <>
      <AppText color="secondary">{t('cookbook.goneHint')}</AppText>
      {item.kind === 'recipe' && (
        <Note entry={item} onEdit={(edit) => change({ ...edit, ids: [item.id] })} />
      )}
      <Button
        look="danger"
        label={t('cookbook.unsave')}
        onPress={() => {
          onRemoved();
          changeWithUndo(unsaving([item.id]), t('cookbook.unsaved'));
        }}
      />
    </>
  );
}
