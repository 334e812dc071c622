import { videoPathOf, type PostCard } from '@cooking/core/post';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLivePost, useStillView } from '@/entities/post';
import { useInView } from '@/modules/video';
import { formatHandle, useText } from '@/shared/i18n';
import type { Fetched } from '@/shared/query';
import { useSettled } from '@/shared/query/use-settled';
import { PostPhotos } from '../media/post-photos';
import { PostVideo } from '../media/post-video';
import { TextCard } from '../media/text-card';
import { PostLayer } from '../overlay/post-layer';
import { PostOverlay } from '../overlay/post-overlay';
import { SETTLE_MS } from './place-store';

type PostPageProps = { card: Fetched<PostCard>; index: number; active: boolean; upcoming: boolean };

export const PostPage = memo(function PostPage({
  card,
  index,
  active,
  upcoming,
}: PostPageProps): ReactElement {
  const t = useText();
  // A post that only slides past costs no read.
  const settled = useSettled(active, SETTLE_MS);
  const inView = useInView() && settled;
  const post = useLivePost(card, inView);
  const isVideo = videoPathOf(post) !== null;
  useStillView(post.id, inView && !isVideo, post.boostId);

  const overlay = <PostOverlay post={post} active={settled} />;
  const Still = post.mediaPaths.length > 0 ? PostPhotos : TextCard;
  return (
    <View
      role="article"
      aria-label={t('feed.postBy', { handle: formatHandle(post.author.handle) })}
      style={{ flex: 1, justifyContent: 'flex-end' }}
    >
      <PostLayer post={post} active={settled}>
        {isVideo ? (
          <PostVideo post={post} index={index} active={active} upcoming={upcoming} inView={inView}>
            {overlay}
          </PostVideo>
        ) : (
          <Still post={post}>{overlay}</Still>
        )}
      </PostLayer>
    </View>
  );
});
