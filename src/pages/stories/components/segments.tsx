import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVideoTime, type Video } from '@/modules/video';
import { DirectionView } from '@/shared/components';
import { corners, space, stage } from '@/shared/design';
import { usePhotoClock } from '../hooks/use-photo-clock';
import type { Reel } from '../hooks/use-reel';

type SegmentsProps = {
  reel: Reel;
  video: Video;
  /** Which of the story's photos is shown. */
  photo: number;
  running: boolean;
  onPhotoEnd: () => void;
};

/** A bar for each of the author's stories. It also keeps a photo's time. */
export function Segments({
  reel: { story, index, total },
  video,
  photo,
  running,
  onPhotoEnd,
}: SegmentsProps): ReactElement {
  const { positionSec } = useVideoTime(video);
  const photoShare = usePhotoClock(running && story.durationSec === null, onPhotoEnd);
  const share = story.durationSec
    ? positionSec / story.durationSec
    : (photo + photoShare) / story.mediaPaths.length;
  return (
    <DirectionView direction="ltr" aria-hidden style={styles.row}>
      {Array.from({ length: total }, (_, place) => (
        <View key={place} style={styles.track}>
          <View
            style={[
              styles.played,
              { width: `${100 * (place === index ? share : Number(place < index))}%` },
            ]}
          />
        </View>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.md },
  track: { flex: 1, overflow: 'hidden', borderRadius: corners.pill, backgroundColor: stage.track },
  played: { height: 3, backgroundColor: stage.text },
});
