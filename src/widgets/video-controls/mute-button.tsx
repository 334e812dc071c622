import type { ReactElement } from 'react';
import { setMuted, useMuted } from '@/modules/video';
import { IconButton } from '@/shared/components';
import { useText } from '@/shared/i18n';

export function MuteButton(): ReactElement {
  const t = useText();
  const muted = useMuted();
  return (
    <IconButton
      icon={muted ? 'volume-mute' : 'volume-high'}
      size={20}
      label={t(muted ? 'feed.unmute' : 'feed.mute')}
      onPress={() => setMuted(!muted)}
    />
  );
}
