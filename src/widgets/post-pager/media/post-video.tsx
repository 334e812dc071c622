import { videoPathOf } from '@cooking/core/post';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '@/entities/media';
import { noteMediaFailed, useVideoView, type LivePost } from '@/entities/post';
import { useVideo, VideoSurface } from '@/modules/video';
import { Icon } from '@/shared/components';
import { corners, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { useCommentedVideo } from '@/widgets/comments';
import { PostDecor } from '@/widgets/post-decor';
import { VideoBar, VideoState } from '@/widgets/video-controls';
import { usePager } from '../pager/place-store';
import { Foot } from './foot';
import { useFit } from './poster';
import { TapArea } from './tap-area';

/** A waiting video has long shown its first frame, so it starts as that frame ends. */
const FIRST_FRAME_SEC = 0.03;

type PostVideoProps = {
  post: LivePost;
  index: number;
  active: boolean;
  upcoming: boolean;
  inView: boolean;
  children: ReactNode;
};

export function PostVideo({
  post,
  index,
  active,
  upcoming,
  inView,
  children,
}: PostVideoProps): ReactElement {
  const t = useText();
  const { place } = usePager();
  const [paused, setPaused] = useState(false);
  const [scrubbing, setScrubbing] = useState(false);
  if (paused && !active) setPaused(false);

  const noteWatched = useVideoView(post.id, post.durationSec ?? 0, inView, post.boostId);
  const { playedTo } = place.getState();
  const freshStartSec = upcoming ? FIRST_FRAME_SEC : 0;
  const video = useVideo({
    url: useMediaUrl(videoPathOf(post)),
    lengthSec: post.durationSec,
    playing: active && !paused && !scrubbing,
    upcoming,
    startSec: playedTo?.postId === post.id ? playedTo.sec : freshStartSec,
    onAdvance: (fromSec, toSec) => {
      noteWatched(fromSec, toSec);
      place.setState({ playedTo: { postId: post.id, sec: toSec } });
    },
  });
  const fit = useFit(post.aspectRatio);
  const underComments = useCommentedVideo(post.id, video.seek);

  const neverLoaded = video.status === 'failed' && playedTo?.postId !== post.id;
  useEffect(() => {
    if (neverLoaded) noteMediaFailed(post.id);
  }, [neverLoaded, post.id]);

  const { anticipate } = video;
  useEffect(
    () =>
      place.subscribe((now, before) => {
        if (now.index !== before.index) anticipate(now.index === index && !paused);
      }),
    [place, index, paused, anticipate],
  );

  return (
    <>
      <VideoSurface
        video={video}
        posterUrl={useMediaUrl(post.thumbPath)}
        fit={underComments > 0 ? 'contain' : fit}
        style={[StyleSheet.absoluteFill, { bottom: underComments }]}
      />
      <PostDecor
        post={post}
        video={video}
        fit={underComments > 0 ? 'contain' : fit}
        style={{ bottom: underComments }}
      />
      <TapArea label={t('feed.video')} onTap={() => setPaused(!paused)}>
        {paused && video.status !== 'failed' && (
          <View style={styles.pausedMark}>
            <Icon name="play" size={36} />
          </View>
        )}
      </TapArea>
      {children}
      <Foot>
        <VideoBar video={video} paused={paused} onPaused={setPaused} onScrubbing={setScrubbing} />
      </Foot>
      <VideoState video={video} />
    </>
  );
}

const styles = StyleSheet.create({
  pausedMark: {
    margin: 'auto',
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: stage.scrim,
  },
});
