import type { Post } from '@cooking/core/post';
import noop from 'lodash/noop';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DirectionView, IconButton } from '@/shared/components';
import { corners, space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { useCommentedVideo } from '@/widgets/comments';
import { PostDecor } from '@/widgets/post-decor';
import { usePager } from '../pager/place-store';
import { Foot } from './foot';
import { Photo } from './photo';
import { useFit } from './poster';

/** A post's photos side by side. Like a video's timeline, they run left to right everywhere. */
export function PostPhotos({ post, children }: { post: Post; children: ReactNode }): ReactElement {
  const t = useText();
  const { width } = usePager();
  const strip = useRef<ScrollView>(null);
  const [shown, setShown] = useState(0);
  const fit = useFit(post.aspectRatio);
  const covered = useCommentedVideo(post.id, noop);
  const total = post.mediaPaths.length;

  return (
    <>
      <DirectionView direction="ltr" style={StyleSheet.absoluteFill}>
        <ScrollView
          ref={strip}
          horizontal
          pagingEnabled
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {post.mediaPaths.map((_, index) => (
            <Photo
              key={index}
              post={post}
              index={index}
              near={index <= shown + 1}
              covered={covered}
            />
          ))}
        </ScrollView>
      </DirectionView>
      <PostDecor post={post} fit={covered > 0 ? 'contain' : fit} style={{ bottom: covered }} />
      {children}
      <Foot>
        {total > 1 && (
          <DirectionView direction="ltr" style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label={t('feed.previousPhoto')}
              disabled={shown === 0}
              onPress={() => strip.current?.scrollTo({ x: (shown - 1) * width })}
            />
            {post.mediaPaths.map((_, index) => (
              <View
                key={index}
                style={[
                  styles.mark,
                  { backgroundColor: index === shown ? stage.text : stage.track },
                ]}
              />
            ))}
            <IconButton
              icon="chevron-forward"
              label={t('feed.nextPhoto')}
              disabled={shown === total - 1}
              onPress={() => strip.current?.scrollTo({ x: (shown + 1) * width })}
            />
          </DirectionView>
        )}
      </Foot>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  mark: { flex: 1, height: 3, borderRadius: corners.pill },
});
