import type { ReportReason } from '@cooking/core/report';
import { useState, type ReactElement } from 'react';
import { Button, MenuRow, Notice, Screen, ScreenBody, ScreenHeader } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { DeleteAccountForm, DownloadDataRow, SignOutRow } from '@/widgets/leaving';

/** Stands in for the whole app, so it has no address. */
export function SuspendedScreen({ reason }: { reason: ReportReason }): ReactElement {
  const t = useText();
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen>
      <ScreenHeader
        back={false}
        title={t(deleting ? 'settings.deleteAccount' : 'common.appName')}
        actions={
          deleting && (
            <Button
              compact
              look="plain"
              label={t('common.cancel')}
              onPress={() => setDeleting(false)}
            />
          )
        }
      />
      {deleting ? (
        <DeleteAccountForm />
      ) : (
        <ScreenBody>
          <Notice
            icon="shield-outline"
            title={t('settings.suspended')}
            hint={t('settings.suspendedHint', { reason: t(`report.reason-${reason}`) })}
          />
          <DownloadDataRow />
          <SignOutRow />
          <MenuRow
            danger
            icon="trash-outline"
            label={t('settings.deleteAccount')}
            onPress={() => setDeleting(true)}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
