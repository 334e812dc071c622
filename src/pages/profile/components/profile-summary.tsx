import type { Profile } from '@cooking/core/profile';
import type { FollowSide, ListedPerson } from '@cooking/core/relation';
import type { Standing } from '@cooking/core/visibility';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFollow } from '@/entities/relation';
import { AppText, Band, Button, Paragraphs, Tappable } from '@/shared/components';
import { space } from '@/shared/design';
import { formatCount, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import type { Fetched } from '@/shared/query';
import { MoneyLinks } from '@/widgets/money-links';
import { LiveBanner } from '@/widgets/live-now';
import { FollowButton } from '@/widgets/person';
import { Avatar } from '@/widgets/picture';
import { ShareButton } from '@/widgets/share';

type ProfileSummaryProps = { person: Fetched<Profile & ListedPerson>; standing: Standing };

export function ProfileSummary({ person, standing }: ProfileSummaryProps): ReactElement {
  const t = useText();
  const { followed } = useFollow(person);
  const otherFollowers = Math.max(0, person.followerCount - Number(person.followed));
  const counts: [FollowSide, number][] = [
    ['followers', otherFollowers + Number(followed)],
    ['following', person.followingCount],
  ];

  return (
    <Band>
      <View style={{ gap: space.md, padding: space.xl, paddingTop: space.xs }}>
        <View style={{ flexDirection: 'row', alignItems: 'center', gap: space.lg }}>
          <Avatar person={person} size={80} />
          <View style={{ flex: 1, gap: space.xs }}>
            <AppText variant="strong">{person.displayName}</AppText>
            {person.bio ? <Paragraphs variant="small" align="start" text={person.bio} /> : null}
          </View>
        </View>
        {person.isCreator && <LiveBanner hostId={person.id} />}
        <View style={{ flexDirection: 'row' }}>
          <View style={{ flex: 1 }}>
            <Figure count={person.postCount} name={t('profile.posts')} />
          </View>
          {counts.map(([side, count]) => (
            <Tappable
              key={side}
              role="link"
              label={`${t(`profile.${side}`)}: ${count}`}
              style={{ flex: 1 }}
              onPress={() => router.push(routes.follows(person.id, side))}
            >
              <Figure count={count} name={t(`profile.${side}`)} />
            </Tappable>
          ))}
        </View>
        <View style={{ flexDirection: 'row', gap: space.sm }}>
          {standing.self ? (
            <Button
              compact
              look="outlined"
              label={t('profile.edit')}
              style={{ flex: 1 }}
              onPress={() => router.push(routes.editProfile)}
            />
          ) : (
            <FollowButton person={person} followsMe={standing.followedBy} style={{ flex: 1 }} />
          )}
          {followed && standing.followedBy && (
            <Button
              compact
              label={t('message.message')}
              style={{ flex: 1 }}
              onPress={() => router.navigate(routes.chat(person.id))}
            />
          )}
          <ShareButton subject={{ type: 'profile', id: person.id }} />
        </View>
        {standing.self && <MoneyLinks />}
      </View>
    </Band>
  );
}

function Figure({ count, name }: { count: number; name: string }): ReactElement {
  const t = useText();
  return (
    <>
      <AppText variant="heading" align="center">
        {formatCount(t, count)}
      </AppText>
      <AppText variant="caption" color="secondary" align="center">
        {name}
      </AppText>
    </>
  );
}
