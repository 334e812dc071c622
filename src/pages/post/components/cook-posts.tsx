import { useMemo, useState, type ReactElement } from 'react';
import { useMorePosts, usePostGrid, useStillShown } from '@/entities/post';
import { useProfile, type ProfileView } from '@/entities/profile';
import { QueryView } from '@/shared/components';
import type { Fetched } from '@/shared/query';
import { MorePosts, PostPager, PostSkeleton } from '@/widgets/post-pager';
import { OnePost } from './one-post';

/** The posts of a profile's grid, from the one that was tapped. */
export function CookPosts({ cookId, startId }: { cookId: string; startId: string }): ReactElement {
  return (
    <QueryView query={useProfile(cookId)} skeleton={<PostSkeleton />}>
      {(view) => <GridPager view={view} startId={startId} />}
    </QueryView>
  );
}

type GridPagerProps = { view: Fetched<ProfileView>; startId: string };

function GridPager({ view, startId }: GridPagerProps): ReactElement {
  const query = usePostGrid(view, false);
  const stillShown = useStillShown();
  // A follow asks for the grid anew, and the posts stay on screen meanwhile.
  const [loaded, setLoaded] = useState(query.data ?? []);
  if (query.data && query.data !== loaded) setLoaded(query.data);

  const posts = useMemo(() => {
    const author = { ...view.profile, followed: view.standing.follows };
    return loaded.filter(stillShown).map((post) => ({ ...post, author }));
  }, [view, loaded, stillShown]);
  const [index, setIndex] = useState(() => posts.findIndex(({ id }) => id === startId));
  useMorePosts(query, posts.length - index);

  if (index === -1 || posts.length === 0) return <OnePost id={startId} />;
  return (
    <PostPager
      posts={posts}
      end={query.hasNextPage ? <MorePosts query={query} /> : undefined}
      startIndex={index}
      onArrive={setIndex}
    />
  );
}
