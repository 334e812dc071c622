import type { ActivityFilter } from '@cooking/core/notification';
import { useState, type ReactElement } from 'react';
import { useNotifications, useStillNews } from '@/entities/notification';
import { useInView } from '@/modules/video';
import { PagedList, RowsSkeleton, Sheet } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { goHome } from '@/shared/navigation';
import { MuteRow, PushOffer } from '@/widgets/inbox';
import { ActivityFilters } from './activity-filters';
import { ActivityRow } from './activity-row';
import { WaitingCard } from './waiting-card';

export function ActivityList(): ReactElement {
  const t = useText();
  const [filter, setFilter] = useState<ActivityFilter | null>(null);
  const query = useNotifications(useInView(), filter);
  const stillNews = useStillNews();
  const [menuPostId, setMenuPostId] = useState<string | null>(null);
  const closeMenu = (): void => setMenuPostId(null);
  return (
    <>
      {(filter !== null || query.data?.length !== 0) && (
        <ActivityFilters chosen={filter} onChoose={setFilter} />
      )}
      <PagedList
        key={filter}
        query={query}
        keep={stillNews}
        skeleton={<RowsSkeleton />}
        ListHeaderComponent={
          filter ? null : (
            <>
              <WaitingCard />
              <PushOffer style={{ marginHorizontal: space.lg, marginVertical: space.sm }} />
            </>
          )
        }
        empty={{
          icon: 'notifications-outline',
          title: t(filter ? 'notification.noneOfKind' : 'notification.empty'),
          hint: t('notification.emptyHint'),
          action: { label: t('common.goHome'), onPress: goHome },
        }}
        renderItem={({ item }) => <ActivityRow item={item} onMenu={setMenuPostId} />}
      />
      {menuPostId !== null && (
        <Sheet title={t('notification.title')} onClose={closeMenu}>
          <MuteRow postId={menuPostId} onDone={closeMenu} />
        </Sheet>
      )}
    </>
  );
}
