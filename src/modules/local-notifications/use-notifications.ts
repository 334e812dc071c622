import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/shared/query';
import { localNotifications } from './notifications';
import type { Channel, Permission } from './types';

const PERMISSION_KEY = ['notification-permission'];

/** Read again on each return to the app, since it is changed in the system's settings. */
export function useNotificationPermission(): Permission | undefined {
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: localNotifications.permission,
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export async function askToNotify(channel: Channel): Promise<Permission> {
  const permission = await localNotifications.askPermission(channel);
  await queryClient.cancelQueries({ queryKey: PERMISSION_KEY });
  queryClient.setQueryData(PERMISSION_KEY, permission);
  return permission;
}
