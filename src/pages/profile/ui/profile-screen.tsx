import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile } from '@/entities/profile';
import { useBlockedSince } from '@/entities/relation';
import { useMyId } from '@/entities/session';
import {
  IconButton,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  shownData,
  Skeleton,
} from '@/shared/components';
import { corners, space } from '@/shared/design';
import { formatHandle, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { ProfileContent } from '../components/profile-content';
import { ProfileMenu } from '../components/profile-menu';

/** Someone's profile, or mine where the route names nobody. */
export function ProfileScreen(): ReactElement {
  const t = useText();
  const myId = useMyId();
  const named = useLocalSearchParams<{ id?: string }>().id;
  const id = named ?? myId;
  const query = useProfile(id);
  const blocked = useBlockedSince()(id, query.data?.fetchedAt ?? 0);
  const profile = blocked ? undefined : shownData(query)?.profile;

  return (
    <Screen>
      <ScreenHeader
        title={profile ? formatHandle(profile.handle) : t('common.tabProfile')}
        back={named !== undefined}
        rounded={!profile}
        actions={
          id === myId ? (
            <>
              <IconButton
                icon="time-outline"
                label={t('create.archive')}
                onPress={() => router.push(routes.storyArchive)}
              />
              <IconButton
                icon="settings-outline"
                label={t('settings.title')}
                onPress={() => router.push(routes.settings)}
              />
            </>
          ) : (
            profile && <ProfileMenu person={profile} />
          )
        }
      />
      {blocked ? (
        <Notice
          icon="ban-outline"
          title={t('profile.blocked')}
          hint={t('profile.blockedHint')}
          action={{ label: t('profile.blockedPeople'), onPress: () => router.push(routes.blocked) }}
        />
      ) : (
        <QueryView query={query} skeleton={<ProfileSkeleton />}>
          {(view) => <ProfileContent view={view} />}
        </QueryView>
      )}
    </Screen>
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <View style={{ gap: space.lg, padding: space.xl }}>
      <Skeleton width={80} height={80} borderRadius={corners.pill} />
      <Skeleton width="45%" height={20} />
      <Skeleton width="80%" height={14} />
      <Skeleton height={240} borderRadius={corners.card} />
    </View>
  );
}
