import { isRefusal } from '@cooking/core/contract';
import type { ReactElement } from 'react';
import { useMayGoLive } from '@/entities/live';
import { Notice, QueryState, RowsSkeleton, Screen, ScreenHeader } from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';
import { goBack } from '@/shared/navigation';
import { useOnline } from '@/shared/query';
import { LiveForm } from '../components/live-form';

export function GoLiveScreen(): ReactElement {
  const t = useText();
  return (
    <Screen>
      <ScreenHeader title={t('live.goLive')} />
      <FormOrReason />
    </Screen>
  );
}

function FormOrReason(): ReactElement {
  const t = useText();
  const online = useOnline();
  const permission = useMayGoLive();
  if (permission.data) return <LiveForm />;
  if (online && !isRefusal(permission.error)) {
    return <QueryState query={permission} skeleton={<RowsSkeleton />} />;
  }
  return (
    <Notice
      icon={online ? 'radio-outline' : 'cloud-offline-outline'}
      title={t('live.cannot')}
      hint={online ? describeError(t, permission.error) : t('live.offline')}
      action={{ label: t('common.close'), onPress: goBack }}
    />
  );
}
