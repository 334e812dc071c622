import type { ReactElement } from 'react';
import { Chip } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { useFilterLabels } from './filter-label';

type Removable = { onRemove: () => void };

export function RemovableChip({ label, onRemove }: Removable & { label: string }): ReactElement {
  const t = useText();
  return (
    <Chip
      selected
      label={label}
      aria-label={t('search.remove', { name: label })}
      endIcon="close"
      onPress={onRemove}
    />
  );
}

export function CreatorChip({ id, onRemove }: Removable & { id: string }): ReactElement {
  const [label = ''] = useFilterLabels([{ kind: 'creator', value: id }]);
  return <RemovableChip label={label} onRemove={onRemove} />;
}
