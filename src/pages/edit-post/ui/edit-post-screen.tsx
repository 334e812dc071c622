import type { Post } from '@cooking/core/post';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { usePost } from '@/entities/post';
import { usePostDetails, wishPostEdited } from '@/entities/publishing';
import { useMyId } from '@/entities/session';
import {
  QueryState,
  RowsSkeleton,
  Screen,
  ScreenHeader,
  shownData,
  showToast,
  UnavailableNotice,
} from '@/shared/components';
import { useText } from '@/shared/i18n';
import { goBack } from '@/shared/navigation';
import { useOnline, type Fetched } from '@/shared/query';
import { PostForm } from '@/widgets/post-form';

export function EditPostScreen(): ReactElement {
  const t = useText();
  const myId = useMyId();
  const query = usePost(useLocalSearchParams<{ id: string }>().id);
  const post = shownData(query);
  if (post?.authorId === myId) return <OwnPostForm post={post} />;
  return (
    <Screen>
      <ScreenHeader title={t('create.editPost')} />
      {post ? <UnavailableNotice /> : <QueryState query={query} skeleton={<RowsSkeleton />} />}
    </Screen>
  );
}

function OwnPostForm({ post }: { post: Fetched<Post> }): ReactElement {
  const t = useText();
  const online = useOnline();
  const [opened] = useState(usePostDetails(post));
  return (
    <Screen>
      <PostForm
        title={t('create.editPost')}
        submitLabel={t('common.save')}
        details={opened}
        recipe={post.type === 'recipe' && post.recipe ? 'fixed' : 'optional'}
        onSubmit={(details) => wishPostEdited(post.id, details, opened)}
        onSubmitted={() => {
          if (!online) showToast(t('create.changesWait'));
          goBack();
        }}
      />
    </Screen>
  );
}
