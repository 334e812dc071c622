import type { ReactElement } from 'react';
import { useProfile } from '@/entities/profile';
import { Chip, shownData } from '@/shared/components';
import { formatHandle, useText } from '@/shared/i18n';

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
  const t = useText();
  const handle = shownData(useProfile(id))?.profile.handle;
  const label = handle ? formatHandle(handle) : t('search.kind-creator');
  return <RemovableChip label={label} onRemove={onRemove} />;
}
