import type { ListedPerson } from '@cooking/core/relation';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useFollow } from '@/entities/relation';
import { useMyId } from '@/entities/session';
import { Button } from '@/shared/components';
import { formatHandle, useText } from '@/shared/i18n';
import type { Fetched } from '@/shared/query';

type FollowButtonProps = { person: Fetched<ListedPerson>; followsMe?: boolean; style?: ViewStyle };

export function FollowButton({
  person,
  followsMe = false,
  style,
}: FollowButtonProps): ReactElement | null {
  const t = useText();
  const myId = useMyId();
  const { followed, setFollowed } = useFollow(person);
  if (person.id === myId) return null;
  const whenFollowed = followsMe ? 'profile.friends' : 'profile.followed';
  const whenNot = followsMe ? 'profile.followBack' : 'profile.follow';
  const handle = formatHandle(person.handle);
  return (
    <Button
      compact
      look={followed ? 'outlined' : 'filled'}
      label={t(followed ? whenFollowed : whenNot)}
      aria-label={t(followed ? 'profile.unfollowPerson' : 'profile.followPerson', { handle })}
      style={style}
      onPress={() => setFollowed(!followed)}
    />
  );
}
