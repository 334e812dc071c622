import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useVideoTime, type Video } from '@/modules/video';
import { AppText, DirectionView } from '@/shared/components';
import { corners, sizes, space, stage } from '@/shared/design';
import { formatClock, useText } from '@/shared/i18n';
import { stepperProps } from '@/shared/platform/stepper';

const LONGEST_STEP_SEC = 5;
const THUMB = 14;

type ScrubberProps = { video: Video; onScrubbing?: (scrubbing: boolean) => void };

/** A video's timeline and clock, which run left to right in every language. */
export function Scrubber(props: ScrubberProps): ReactElement {
  return (
    <DirectionView direction="ltr" style={styles.row}>
      <Timeline {...props} />
    </DirectionView>
  );
}

function Timeline({ video, onScrubbing }: ScrubberProps): ReactElement {
  const t = useText();
  const { positionSec, durationSec } = useVideoTime(video);
  const [width, setWidth] = useState(0);
  // Where the track starts on the screen, while a finger is on it.
  const [trackLeft, setTrackLeft] = useState<number | null>(null);
  const share = durationSec > 0 ? Math.min(1, positionSec / durationSec) : 0;
  const stepSec = Math.min(LONGEST_STEP_SEC, durationSec / 5);

  function seekAt(x: number): void {
    if (width > 0) video.seek((x / width) * durationSec);
  }

  function grab({ nativeEvent }: GestureResponderEvent): boolean {
    setTrackLeft(nativeEvent.pageX - nativeEvent.locationX);
    onScrubbing?.(true);
    seekAt(nativeEvent.locationX);
    // On Android this keeps the list around it from taking the gesture.
    return true;
  }

  function letGo(): void {
    setTrackLeft(null);
    onScrubbing?.(false);
  }

  return (
    <>
      <View
        accessible
        role="slider"
        aria-label={t('feed.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatClock(positionSec)} / ${formatClock(durationSec)}`}
        {...stepperProps((by) => video.seek(positionSec + by * stepSec), styles.target)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={({ nativeEvent }) => {
          if (trackLeft !== null) seekAt(nativeEvent.pageX - trackLeft);
        }}
        onResponderRelease={letGo}
        onResponderTerminate={letGo}
      >
        <View style={styles.track}>
          <View style={[styles.played, { transform: [{ scaleX: share }] }]} />
        </View>
        {!video.playing && (
          <View style={[styles.thumb, { transform: [{ translateX: share * width }] }]} />
        )}
      </View>
      <AppText aria-hidden variant="caption" align="center" style={styles.clock}>
        {formatClock(positionSec)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  target: { flex: 1, height: sizes.touch, justifyContent: 'center', pointerEvents: 'box-only' },
  track: {
    height: 3,
    borderRadius: corners.pill,
    overflow: 'hidden',
    backgroundColor: stage.track,
  },
  played: { flex: 1, transformOrigin: 'left', backgroundColor: stage.text },
  thumb: {
    position: 'absolute',
    start: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: corners.pill,
    backgroundColor: stage.text,
  },
  clock: { minWidth: space.huge, color: stage.text, fontVariant: ['tabular-nums'] },
});
