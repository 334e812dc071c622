import type { Post } from '@cooking/core/post';
import { maySee, VISIBILITIES } from '@cooking/core/visibility';
import type { ProfileView } from '@/entities/profile';
import { useFollow } from '@/entities/relation';
import { keptOnDevice, usePagedQuery, useRefreshOnReturn } from '@/shared/query';
import type { Fetched, PagedQuery } from '@/shared/query';
import { fetchGridPage, postKeys } from '../api/post-api';

export function usePostGrid(view: Fetched<ProfileView>, recipesOnly: boolean): PagedQuery<Post> {
  const { profile, standing, fetchedAt } = view;
  const { confirmed } = useFollow({ ...profile, followed: standing.follows, fetchedAt });
  const audiences = VISIBILITIES.filter((visibility) =>
    maySee({ ...standing, follows: confirmed }, { visibility }, 0),
  );
  const grid = { authorId: profile.id, audiences, recipesOnly };
  useRefreshOnReturn(postKeys.grid(grid));
  return usePagedQuery({
    queryKey: postKeys.grid(grid),
    fetchPage: (cursor) => fetchGridPage(grid, cursor),
    ...keptOnDevice,
  });
}
