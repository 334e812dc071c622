import type { ChatLine, Live } from '@cooking/core/live';
import type { ReactElement } from 'react';
import { useIsMuted, wishMuted } from '@/entities/live';
import { useMyId } from '@/entities/session';
import { MenuRow } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { PersonMenu } from '../room/person-menu';

type LineMenuProps = { live: Live; line: ChatLine; onClose: () => void };

export function LineMenu({ live, line, onClose }: LineMenuProps): ReactElement {
  const myId = useMyId();
  const { authorId: id, handle } = line;
  return (
    <PersonMenu
      person={{ id, handle, displayName: handle, avatarPath: null }}
      report={{ targetType: 'user', targetId: id, chatLineId: line.id }}
      onClose={onClose}
    >
      {live.hostId === myId && <MuteRow liveId={live.id} line={line} />}
    </PersonMenu>
  );
}

function MuteRow({ liveId, line }: { liveId: string; line: ChatLine }): ReactElement {
  const t = useText();
  const isMuted = useIsMuted(liveId, line.authorId);
  return (
    <MenuRow
      icon={isMuted ? 'checkmark' : 'volume-mute-outline'}
      label={t(isMuted ? 'live.muted' : 'live.mute')}
      disabled={isMuted}
      onPress={() => wishMuted(liveId, line)}
    />
  );
}
