import type { ReactElement } from 'react';
import { useChangeInterests } from '@/entities/account';
import { Screen, ScreenHeader, showToast } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { goBack } from '@/shared/navigation';
import { InterestPicker } from '@/widgets/interest-picker';

export function InterestsScreen(): ReactElement {
  const t = useText();
  const changeInterests = useChangeInterests();
  return (
    <Screen>
      <ScreenHeader title={t('settings.interests')} />
      <InterestPicker
        saveLabel={t('common.save')}
        onSave={(interests) => {
          changeInterests(interests);
          showToast(t('settings.interestsSaved'));
          goBack();
        }}
      />
    </Screen>
  );
}
