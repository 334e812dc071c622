import { useMemo, type ReactElement } from 'react';
import { usePost } from '@/entities/post';
import { QueryView } from '@/shared/components';
import { useCommentLink } from '@/widgets/comments';
import { PostPager, PostSkeleton } from '@/widgets/post-pager';

export function OnePost({ id }: { id: string }): ReactElement {
  const query = usePost(id);
  const { data } = query;
  const posts = useMemo(() => (data ? [data] : []), [data]);
  useCommentLink(data);
  return (
    <QueryView query={query} skeleton={<PostSkeleton />}>
      {() => <PostPager posts={posts} />}
    </QueryView>
  );
}
