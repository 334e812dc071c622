import type { ReactElement } from 'react';
import { useSilences } from '@/entities/notification';
import { MenuRow, showToast } from '@/shared/components';
import { useText } from '@/shared/i18n';

export function MuteRow({ postId, onDone }: { postId: string; onDone: () => void }): ReactElement {
  const t = useText();
  const { isSilent, change } = useSilences();
  const muted = isSilent('mutedPostIds', postId);
  return (
    <MenuRow
      icon={muted ? 'notifications-outline' : 'notifications-off-outline'}
      label={t(muted ? 'notification.unmute' : 'notification.mute')}
      onPress={() => {
        change({ list: 'mutedPostIds', id: postId, silent: !muted });
        showToast(t(muted ? 'notification.unmuted' : 'notification.muted'));
        onDone();
      }}
    />
  );
}
