import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Video } from '@/modules/video';
import { SchemeContext, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { MediaFailure } from './media-failure';

/** A shorter wait, such as a seek or the start of a loop, passes without a spinner. */
const NOTICED_WAIT_MS = 500;

/** Lies over a video, and says when it is stalled or has failed. */
export function VideoState({ video }: { video: Video }): ReactElement {
  return (
    <SchemeContext value="dark">
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        {video.status === 'loading' && video.playing && <Stalled />}
        {video.status === 'failed' && <MediaFailure medium="video" onRetry={video.retry} />}
      </View>
    </SchemeContext>
  );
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
