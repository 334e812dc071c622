import {
  newestPart,
  withNewest,
  withOlder,
  type History,
  type Message,
} from '@cooking/core/message';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMyId } from '@/entities/session';
import type { Loadable } from '@/shared/components';
import { keptOnDevice, queryClient } from '@/shared/query';
import { conversationPath, fetchMessages, watchMessages } from '../api/history-api';
import { messageKeys } from '../api/message-api';

export type Older = { load: () => void; loading: boolean; error: unknown };

function change(friendId: string, to: (known: History | undefined) => History | undefined): void {
  queryClient.setQueryData(messageKeys.history(friendId), to);
}

/** Takes a closed thread's messages off the device. */
export function forgetHistory(friendId: string): void {
  change(friendId, (known) => known && { messages: [], hasOlder: false });
}

/** `older` is null once the first message is in. */
export function useHistory(friendId: string): Loadable<History> & { older: Older | null } {
  const path = conversationPath(useMyId(), friendId);
  const queryKey = messageKeys.history(friendId);
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: async () => {
      const page = await fetchMessages(path);
      return withNewest(queryClient.getQueryData<History>(queryKey), page);
    },
    staleTime: 0,
    ...keptOnDevice,
  });

  useEffect(() => {
    const takeIn = (page: Message[]): void => change(friendId, (known) => withNewest(known, page));
    const stop = watchMessages(path, takeIn, () => void refetch());
    return () => {
      stop();
      change(friendId, (known) => known && newestPart(known));
    };
  }, [path, friendId, refetch]);

  const paging = useMutation({
    mutationFn: (before: Message) => fetchMessages(path, before),
    onSuccess: (page, { id }) => change(friendId, (known) => known && withOlder(known, id, page)),
  });
  const oldest = data?.hasOlder ? data.messages.at(-1) : undefined;
  const older = oldest && {
    load: () => paging.mutate(oldest),
    loading: paging.isPending,
    error: paging.error,
  };
  return { data, error, refetch, older: older ?? null };
}
