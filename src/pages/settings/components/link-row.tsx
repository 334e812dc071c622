import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Icon, MenuRow, type IconName } from '@/shared/components';

type LinkRowProps = { icon: IconName; label: string; route: string };

export function LinkRow({ route, ...row }: LinkRowProps): ReactElement {
  return (
    <MenuRow
      {...row}
      end={<Icon name="chevron-forward" size={18} color="secondary" />}
      onPress={() => router.push(route)}
    />
  );
}
