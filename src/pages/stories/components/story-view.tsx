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
import { space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Picture } from '@/widgets/picture';
import { PostDecor } from '@/widgets/post-decor';
import { PostMenu } from '@/widgets/post-menu';
import { VideoState } from '@/widgets/video-controls';
import type { Reel } from '../hooks/use-reel';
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
        <Picture
          path={story.mediaPaths[photo] ?? null}
          fit="contain"
          style={[StyleSheet.absoluteFill, styles.ground]}
        />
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
          running={running}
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
      {videoPath !== null && <VideoState video={video} />}
      {menuOpen && <PostMenu post={story} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: stage.backdrop },
  ground: { backgroundColor: stage.backdrop },
  halves: { flexDirection: 'row' },
  head: { gap: space.xs, paddingBottom: space.xl },
  foot: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.huge },
});
