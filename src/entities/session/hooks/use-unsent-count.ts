import { useQuery } from '@tanstack/react-query';
import { countDrafts } from '@/modules/device-store';
import { useEntries } from '@/modules/outbox';
import { useMyId } from '../store/session-store';

/** How many changes and drafts exist only on this device. */
export function useUnsentCount(): number {
  const myId = useMyId();
  const wishes = useEntries(({ what, outcome }) => what !== undefined && outcome.state !== 'sent');
  const drafts = useQuery({
    queryKey: ['session', 'drafts'],
    queryFn: () => countDrafts(myId),
    networkMode: 'always',
    gcTime: 0,
  });
  return wishes.length + (drafts.data ?? 0);
}
