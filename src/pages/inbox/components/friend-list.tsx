import type { Friend } from '@cooking/core/presence';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFriends, useLivePresence } from '@/entities/presence';
import { useInView } from '@/modules/video';
import {
  AppText,
  GridList,
  Icon,
  ListEnd,
  Notice,
  QueryState,
  RowsSkeleton,
} from '@/shared/components';
import { formatHandle, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { PresenceAvatar, usePresenceText } from '@/widgets/presence';
import { InboxRow } from './inbox-row';

export function FriendList(): ReactElement {
  const t = useText();
  const inView = useInView();
  const { query, friends: listed } = useFriends(inView);
  const friends = useLivePresence(listed, inView);
  const canGoOn = query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;
  if (!listed) return <QueryState query={query} skeleton={<RowsSkeleton />} />;
  return (
    <GridList
      items={friends}
      onEndReached={() => canGoOn && void query.fetchNextPage()}
      ListFooterComponent={<ListEnd query={query} />}
      ListEmptyComponent={
        <Notice
          icon="people-outline"
          title={t('presence.noFriends')}
          hint={t('presence.noFriendsHint')}
          action={{
            label: t('presence.findCooks'),
            onPress: () => router.navigate(routes.search()),
          }}
        />
      }
      renderItem={({ item }) => <FriendRow friend={item} />}
    />
  );
}

function FriendRow({ friend }: { friend: Friend }): ReactElement {
  const line = usePresenceText(friend.presence) ?? formatHandle(friend.handle);
  return (
    <InboxRow
      spoken={[friend.displayName, line]}
      route={routes.chat(friend.id)}
      picture={<PresenceAvatar friend={friend} />}
      end={<Icon name="chatbubble-outline" color="accent" />}
    >
      <AppText variant="strong" numberOfLines={1}>
        {friend.displayName}
      </AppText>
      <AppText
        variant="small"
        color={friend.presence.state === 'online' ? 'good' : 'secondary'}
        numberOfLines={1}
      >
        {line}
      </AppText>
    </InboxRow>
  );
}
