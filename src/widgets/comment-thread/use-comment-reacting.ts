import type { ShownComment } from '@/entities/comment';
import { useReacting, type Reacting } from '@/entities/reaction';

export function useCommentReacting({ id, postId, tally, fetchedAt }: ShownComment): Reacting {
  return useReacting({ postId, commentId: id }, tally, fetchedAt);
}
