import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useUnreadThreads } from '@/entities/message';
import { useUnreadNotifications } from '@/entities/notification';
import { IconButton, Screen, ScreenHeader, SectionTabs } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { badgeOf } from '@/widgets/inbox';
import { ActivityList } from '../components/activity-list';
import { FriendList } from '../components/friend-list';
import { ThreadList } from '../components/thread-list';

const SECTIONS = ['activity', 'messages', 'friends'] as const;
type Section = (typeof SECTIONS)[number];

export function InboxScreen(): ReactElement {
  const t = useText();
  const unread = {
    activity: useUnreadNotifications().length,
    messages: useUnreadThreads().length,
    friends: 0,
  };
  const [section, setSection] = useState<Section>('activity');

  function nameOf(name: Section): string {
    const badge = badgeOf(unread[name]);
    return t(`notification.tab-${name}`) + (badge ? ` (${badge})` : '');
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabInbox')}
        back={false}
        actions={
          <IconButton
            icon="options-outline"
            label={t('notification.settings')}
            onPress={() => router.push(routes.notificationSettings)}
          />
        }
      />
      <SectionTabs sections={SECTIONS} nameOf={nameOf} value={section} onChange={setSection} />
      {section === 'activity' && <ActivityList />}
      {section === 'messages' && <ThreadList onFindFriend={() => setSection('friends')} />}
      {section === 'friends' && <FriendList />}
    </Screen>
  );
}
