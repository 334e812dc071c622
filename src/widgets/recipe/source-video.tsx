import type { Segment } from '@cooking/core/cooking';
import { videoPathOf, type Post } from '@cooking/core/post';
import { LinearGradient } from 'expo-linear-gradient';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useKeptPicture } from '@/entities/cookbook';
import { useMediaUrl } from '@/entities/media';
import { useVideo, VideoSurface } from '@/modules/video';
import { IconButton } from '@/shared/components';
import { SchemeContext, space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { VideoBar, VideoState } from '@/widgets/video-controls';

export type SourceVideoHandle = { playFrom: (seconds: number) => void };

type SourceVideoProps = {
  post: Post;
  autoPlay?: boolean;
  /** The stretch to repeat, in place of the whole video. */
  loop?: Segment | null;
  style: StyleProp<ViewStyle>;
  ref?: Ref<SourceVideoHandle>;
};

export function SourceVideo({ post, autoPlay, loop, style, ref }: SourceVideoProps): ReactElement {
  const t = useText();
  const [paused, setPaused] = useState(!autoPlay);
  // An upright video is small in a wide frame, so it fills the frame until asked to show whole.
  const [whole, setWhole] = useState(false);
  const sharedPoster = useMediaUrl(post.thumbPath);
  const posterUrl = useKeptPicture(post.thumbPath).uri ?? sharedPoster;
  const video = useVideo({
    url: useMediaUrl(videoPathOf(post)),
    playing: !paused,
    lengthSec: post.durationSec,
    part: loop && { fromSec: loop.startSec, toSec: loop.endSec },
  });
  useImperativeHandle(ref, () => ({
    playFrom: (seconds) => {
      video.seek(seconds);
      setPaused(false);
    },
  }));

  return (
    <SchemeContext value="dark">
      <View style={[styles.frame, style]}>
        <VideoSurface
          video={video}
          posterUrl={posterUrl}
          fit={whole ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient colors={[stage.clear, stage.scrim]}>
          <VideoBar video={video} paused={paused} onPaused={setPaused} />
        </LinearGradient>
        <IconButton
          icon={whole ? 'expand' : 'contract'}
          size={18}
          label={t(whole ? 'recipe.fillFrame' : 'recipe.showWhole')}
          style={styles.fit}
          onPress={() => setWhole(!whole)}
        />
        <VideoState video={video} />
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', overflow: 'hidden' },
  fit: { position: 'absolute', top: space.sm, end: space.sm, backgroundColor: stage.scrim },
});
