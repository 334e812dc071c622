import type { GiftType } from '@cooking/core/gift';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/shared/components';

const ICONS: Record<GiftType, IconName> = {
  coffee: 'cafe',
  'ice-cream': 'ice-cream',
  pizza: 'pizza',
  flame: 'flame',
  ribbon: 'ribbon',
  trophy: 'trophy',
};

export function GiftIcon({ type, size }: { type: GiftType; size: number }): ReactElement {
  return <Icon name={ICONS[type]} size={size} color="accent" />;
}
