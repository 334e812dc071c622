import type { ReactElement } from 'react';
import type { Video } from '@/modules/video';
import { DirectionView, IconButton } from '@/shared/components';
import { SchemeContext, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { MuteButton } from './mute-button';
import { Scrubber } from './scrubber';

type VideoBarProps = {
  video: Video;
  paused: boolean;
  onPaused: (paused: boolean) => void;
  onScrubbing?: (scrubbing: boolean) => void;
};

/** Pause, timeline and mute, for a dark ground. It is never mirrored. */
export function VideoBar({ video, paused, onPaused, onScrubbing }: VideoBarProps): ReactElement {
  const t = useText();
  return (
    <SchemeContext value="dark">
      <DirectionView direction="ltr" style={{ flexDirection: 'row', paddingHorizontal: space.xs }}>
        <IconButton
          icon={paused ? 'play' : 'pause'}
          size={20}
          label={t(paused ? 'feed.play' : 'feed.pause')}
          onPress={() => onPaused(!paused)}
        />
        <Scrubber video={video} onScrubbing={onScrubbing} />
        <MuteButton />
      </DirectionView>
    </SchemeContext>
  );
}
