import type { Thread } from '@cooking/core/message';
import type { ReactElement } from 'react';
import { summaryOf, useThreads } from '@/entities/message';
import { useInView } from '@/modules/video';
import { AppText, PagedList, RowsSkeleton } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';
import { formatAge } from '@/shared/i18n/format-age';
import { routes } from '@/shared/navigation';
import { Avatar } from '@/widgets/picture';
import { InboxRow } from './inbox-row';

export function ThreadList({ onFindFriend }: { onFindFriend: () => void }): ReactElement {
  const t = useText();
  return (
    <PagedList
      query={useThreads(useInView())}
      skeleton={<RowsSkeleton />}
      empty={{
        icon: 'chatbubbles-outline',
        title: t('message.empty'),
        hint: t('message.emptyHint'),
        action: { label: t('message.chooseFriend'), onPress: onFindFriend },
      }}
      renderItem={({ item }) => <ThreadRow {...item} />}
    />
  );
}

function ThreadRow({ friend, latest, unread }: Thread): ReactElement {
  const t = useText();
  const summary = summaryOf(t, latest);
  const line = latest.senderId === friend.id ? summary : t('message.yours', { summary });
  const age = formatAge(t, useLanguage(), latest.createdAt);
  return (
    <InboxRow
      spoken={[friend.displayName, line, age]}
      route={routes.chat(friend.id)}
      unread={unread}
      picture={<Avatar person={friend} />}
      end={
        <AppText variant="caption" color="secondary">
          {age}
        </AppText>
      }
    >
      <AppText variant="strong" numberOfLines={1}>
        {friend.displayName}
      </AppText>
      <AppText
        variant={unread ? 'label' : 'small'}
        color={unread ? 'text' : 'secondary'}
        numberOfLines={1}
      >
        {line}
      </AppText>
    </InboxRow>
  );
}
