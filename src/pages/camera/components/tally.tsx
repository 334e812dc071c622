import { playedSec, totalSec, type Project } from '@cooking/core/editing';
import { POST_LIMITS } from '@cooking/core/post';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, DirectionView } from '@/shared/components';
import { corners, space, stage, useColors } from '@/shared/design';
import { formatClock, useText } from '@/shared/i18n';
import type { Settings } from '../hooks/use-shooting';

const TICK_MS = 200;

function useElapsedSec(running: boolean): number {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (!running) return undefined;
    const start = Date.now();
    const clock = setInterval(() => setSeconds((Date.now() - start) / 1000), TICK_MS);
    return () => {
      clearInterval(clock);
      setSeconds(0);
    };
  }, [running]);
  return seconds;
}

type TallyProps = { project: Project; settings: Settings; recording: boolean };

/** How much of the post is used: a segment for each clip, or a count of photos. */
export function Tally({
  project: { clips, photos },
  settings,
  recording,
}: TallyProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const liveSec = useElapsedSec(recording) / settings.speed;
  if (!settings.filming) {
    return (
      <AppText variant="label" align="center" aria-live="polite" style={styles.tally}>
        {t('create.photosUsed', { used: photos.length, most: POST_LIMITS.photos })}
      </AppText>
    );
  }
  const lengths = [...clips.map(playedSec), ...(recording ? [liveSec] : [])];
  return (
    <DirectionView direction="ltr" style={styles.tally}>
      <View style={styles.track}>
        {lengths.map((seconds, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                width: `${(100 * seconds) / POST_LIMITS.seconds}%`,
                backgroundColor: colors.accent,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.words}>
        <AppText variant="label" style={{ fontVariant: ['tabular-nums'] }}>
          {`${formatClock(totalSec(clips) + liveSec)} / ${formatClock(POST_LIMITS.seconds)}`}
        </AppText>
        <AppText variant="label" aria-live="polite">
          {t('create.clipsUsed', { used: clips.length, most: POST_LIMITS.clips })}
        </AppText>
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  tally: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  track: {
    flexDirection: 'row',
    height: 4,
    overflow: 'hidden',
    borderRadius: corners.pill,
    backgroundColor: stage.track,
  },
  segment: { minWidth: 4, borderEndWidth: 1, borderColor: stage.backdrop },
  words: { flexDirection: 'row', justifyContent: 'space-between' },
});
