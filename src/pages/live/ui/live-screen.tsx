import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useLive, wishLiveEnded } from '@/entities/live';
import { useMyId } from '@/entities/session';
import { QueryState, shownData, Skeleton } from '@/shared/components';
import { HostRoom } from '../components/host-room';
import { EndedNotice, Outside } from '../components/outside';
import { ViewerRoom } from '../components/viewer-room';

export function LiveScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OneLive key={id} id={id} />;
}

function OneLive({ id }: { id: string }): ReactElement {
  const myId = useMyId();
  const query = useLive(id);
  const live = shownData(query);
  // The camera goes off at once, whenever the server hears of it.
  const [endedHere, setEndedHere] = useState(false);

  function end(): void {
    setEndedHere(true);
    wishLiveEnded(id);
  }

  if (endedHere || live?.state === 'ended') {
    return (
      <Outside>
        <EndedNotice />
      </Outside>
    );
  }
  if (live?.hostId === myId) return <HostRoom live={live} onEnd={end} />;
  if (live?.state === 'live') return <ViewerRoom live={live} />;
  return (
    <Outside>
      <QueryState query={query} skeleton={<Skeleton flex={1} borderRadius={0} />} />
    </Outside>
  );
}
