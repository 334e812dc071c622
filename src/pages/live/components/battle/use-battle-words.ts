import type { ShownBattle } from '@/entities/battle';
import { useByServerClock, useLive } from '@/entities/live';
import { shownData } from '@/shared/components';
import { formatClock, useText } from '@/shared/i18n';

/** A rival across a block has no name. */
export function useRivalName({ away }: ShownBattle): string {
  const t = useText();
  return shownData(useLive(away.liveId))?.host.displayName ?? t('battle.someCook');
}

export function useTimeLeft({ endsAt }: ShownBattle): string {
  return useByServerClock((now) => formatClock((endsAt - now) / 1000));
}
