import { useState, type ReactElement } from 'react';
import { signOut, useUnsentCount } from '@/entities/session';
import { ConfirmSheet, MenuRow } from '@/shared/components';
import { useText } from '@/shared/i18n';

export function SignOutRow(): ReactElement {
  const t = useText();
  const unsent = useUnsentCount();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <MenuRow
        danger
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('settings.signOut')}
          hint={
            unsent > 0 ? t('settings.unsentWarning', { count: unsent }) : t('settings.signOutHint')
          }
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
