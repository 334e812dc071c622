import { isRefusal } from '@cooking/core/contract';
import type { LiveCard } from '@cooking/core/live';
import { useState, type ReactElement } from 'react';
import { useBattle } from '@/entities/battle';
import { useAttendance, type Attendance } from '@/entities/live';
import { IconButton, type Loadable } from '@/shared/components';
import { stage } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { goBack } from '@/shared/navigation';
import type { Fetched } from '@/shared/query';
import { GiftTray } from '@/widgets/gift-tray';
import { FollowButton } from '@/widgets/person';
import { MuteButton } from '@/widgets/video-controls';
import { TurnedAway } from './outside';
import { PersonMenu } from './room/person-menu';
import { Placeholder, RemotePicture } from './room/remote-picture';
import { Room } from './room/room';

export function ViewerRoom({ live }: { live: Fetched<LiveCard> }): ReactElement {
  const t = useText();
  const attendance = useAttendance(live.id);
  const battle = useBattle(live);
  const [sheet, setSheet] = useState<'gifts' | 'menu' | null>(null);
  const closeSheet = (): void => setSheet(null);
  if (isRefusal(attendance.error)) return <TurnedAway beat={attendance} />;

  return (
    <Room
      live={live}
      battle={battle}
      beat={attendance}
      picture={<AttendedPicture live={live} attendance={attendance} />}
      pictureOfRival={(rival) => <RivalPicture live={rival} />}
      actions={
        <>
          <MuteButton />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.moreOptions')}
            onPress={() => setSheet('menu')}
          />
          <IconButton icon="close" label={t('live.leave')} onPress={goBack} />
        </>
      }
      besideChatBox={
        <IconButton
          icon="gift"
          color="accent"
          label={t('live.gifts')}
          style={{ backgroundColor: stage.scrim }}
          onPress={() => setSheet('gifts')}
        />
      }
    >
      {sheet === 'gifts' && (
        <GiftTray
          receiver={live.host}
          target={{ type: 'live', id: live.id }}
          onClose={closeSheet}
        />
      )}
      {sheet === 'menu' && (
        <PersonMenu
          person={live.host}
          report={{ targetType: 'live', targetId: live.id }}
          onClose={closeSheet}
        >
          <FollowButton person={{ ...live.host, fetchedAt: live.fetchedAt }} />
        </PersonMenu>
      )}
    </Room>
  );
}

type AttendedPictureProps = { live: LiveCard; attendance: Loadable<Attendance> };

function AttendedPicture({ live, attendance }: AttendedPictureProps): ReactElement {
  const t = useText();
  const { data, error } = attendance;
  if (data) return <RemotePicture live={live} {...data} />;
  return <Placeholder>{error ? describeError(t, error) : t('live.connecting')}</Placeholder>;
}

/** I attend the rival's live as any of its viewers does, so its blocks and its seats apply. */
function RivalPicture({ live }: { live: LiveCard }): ReactElement {
  return <AttendedPicture live={live} attendance={useAttendance(live.id)} />;
}
