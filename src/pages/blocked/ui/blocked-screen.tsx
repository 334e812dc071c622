import type { ReactElement } from 'react';
import { useBlockedList, useBlockedSince, useSetBlocked } from '@/entities/relation';
import { Button, PagedList, RowsSkeleton, Screen, ScreenHeader } from '@/shared/components';
import { formatHandle, useText } from '@/shared/i18n';
import { PersonRow } from '@/widgets/person';

export function BlockedScreen(): ReactElement {
  const t = useText();
  const query = useBlockedList();
  const blockedSince = useBlockedSince();
  const setBlocked = useSetBlocked();
  return (
    <Screen>
      <ScreenHeader title={t('profile.blockedPeople')} />
      <PagedList
        query={query}
        keep={({ id, fetchedAt }) => blockedSince(id, fetchedAt) ?? true}
        skeleton={<RowsSkeleton />}
        empty={{
          icon: 'ban-outline',
          title: t('profile.noBlocked'),
          hint: t('profile.noBlockedHint'),
        }}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            end={
              <Button
                compact
                look="outlined"
                label={t('profile.unblock')}
                aria-label={t('profile.unblockPerson', { handle: formatHandle(item.handle) })}
                onPress={() => setBlocked(item, false)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
