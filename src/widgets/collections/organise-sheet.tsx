import type { ReactElement } from 'react';
import { faceOfSavable, useCookbookActions, useSavedItem, type Savable } from '@/entities/cookbook';
import { Button } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { CollectionPicker } from './collection-picker';

type OrganiseSheetProps = { subject: Savable; onClose: () => void };

/** Ticks the collections that one recipe or video is in. Each tick takes effect at once. */
export function OrganiseSheet({ subject, onClose }: OrganiseSheetProps): ReactElement {
  const t = useText();
  const { save } = useCookbookActions();
  const checkedIds = useSavedItem(faceOfSavable(subject).id)?.collectionIds ?? [];
  return (
    <CollectionPicker
      title={t('cookbook.collections')}
      checkedIds={checkedIds}
      onPick={({ id }) => {
        const lists = { collectionIds: [id] };
        save(subject, checkedIds.includes(id) ? { drop: lists } : { add: lists });
      }}
      onClose={onClose}
    >
      <Button label={t('common.done')} onPress={onClose} />
    </CollectionPicker>
  );
}
