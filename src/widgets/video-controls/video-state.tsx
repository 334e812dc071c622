import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Video } from '@/modules/video';
import { SchemeContext, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { MediaFailure, type Medium } from './media-failure';

/** A shorter wait, such as a seek or the start of a loop, passes without a spinner. */
const NOTICED_WAIT_MS = 500;

type MediaStateProps = Pick<Video, 'status' | 'playing' | 'retry'> & { medium: Medium };

/** Lies over a video or a photo, and says when it is stalled or has failed. */
export function MediaState({ medium, status, playing, retry }: MediaStateProps): ReactElement {
  return (
    <SchemeContext value="dark">
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        {status === 'loading' && playing && <Stalled />}
        {status === 'failed' && <MediaFailure medium={medium} onRetry={retry} />}
      </View>
    </SchemeContext>
  );
}

export function VideoState({ video }: { video: Video }): ReactElement {
  return <MediaState medium="video" {...video} />;
}

function Stalled(): ReactElement | null {
  const t = useText();
  const [noticed, setNoticed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setNoticed(true), NOTICED_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!noticed) return null;
  return <ActivityIndicator aria-label={t('common.loading')} size="large" color={stage.text} />;
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
