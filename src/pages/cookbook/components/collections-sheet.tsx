import { positionsAfterMove } from '@cooking/core/cookbook';
import type { ReactElement } from 'react';
import { useCollections, useCookbookActions } from '@/entities/cookbook';
import { IconButton } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { CollectionPicker } from '@/widgets/collections';

const MOVES = [
  { by: -1, icon: 'arrow-up', label: 'cookbook.moveUp' },
  { by: 1, icon: 'arrow-down', label: 'cookbook.moveDown' },
] as const;

type CollectionsSheetProps = { onOpen: (id: string) => void; onClose: () => void };

/** Every collection at a glance: open one, make one, or change their order. */
export function CollectionsSheet({ onOpen, onClose }: CollectionsSheetProps): ReactElement {
  const t = useText();
  const collections = useCollections();
  const { change } = useCookbookActions();
  return (
    <CollectionPicker
      title={t('cookbook.collections')}
      onPick={({ id }) => {
        onClose();
        onOpen(id);
      }}
      onClose={onClose}
      beside={({ name }, at) =>
        MOVES.map(({ by, icon, label }) => (
          <IconButton
            key={by}
            icon={icon}
            size={20}
            color="secondary"
            label={t(label, { name })}
            disabled={!collections[at + by]}
            onPress={() => change({ edits: positionsAfterMove(collections, at, at + by) })}
          />
        ))
      }
    />
  );
}
