import type { FollowSide } from '@cooking/core/relation';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useBlockedSince, useFollowList } from '@/entities/relation';
import { PagedList, RowsSkeleton, Screen, ScreenHeader } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { goHome, routes } from '@/shared/navigation';
import { FollowButton, PersonRow } from '@/widgets/person';

export function FollowersScreen(): ReactElement {
  return <FollowsScreen side="followers" />;
}

export function FollowingScreen(): ReactElement {
  return <FollowsScreen side="following" />;
}

function FollowsScreen({ side }: { side: FollowSide }): ReactElement {
  const t = useText();
  const query = useFollowList(useLocalSearchParams<{ id: string }>().id, side);
  const blockedSince = useBlockedSince();
  return (
    <Screen>
      <ScreenHeader title={t(`profile.${side}`)} />
      <PagedList
        query={query}
        keep={({ id, fetchedAt }) => !blockedSince(id, fetchedAt)}
        skeleton={<RowsSkeleton />}
        empty={{
          icon: 'people-outline',
          title: t(side === 'followers' ? 'profile.noFollowers' : 'profile.noFollowing'),
          hint: t('profile.noPeopleHint'),
          action: { label: t('common.goHome'), onPress: goHome },
        }}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            onPress={() => router.push(routes.person(item.id))}
            end={<FollowButton person={item} />}
          />
        )}
      />
    </Screen>
  );
}
