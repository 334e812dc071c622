import { useQuery } from '@tanstack/react-query';
import { useMyId } from '@/entities/session';
import { outdates, useEntries } from '@/modules/outbox';
import type { Loadable } from '@/shared/components';
import { fetched, keptOnDevice } from '@/shared/query';
import {
  fetchSettings,
  notificationKeys,
  SILENCE_WISH,
  wishSilence,
} from '../api/notification-api';
import type { Silence } from '../api/notification-api';

export type Silences = Loadable<unknown> & {
  isSilent: (list: Silence['list'], id: string) => boolean;
  change: (silence: Silence) => void;
};

/** The topics that I turned off and the posts that I muted, with changes still on their way. */
export function useSilences(): Silences {
  const myId = useMyId();
  const { data, error, refetch } = useQuery({
    queryKey: notificationKeys.settings,
    queryFn: () => fetched(fetchSettings(myId)),
    ...keptOnDevice,
  });
  const wishes = useEntries<Silence>(
    (entry) => entry.key.startsWith(SILENCE_WISH) && outdates(entry, data?.fetchedAt ?? 0),
  );
  return {
    data,
    error,
    refetch,
    isSilent: (list, id) => {
      const wished = wishes.find(({ value }) => value.list === list && value.id === id);
      return wished?.value.silent ?? data?.[list].includes(id) ?? false;
    },
    change: (silence) => wishSilence(myId, silence),
  };
}
