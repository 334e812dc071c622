import { Refusal } from '@cooking/core/contract';
import type { Remix } from '@cooking/core/editing';
import { videoPathOf, type Post, type RemixMode } from '@cooking/core/post';
import { useQuery } from '@tanstack/react-query';
import { useMyId } from '@/entities/session';
import { downloadShared } from '@/modules/media-store';
import type { Loadable } from '@/shared/components';
import { changeProject, keepFootage } from '../api/footage';

/** Makes a draft a remix, with its own copy of the post's video. */
export function useRemixSource(draftId: string, post: Post, mode: RemixMode): Loadable<Remix> {
  const myId = useMyId();
  return useQuery({
    queryKey: ['remix-source', draftId],
    staleTime: Infinity,
    queryFn: async () => {
      const path = videoPathOf(post);
      if (path === null) throw new Refusal('unavailable');
      const source = await keepFootage(myId, await downloadShared(path));
      const remix: Remix = { postId: post.id, mode, keyColour: 'green', source };
      changeProject(draftId, { remix });
      return remix;
    },
  });
}
