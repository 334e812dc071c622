import type { QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { queryClient } from './query-client';

/** A tab or a covered screen stays mounted, so coming back to it must ask again for what is stale. */
export function useRefreshOnReturn(queryKey: QueryKey): void {
  const focused = useIsFocused();
  const refresh = useEffectEvent(() =>
    queryClient.refetchQueries({ queryKey, type: 'active', stale: true }, { cancelRefetch: false }),
  );
  useEffect(() => {
    if (focused) void refresh();
  }, [focused]);
}
