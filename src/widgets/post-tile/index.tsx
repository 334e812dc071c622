import type { Post } from '@cooking/core/post';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Skeleton, Tappable } from '@/shared/components';
import { corners, SchemeContext, space, stage, useColors } from '@/shared/design';
import { formatCount, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { Picture } from '@/widgets/picture';

export const POST_COLUMNS = 3;

type PostTileProps = {
  post: Pick<Post, 'id' | 'thumbPath' | 'caption' | 'recipe' | 'durationSec'> &
    Partial<Pick<Post, 'viewCount'>>;
  opensRecipe?: boolean;
  /** The cook through whose other posts a swipe then leads. */
  among?: string;
};

export function PostTile({ post, opensRecipe = false, among }: PostTileProps): ReactElement {
  const t = useText();
  const title = post.recipe?.title ?? (post.caption || t('profile.post'));
  const route =
    opensRecipe && post.recipe
      ? routes.recipe(post.recipe.id)
      : { pathname: routes.post(post.id), params: among ? { among } : {} };
  return (
    <Tappable role="link" label={title} style={styles.tile} onPress={() => router.push(route)}>
      {post.thumbPath === null ? <TitleCard title={title} /> : <Cover post={post} title={title} />}
    </Tappable>
  );
}

function Cover({ post, title }: Pick<PostTileProps, 'post'> & { title: string }): ReactElement {
  const t = useText();
  return (
    <>
      <Picture path={post.thumbPath} style={StyleSheet.absoluteFill} />
      <SchemeContext value="dark">
        {post.durationSec !== null && (
          <View style={styles.badge}>
            <Icon name="play" size={12} />
            {post.viewCount ? (
              <AppText variant="caption" weight="SemiBold" style={{ paddingEnd: space.xs }}>
                {formatCount(t, post.viewCount)}
              </AppText>
            ) : null}
          </View>
        )}
        <LinearGradient
          colors={[stage.clear, stage.scrim]}
          locations={[0, 0.45]}
          style={styles.words}
        >
          <AppText variant="caption" weight="SemiBold" numberOfLines={2}>
            {title}
          </AppText>
        </LinearGradient>
      </SchemeContext>
    </>
  );
}

function TitleCard({ title }: { title: string }): ReactElement {
  return (
    <View style={[styles.card, { backgroundColor: useColors().tint }]}>
      <Icon name="restaurant-outline" size={22} color="accent" />
      <AppText variant="label" align="center" numberOfLines={3} maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
    </View>
  );
}

export function PostTilesSkeleton(): ReactElement {
  return (
    <View style={{ flexDirection: 'row' }}>
      {Array.from({ length: POST_COLUMNS }, (_, column) => (
        <Skeleton key={column} {...styles.tile} flex={1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 3 / 4,
    margin: space.xs / 2,
    justifyContent: 'flex-end',
    borderRadius: corners.field,
    overflow: 'hidden',
  },
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  badge: {
    position: 'absolute',
    top: space.sm,
    end: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: corners.pill,
    backgroundColor: stage.scrim,
  },
  words: { padding: space.sm, paddingTop: space.xxl },
});
