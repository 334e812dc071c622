import { videoPathOf } from '@cooking/core/post';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMediaUrl } from '@/entities/media';
import { useLivePost, useStillView, useVideoView } from '@/entities/post';
import { useMarkSeen } from '@/entities/story';
import { useInView, useVideo, VideoSurface } from '@/modules/video';
import { DirectionView } from '@/shared/components';
import { FillingImage } from '@/shared/components/filling-image';
import { space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { PostDecor } from '@/widgets/post-decor';
import { PostMenu } from '@/widgets/post-menu';
import { MediaState, VideoState } from '@/widgets/video-controls';
import type { Reel } from '../hooks/use-reel';
import { useStoryPhoto } from '../hooks/use-story-photo';
import { Segments } from './segments';
import { StoryFoot, StoryHead } from './story-bars';

export function StoryView({ reel }: { reel: Reel }): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const inView = useInView();
  const story = useLivePost(reel.story, inView);
  const [photo, setPhoto] = useState(0);
  const [paused, setPaused] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  const running = inView && !paused && !menuOpen;
  const videoPath = videoPathOf(story);
  const { image, ...still } = useStoryPhoto(videoPath ? null : (story.mediaPaths[photo] ?? null));

  useMarkSeen(story);
  useStillView(story.id, inView && videoPath === null);
  const video = useVideo({
    url: useMediaUrl(videoPath),
    lengthSec: story.durationSec,
    playing: running,
    loop: false,
    onEnd: reel.next,
    onAdvance: useVideoView(story.id, story.durationSec ?? 0, inView && videoPath !== null),
  });

  const next = photo + 1 < story.mediaPaths.length ? () => setPhoto(photo + 1) : reel.next;
  const previous = photo > 0 ? () => setPhoto(photo - 1) : reel.previous;
  return (
    <View role="article" style={styles.screen}>
      {videoPath ? (
        <VideoSurface video={video} style={StyleSheet.absoluteFill} />
      ) : (
        image && <FillingImage {...image} />
      )}
      <PostDecor post={story} fit="contain" video={videoPath ? video : undefined} />
      <DirectionView direction="ltr" style={[StyleSheet.absoluteFill, styles.halves]}>
        <Pressable
          role="button"
          aria-label={t('create.previousStory')}
          disabled={!previous}
          style={{ flex: 1 }}
          onPress={previous}
        />
        <Pressable
          role="button"
          aria-label={t('create.nextStory')}
          style={{ flex: 2 }}
          onPress={next}
        />
      </DirectionView>
      <LinearGradient
        colors={[stage.scrim, stage.clear]}
        locations={[0.6, 1]}
        style={[styles.head, { paddingTop: insets.top + space.sm }]}
      >
        <Segments
          key={photo}
          reel={reel}
          video={video}
          photo={photo}
          running={running && still.status === 'ready'}
          onPhotoEnd={next}
        />
        <StoryHead story={story} onMenu={() => setMenuOpen(true)} />
      </LinearGradient>
      <LinearGradient
        colors={[stage.clear, stage.scrim]}
        locations={[0, 0.3]}
        style={[styles.foot, { paddingBottom: insets.bottom + space.md }]}
      >
        <StoryFoot story={story} paused={paused} onPaused={setPaused} />
      </LinearGradient>
      {videoPath ? <VideoState video={video} /> : <MediaState medium="photo" playing {...still} />}
      {menuOpen && <PostMenu post={story} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: stage.backdrop },
  halves: { flexDirection: 'row' },
  head: { gap: space.xs, paddingBottom: space.xl },
  foot: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.huge },
});
