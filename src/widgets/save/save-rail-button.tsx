import { faceOfPost } from '@cooking/core/cookbook';
import type { PostCard } from '@cooking/core/post';
import type { ReactElement } from 'react';
import { useMyId } from '@/entities/session';
import { RailButton } from '@/widgets/video-controls';
import { useSave } from './use-save';

/** The author also sees how many saved it. A story is gone too soon to be saved. */
export function SaveRailButton({ post }: { post: PostCard }): ReactElement | null {
  const isMine = useMyId() === post.authorId;
  const { button, sheet } = useSave(faceOfPost(post, post.author));
  if (post.expiresAt !== null) return null;
  return (
    <>
      <RailButton {...button} count={isMine ? post.saveCount : undefined} />
      {sheet}
    </>
  );
}
