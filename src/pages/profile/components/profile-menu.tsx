import type { Person } from '@cooking/core/profile';
import { useState, type ReactElement } from 'react';
import { IconButton, MenuRow, Sheet } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { BlockSheet } from '@/widgets/person';
import { ReportRow, ReportSheet } from '@/widgets/report';

export function ProfileMenu({ person }: { person: Person }): ReactElement {
  const t = useText();
  const [shown, setShown] = useState<'menu' | 'block' | 'report' | null>(null);
  const close = (): void => setShown(null);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setShown('menu')}
      />
      {shown === 'menu' && (
        <Sheet title={person.displayName} onClose={close}>
          <ReportRow onPress={() => setShown('report')} />
          <MenuRow
            danger
            icon="ban-outline"
            label={t('profile.block')}
            onPress={() => setShown('block')}
          />
        </Sheet>
      )}
      {shown === 'report' && <ReportSheet targetType="user" targetId={person.id} onClose={close} />}
      {shown === 'block' && <BlockSheet person={person} onClose={close} />}
    </>
  );
}
