import { Refusal } from '@cooking/core/contract';
import { getPreview, type Preview, type Subject } from '@cooking/core/share';
import { useQuery } from '@tanstack/react-query';
import { useBlockedSince } from '@/entities/relation';
import { call } from '@/modules/firebase';
import type { Loadable } from '@/shared/components';
import { fetched, useRefreshOnReturn } from '@/shared/query';
import { shareKeys } from '../api/share-api';

const BLOCKED = new Refusal('unavailable');

/** Never kept: an older answer would give a glimpse of what has since been hidden. */
export function usePreview(subject: Subject): Loadable<Preview> {
  const blockedSince = useBlockedSince();
  const queryKey = shareKeys.preview(subject);
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => fetched(call(getPreview, subject)),
    staleTime: 0,
    gcTime: 0,
  });
  useRefreshOnReturn(queryKey);
  const isBlocked = data && blockedSince(data.owner.id, data.fetchedAt);
  return { data, error: isBlocked ? BLOCKED : error, refetch };
}
