import { isRefusal } from '@cooking/core/contract';
import type { Ice, LiveCard } from '@cooking/core/live';
import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useBattle } from '@/entities/battle';
import { useHosting } from '@/entities/live';
import { useBroadcast, useSharedStills } from '@/entities/live-video';
import { useCamera, type LiveStream } from '@/modules/live-transport';
import { Button, ConfirmSheet } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { CameraView } from '@/widgets/live-camera';
import { Invitation } from './battle/invitation';
import { HostControls } from './host-controls';
import { TurnedAway } from './outside';
import { RemotePicture } from './room/remote-picture';
import { Room } from './room/room';

export function HostRoom({ live, onEnd }: { live: LiveCard; onEnd: () => void }): ReactElement {
  const t = useText();
  const [isTurnedAway, setIsTurnedAway] = useState(false);
  const [isEnding, setIsEnding] = useState(false);
  // Nobody is filmed from behind another screen.
  const camera = useCamera(useIsFocused() && !isTurnedAway);
  const hosting = useHosting(live.id, camera.stream !== null);
  const battle = useBattle(live);
  const stillTaker = useSharedStills(live);
  usePreventRemove(!isTurnedAway, () => setIsEnding(true));

  if (isTurnedAway !== isRefusal(hosting.error)) setIsTurnedAway(!isTurnedAway);
  if (isTurnedAway) return <TurnedAway beat={hosting} />;
  const ice = hosting.data?.ice;
  const rivalId = battle?.phase === 'active' ? battle.away.hostId : null;

  return (
    <Room
      live={live}
      battle={battle}
      beat={hosting}
      picture={<CameraView ref={stillTaker} camera={camera} />}
      pictureOfRival={(rival) => ice && <RemotePicture live={rival} ice={ice} place={0} />}
      actions={
        <Button compact look="danger" label={t('live.end')} onPress={() => setIsEnding(true)} />
      }
      notice={battle && <Invitation key={battle.id} battle={battle} />}
      controls={<HostControls live={live} camera={camera} battle={battle} />}
    >
      {camera.stream && ice && (
        <Broadcast liveId={live.id} stream={camera.stream} ice={ice} rivalId={rivalId} />
      )}
      {isEnding && (
        <ConfirmSheet
          title={t('live.endTitle')}
          hint={t('live.endHint')}
          confirmLabel={t('live.endLive')}
          onConfirm={onEnd}
          onClose={() => setIsEnding(false)}
        />
      )}
    </Room>
  );
}

type BroadcastProps = { liveId: string; stream: LiveStream; ice: Ice; rivalId: string | null };

function Broadcast({ liveId, stream, ice, rivalId }: BroadcastProps): null {
  useBroadcast(liveId, stream, ice, rivalId);
  return null;
}
