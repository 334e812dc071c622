import type { Post } from '@cooking/core/post';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Tappable } from '@/shared/components';
import { corners, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';
import { routes } from '@/shared/navigation';
import { Picture } from '@/widgets/picture';

const THUMB = { width: 48, height: 64, borderRadius: corners.field };

type PostRowProps = { post: Pick<Post, 'id' | 'thumbPath' | 'caption' | 'recipe'>; views?: number };

export function PostRow({ post, views }: PostRowProps): ReactElement {
  const t = useText();
  const { whole } = useAmounts();
  const title = post.recipe?.title ?? (post.caption || t('profile.post'));
  const viewed = views && t('analytics.viewCount', { count: views, amount: whole(views) });
  return (
    <Tappable
      role="link"
      label={viewed ? `${title}, ${viewed}` : title}
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}
      onPress={() => router.push(routes.post(post.id))}
    >
      <Picture path={post.thumbPath} style={THUMB} />
      <View style={{ flex: 1 }}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        {viewed ? (
          <AppText variant="small" color="secondary">
            {viewed}
          </AppText>
        ) : null}
      </View>
    </Tappable>
  );
}
