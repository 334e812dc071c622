import { MIN_INTERESTS } from '@cooking/core/account';
import type { ReactElement } from 'react';
import { useAccount, useChangeInterests } from '@/entities/account';
import { Screen, ScreenHeader } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { useOnline } from '@/shared/query';
import { InterestPicker } from '@/widgets/interest-picker';

export function OnboardingScreen(): ReactElement {
  const t = useText();
  const online = useOnline();
  const changeInterests = useChangeInterests();
  const onTheirWay = useAccount().data?.interests ?? [];
  return (
    <Screen>
      <ScreenHeader title={t('account.interestsTitle')} back={false} />
      <InterestPicker
        saveLabel={t('account.startWatching')}
        busy={onTheirWay.length >= MIN_INTERESTS}
        error={online ? undefined : t('common.offlineHint')}
        onSave={changeInterests}
      />
    </Screen>
  );
}
