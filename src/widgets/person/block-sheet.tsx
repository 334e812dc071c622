import type { Person } from '@cooking/core/profile';
import type { ReactElement } from 'react';
import { useSetBlocked } from '@/entities/relation';
import { ConfirmSheet } from '@/shared/components';
import { formatHandle, useText } from '@/shared/i18n';

export function BlockSheet({
  person,
  onClose,
}: {
  person: Person;
  onClose: () => void;
}): ReactElement {
  const t = useText();
  const setBlocked = useSetBlocked();
  return (
    <ConfirmSheet
      title={t('profile.blockPerson', { handle: formatHandle(person.handle) })}
      hint={t('profile.blockHint')}
      confirmLabel={t('profile.block')}
      onConfirm={() => setBlocked(person, true)}
      onClose={onClose}
    />
  );
}
