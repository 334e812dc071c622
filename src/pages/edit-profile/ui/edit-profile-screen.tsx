import type { ReactElement } from 'react';
import { useProfile } from '@/entities/profile';
import { useMyId } from '@/entities/session';
import { QueryView, RowsSkeleton, Screen, ScreenHeader } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { ProfileForm } from '../components/profile-form';

export function EditProfileScreen(): ReactElement {
  const t = useText();
  const query = useProfile(useMyId());
  return (
    <Screen>
      <ScreenHeader title={t('profile.edit')} />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {({ profile }) => <ProfileForm profile={profile} />}
      </QueryView>
    </Screen>
  );
}
